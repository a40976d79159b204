import type { ReactElement } from "react";
import { BadgesScreen } from "../screens/BadgesScreen/BadgesScreen";
import { ChildHomeScreen } from "../screens/ChildHomeScreen/ChildHomeScreen";
import { ChildPinScreen } from "../screens/ChildPinScreen/ChildPinScreen";
import { LedgerScreen } from "../screens/LedgerScreen/LedgerScreen";
import { MyChoresScreen } from "../screens/MyChoresScreen/MyChoresScreen";
import { PinApprovalScreen } from "../screens/PinApprovalScreen/PinApprovalScreen";
import { RequestsScreen } from "../screens/RequestsScreen/RequestsScreen";
import { SpendRequestFormScreen } from "../screens/SpendRequestFormScreen/SpendRequestFormScreen";
import { SummaryScreen } from "../screens/SummaryScreen/SummaryScreen";
import { WishFormScreen } from "../screens/WishFormScreen/WishFormScreen";
import { WishLinkScreen } from "../screens/WishLinkScreen/WishLinkScreen";
import { WishlistScreen } from "../screens/WishlistScreen/WishlistScreen";
import { BadgeCelebrationLayer } from "./BadgeCelebrationLayer";
import { NAVIGATOR_PROPS, renderTabBar, Stack, Tab } from "./navigators";

function ChildTabs({ childId }: { childId: string }): ReactElement {
  const params = { childId };
  return (
    <Tab.Navigator {...NAVIGATOR_PROPS} tabBar={renderTabBar}>
      <Tab.Screen
        name="ChildHome"
        component={ChildHomeScreen}
        initialParams={params}
        options={{ title: "Home" }}
      />
      <Tab.Screen name="Wishlist" component={WishlistScreen} initialParams={params} />
      <Tab.Screen
        name="MyChores"
        component={MyChoresScreen}
        initialParams={params}
        options={{ title: "My Chores" }}
      />
      <Tab.Screen name="Badges" component={BadgesScreen} initialParams={params} />
    </Tab.Navigator>
  );
}

export function ChildNavigator({ childId }: { childId: string }): ReactElement {
  return (
    <BadgeCelebrationLayer childId={childId}>
      <Stack.Navigator {...NAVIGATOR_PROPS}>
        <Stack.Screen name="Tabs">{() => <ChildTabs childId={childId} />}</Stack.Screen>
        <Stack.Screen name="Ledger" component={LedgerScreen} />
        <Stack.Screen name="Summary" component={SummaryScreen} />
        <Stack.Screen name="WishLink" component={WishLinkScreen} />
        <Stack.Screen name="WishForm" component={WishFormScreen} />
        <Stack.Screen name="SpendRequestForm" component={SpendRequestFormScreen} />
        <Stack.Screen name="Requests" component={RequestsScreen} />
        <Stack.Screen name="PinApproval" component={PinApprovalScreen} />
        <Stack.Screen name="ChildPin" component={ChildPinScreen} />
      </Stack.Navigator>
    </BadgeCelebrationLayer>
  );
}
