import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { AfterFirstPaint } from "../components/common/AfterFirstPaint";
import { useAppStore } from "../hooks/useAppStore";
import { RecoveryCodeStep } from "../screens/common/RecoveryCodeStep";
import { hasHousehold } from "../services/household/setup";
import { useTheme } from "../theme/useTheme";
import { ChildNavigator } from "./ChildNavigator";
import { LoginNavigator } from "./LoginNavigator";
import { ParentNavigator } from "./ParentNavigator";
import { SetupNavigator } from "./SetupNavigator";

const ADD_FIRST_CHILD_STATE = { routes: [{ name: "Tabs" }, { name: "ChildForm", params: {} }] };

export function RootNavigator(): ReactElement {
  const { isDark, colors } = useTheme();
  const session = useAppStore((state) => state.context.session);
  const isSetUp = useAppStore(({ context }) => context.session !== null || hasHousehold(context));
  const issuedRecoveryCode = useAppStore((state) => state.issuedRecoveryCode);
  const dismissRecoveryCode = useAppStore((state) => state.dismissRecoveryCode);
  const isNewHousehold = useAppStore((state) => state.isNewHousehold);

  if (issuedRecoveryCode !== null) {
    return <RecoveryCodeStep recoveryCode={issuedRecoveryCode} onDone={dismissRecoveryCode} />;
  }

  // Each role has its own navigator, so a change of session discards the history and no other role's route exists.
  function renderNavigator(): ReactElement {
    if (session === null) return isSetUp ? <LoginNavigator /> : <SetupNavigator />;
    if (session.role === "parent") return <ParentNavigator />;
    return <ChildNavigator childId={session.childId} />;
  }

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      {/* The previous session's screens disappear without waiting for the next ones. */}
      <AfterFirstPaint key={JSON.stringify(session)}>
        <NavigationContainer
          initialState={isNewHousehold ? ADD_FIRST_CHILD_STATE : undefined}
          theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
        >
          {renderNavigator()}
        </NavigationContainer>
      </AfterFirstPaint>
    </View>
  );
}
