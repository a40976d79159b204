import type { ReactElement } from "react";
import { SetupCurrencyScreen } from "../screens/SetupCurrencyScreen/SetupCurrencyScreen";
import { SetupPinScreen } from "../screens/SetupPinScreen/SetupPinScreen";
import { SetupRestoreScreen } from "../screens/SetupRestoreScreen/SetupRestoreScreen";
import { WelcomeScreen } from "../screens/WelcomeScreen/WelcomeScreen";
import { NAVIGATOR_PROPS, Stack } from "./navigators";

export function SetupNavigator(): ReactElement {
  return (
    <Stack.Navigator {...NAVIGATOR_PROPS}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SetupCurrency" component={SetupCurrencyScreen} />
      <Stack.Screen name="SetupPin" component={SetupPinScreen} />
      <Stack.Screen name="SetupRestore" component={SetupRestoreScreen} />
    </Stack.Navigator>
  );
}
