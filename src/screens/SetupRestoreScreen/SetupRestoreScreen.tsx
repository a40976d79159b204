import { useState, type ReactElement } from "react";
import { ProgressOverlay } from "../../components/common/ProgressOverlay";
import type { Backup } from "../../domain/backup/backup";
import { useAppStore } from "../../hooks/useAppStore";
import { useCommand } from "../../hooks/useCommand";
import { createHouseholdFromBackup } from "../../services/backup/restoreBackup";
import { ChooseBackupStep } from "../common/ChooseBackupStep";
import { ChoosePinStep } from "../common/ChoosePinStep";

export function SetupRestoreScreen(): ReactElement {
  const [backup, setBackup] = useState<Backup | null>(null);
  const acceptCredentials = useAppStore((state) => state.acceptCredentials);
  const restore = useCommand(createHouseholdFromBackup, { isSlow: true, onSuccess: acceptCredentials });

  if (backup === null) return <ChooseBackupStep isReplacing={false} onConfirm={setBackup} />;
  return (
    <>
      <ChoosePinStep title="Choose a parent PIN" onChosen={(pin) => restore.run(pin, backup)} />
      {restore.isRunning && <ProgressOverlay label="Restoring your savings…" ratio={restore.progressRatio} />}
    </>
  );
}
