import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { ProgressOverlay } from "../../components/common/ProgressOverlay";
import { useCommand } from "../../hooks/useCommand";
import { useToast } from "../../hooks/useToast";
import { RESET_TO_HOME } from "../../navigation/routes";
import { restoreBackup } from "../../services/backup/restoreBackup";
import { ChooseBackupStep } from "../common/ChooseBackupStep";
import { VerifyPinStep } from "../common/VerifyPinStep";

export function RestoreScreen(): ReactElement {
  const navigation = useNavigation();
  const { showToast } = useToast();
  const [pin, setPin] = useState<string | null>(null);
  const restore = useCommand(restoreBackup, {
    isSlow: true,
    onSuccess: () => {
      navigation.dispatch(RESET_TO_HOME);
      showToast("Backup restored");
    },
  });

  if (pin === null) return <VerifyPinStep message="To restore a backup." onVerified={setPin} />;
  return (
    <>
      <ChooseBackupStep isReplacing onConfirm={(backup) => restore.run(pin, backup)} />
      {restore.isRunning && <ProgressOverlay label="Restoring your savings…" ratio={restore.progressRatio} />}
    </>
  );
}
