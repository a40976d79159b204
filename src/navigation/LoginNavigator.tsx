import type { ReactElement } from "react";
import { ChildLoginScreen } from "../screens/ChildLoginScreen/ChildLoginScreen";
import { LoginScreen } from "../screens/LoginScreen/LoginScreen";
import { ParentLoginScreen } from "../screens/ParentLoginScreen/ParentLoginScreen";
import { RecoverPinScreen } from "../screens/RecoverPinScreen/RecoverPinScreen";
import { NAVIGATOR_PROPS, Stack } from "./navigators";

export function LoginNavigator(): ReactElement {
  return (
    <Stack.Navigator {...NAVIGATOR_PROPS}>
      <Stack.Screen name="Login" component={LoginScreen} />
      <Stack.Screen name="ParentLogin" component={ParentLoginScreen} />
      <Stack.Screen name="ChildLogin" component={ChildLoginScreen} />
      <Stack.Screen name="RecoverPin" component={RecoverPinScreen} />
    </Stack.Navigator>
  );
}
