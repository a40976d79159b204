import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useCommand } from "../../hooks/useCommand";
import { replaceRecoveryCode } from "../../services/auth/recovery";
import { RecoveryCodeStep } from "../common/RecoveryCodeStep";
import { VerifyPinStep } from "../common/VerifyPinStep";

export function NewRecoveryCodeScreen(): ReactElement {
  const navigation = useNavigation();
  const [recoveryCode, setRecoveryCode] = useState<string | null>(null);
  const replacement = useCommand(replaceRecoveryCode, { onSuccess: setRecoveryCode });

  if (recoveryCode === null) {
    return (
      <VerifyPinStep
        message="You'll get a new recovery code, and the old one will stop working."
        onVerified={replacement.run}
      />
    );
  }
  return <RecoveryCodeStep recoveryCode={recoveryCode} onDone={navigation.goBack} />;
}
