import { useState, type ReactElement } from "react";
import { ConfirmSheet } from "../../components/common/ConfirmSheet";
import { TextField } from "../../components/forms/TextField";
import type { Child } from "../../domain/child";
import { useCommand } from "../../hooks/useCommand";
import type { DiscardGuard } from "../../hooks/useDiscardGuard";
import { RESET_TO_HOME } from "../../navigation/routes";
import { removeChild } from "../../services/children/childCommands";

interface DeleteChildSheetProps {
  child: Child;
  guard: DiscardGuard;
  onClose(): void;
}

export function DeleteChildSheet({ child, guard, onClose }: DeleteChildSheetProps): ReactElement {
  const [typedName, setTypedName] = useState("");
  const removal = useCommand(removeChild, {
    showsFieldErrors: true,
    isSlow: true,
    onSuccess: () => guard.leaveForm(RESET_TO_HOME),
  });
  return (
    <ConfirmSheet
      title="Delete this child?"
      message="Their ledger, allowance, chores, wishlist, requests and badges go too. This can't be undone."
      confirmLabel="Delete for good"
      isDestructive
      isLoading={removal.isRunning}
      onConfirm={() => removal.run(child.id, typedName)}
      onClose={onClose}
    >
      <TextField
        label={`Type “${child.name}” to confirm`}
        autoCorrect={false}
        value={typedName}
        error={removal.error?.message}
        onChangeText={setTypedName}
      />
    </ConfirmSheet>
  );
}
