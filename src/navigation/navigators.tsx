import { createBottomTabNavigator, type BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement, ReactNode } from "react";
import { FocusedQueries } from "./FocusedQueries";
import type { StackParamList, TabParamList } from "./routes";
import { TabBar, type TabIconName } from "./TabBar";

export const Stack = createNativeStackNavigator<StackParamList>();
export const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS: Record<keyof TabParamList, TabIconName> = {
  ParentHome: "home",
  Inbox: "file-tray",
  Chores: "checkmark-circle",
  Allowance: "calendar",
  Settings: "settings",
  ChildHome: "home",
  Wishlist: "heart",
  MyChores: "checkmark-circle",
  Badges: "ribbon",
};

export const NAVIGATOR_PROPS = {
  screenOptions: { headerShown: false },
  screenLayout: ({ children }: { children: ReactNode }): ReactElement => (
    <FocusedQueries>{children}</FocusedQueries>
  ),
};

export function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} iconByRouteName={TAB_ICONS} />;
}
