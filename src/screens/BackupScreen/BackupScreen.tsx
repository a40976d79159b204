import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { ProgressOverlay } from "../../components/common/ProgressOverlay";
import { FieldError } from "../../components/forms/FieldError";
import { useCommand } from "../../hooks/useCommand";
import { shareBackup } from "../../services/backup/shareBackup";
import { VerifyPinStep } from "../common/VerifyPinStep";

export function BackupScreen(): ReactElement {
  const navigation = useNavigation();
  const backup = useCommand(shareBackup, {
    showsFieldErrors: true,
    isSlow: true,
    onSuccess: () => navigation.goBack(),
  });
  return (
    <VerifyPinStep
      message="Then choose where to keep the backup. Anyone who has the file can read it."
      onVerified={backup.run}
    >
      <FieldError message={backup.error?.message} isCentered />
      {backup.isRunning && <ProgressOverlay label="Preparing your backup…" ratio={backup.progressRatio} />}
    </VerifyPinStep>
  );
}
