import type { ReactElement } from "react";
import { useQuery } from "../hooks/useQuery";
import { AllowanceFormScreen } from "../screens/AllowanceFormScreen/AllowanceFormScreen";
import { AllowanceScreen } from "../screens/AllowanceScreen/AllowanceScreen";
import { BackupScreen } from "../screens/BackupScreen/BackupScreen";
import { BadgesScreen } from "../screens/BadgesScreen/BadgesScreen";
import { ChangeCurrencyScreen } from "../screens/ChangeCurrencyScreen/ChangeCurrencyScreen";
import { ChangePinScreen } from "../screens/ChangePinScreen/ChangePinScreen";
import { ChildDetailScreen } from "../screens/ChildDetailScreen/ChildDetailScreen";
import { ChildFormScreen } from "../screens/ChildFormScreen/ChildFormScreen";
import { ChoreFormScreen } from "../screens/ChoreFormScreen/ChoreFormScreen";
import { ChoresScreen } from "../screens/ChoresScreen/ChoresScreen";
import { EraseScreen } from "../screens/EraseScreen/EraseScreen";
import { InboxScreen } from "../screens/InboxScreen/InboxScreen";
import { InterestFormScreen } from "../screens/InterestFormScreen/InterestFormScreen";
import { LedgerScreen } from "../screens/LedgerScreen/LedgerScreen";
import { NewRecoveryCodeScreen } from "../screens/NewRecoveryCodeScreen/NewRecoveryCodeScreen";
import { ParentHomeScreen } from "../screens/ParentHomeScreen/ParentHomeScreen";
import { PrivacyScreen } from "../screens/PrivacyScreen/PrivacyScreen";
import { RestoreScreen } from "../screens/RestoreScreen/RestoreScreen";
import { SettingsScreen } from "../screens/SettingsScreen/SettingsScreen";
import { SummaryScreen } from "../screens/SummaryScreen/SummaryScreen";
import { TransactionFormScreen } from "../screens/TransactionFormScreen/TransactionFormScreen";
import { WishFormScreen } from "../screens/WishFormScreen/WishFormScreen";
import { WishLinkScreen } from "../screens/WishLinkScreen/WishLinkScreen";
import { WishlistScreen } from "../screens/WishlistScreen/WishlistScreen";
import { countInboxItems } from "../services/requests/requestQueries";
import { NAVIGATOR_PROPS, renderTabBar, Stack, Tab } from "./navigators";

function ParentTabs(): ReactElement {
  const inboxCount = useQuery(countInboxItems);
  return (
    <Tab.Navigator {...NAVIGATOR_PROPS} tabBar={renderTabBar}>
      <Tab.Screen name="ParentHome" component={ParentHomeScreen} options={{ title: "Home" }} />
      <Tab.Screen name="Inbox" component={InboxScreen} options={{ tabBarBadge: inboxCount }} />
      <Tab.Screen name="Chores" component={ChoresScreen} />
      <Tab.Screen name="Allowance" component={AllowanceScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function ParentNavigator(): ReactElement {
  return (
    <Stack.Navigator {...NAVIGATOR_PROPS}>
      <Stack.Screen name="Tabs" component={ParentTabs} />
      <Stack.Screen name="ChildForm" component={ChildFormScreen} />
      <Stack.Screen name="ChildDetail" component={ChildDetailScreen} />
      <Stack.Screen name="TransactionForm" component={TransactionFormScreen} />
      <Stack.Screen name="Ledger" component={LedgerScreen} />
      <Stack.Screen name="Summary" component={SummaryScreen} />
      <Stack.Screen name="AllowanceForm" component={AllowanceFormScreen} />
      <Stack.Screen name="InterestForm" component={InterestFormScreen} />
      <Stack.Screen name="ChoreForm" component={ChoreFormScreen} />
      <Stack.Screen name="Wishlist" component={WishlistScreen} />
      <Stack.Screen name="WishLink" component={WishLinkScreen} />
      <Stack.Screen name="WishForm" component={WishFormScreen} />
      <Stack.Screen name="Badges" component={BadgesScreen} />
      <Stack.Screen name="ChangePin" component={ChangePinScreen} />
      <Stack.Screen name="ChangeCurrency" component={ChangeCurrencyScreen} />
      <Stack.Screen name="NewRecoveryCode" component={NewRecoveryCodeScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="Restore" component={RestoreScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Erase" component={EraseScreen} />
    </Stack.Navigator>
  );
}
