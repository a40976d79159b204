import { useState, type ReactElement } from "react";
import type { PickedFile } from "../../adapters/FileTransfer";
import { Button } from "../../components/common/Button";
import { EmptyState } from "../../components/common/EmptyState";
import { ProgressOverlay } from "../../components/common/ProgressOverlay";
import { Screen } from "../../components/common/Screen";
import { FieldError } from "../../components/forms/FieldError";
import { BackupPreview } from "../../components/settings/BackupPreview";
import type { Backup } from "../../domain/backup/backup";
import { useCommand } from "../../hooks/useCommand";
import { BackHeader } from "../../navigation/BackHeader";
import { readBackupFile } from "../../services/backup/restoreBackup";

interface ChooseBackupStepProps {
  /** Whether the database holds a household that the backup would replace. */
  isReplacing: boolean;
  onConfirm(backup: Backup): void;
}

/** Picks and validates a backup file, and shows what it holds before anything changes. */
export function ChooseBackupStep({ isReplacing, onConfirm }: ChooseBackupStepProps): ReactElement {
  const [backup, setBackup] = useState<Backup | null>(null);
  const readFile = useCommand(({ onProgress }, file: PickedFile) => readBackupFile(file, onProgress), {
    showsFieldErrors: true,
    isSlow: true,
    onSuccess: setBackup,
    onError: () => setBackup(null),
  });
  const pickFile = useCommand(({ adapters }) => adapters.fileTransfer.pickFile(), {
    onSuccess: (file) => file && readFile.run(file),
  });

  const footer = backup ? (
    <>
      <Button
        label={isReplacing ? "Replace with this backup" : "Restore this backup"}
        variant={isReplacing ? "danger" : "primary"}
        onPress={() => onConfirm(backup)}
      />
      <Button label="Choose another file" variant="text" size="small" onPress={pickFile.run} />
    </>
  ) : (
    <>
      <FieldError message={readFile.error?.message} isCentered />
      <Button label="Choose backup file" icon="folder-open-outline" onPress={pickFile.run} />
    </>
  );
  return (
    <Screen header={<BackHeader title="Restore a backup" />} footer={footer}>
      {backup ? (
        <BackupPreview backup={backup} isReplacing={isReplacing} />
      ) : (
        <EmptyState
          subject={readFile.error ? "error" : "search"}
          title="Find your backup"
          message="Its name starts with Oinkpot-backup. You'll see what it holds before anything changes."
        />
      )}
      {readFile.isRunning && <ProgressOverlay label="Checking the backup…" ratio={readFile.progressRatio} />}
    </Screen>
  );
}
