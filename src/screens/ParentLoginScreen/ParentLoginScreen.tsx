import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../components/common/Button";
import { Card } from "../../components/common/Card";
import { SwitchRow } from "../../components/forms/SwitchRow";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useAppStore } from "../../hooks/useAppStore";
import { useCommand } from "../../hooks/useCommand";
import { useCompactLayout } from "../../hooks/useCompactLayout";
import { logInAsParent } from "../../services/auth/sessions";
import { VerifyPinStep } from "../common/VerifyPinStep";

export function ParentLoginScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { isShort } = useCompactLayout();
  const [keepLoggedIn, setKeepLoggedIn] = useState(false);
  const setSession = useAppStore((state) => state.setSession);
  const login = useCommand(logInAsParent, { onSuccess: setSession });
  return (
    <VerifyPinStep
      footer={
        <Button
          label="Forgot PIN?"
          variant="text"
          size="small"
          onPress={() => navigation.navigate("RecoverPin")}
        />
      }
      onVerified={(pin) => login.run(pin, keepLoggedIn)}
    >
      <Card isList style={isShort && styles.shortCard}>
        <SwitchRow label="Keep me logged in" value={keepLoggedIn} onChange={setKeepLoggedIn} />
      </Card>
    </VerifyPinStep>
  );
}

const styles = StyleSheet.create({
  shortCard: { paddingVertical: 0 },
});
