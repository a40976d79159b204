import type { ReactElement } from "react";
import { ConfirmSheet } from "../../components/common/ConfirmSheet";
import { hasSuccessor, type Chore } from "../../domain/chore";
import { useCommand } from "../../hooks/useCommand";
import { removeChore } from "../../services/chores/choreCommands";

function describeRemoval(chore: Chore): string {
  const payment =
    chore.status === "approved" ? "The money already paid stays in the pot." : "Nothing will be paid for it.";
  return chore.repeat !== "none" && !hasSuccessor(chore) ? `${payment} It will stop repeating.` : payment;
}

export function RemoveChoreSheet({ chore, onClose }: { chore: Chore; onClose(): void }): ReactElement {
  const removal = useCommand(removeChore, { onSuccess: onClose });
  return (
    <ConfirmSheet
      title="Remove this chore?"
      message={describeRemoval(chore)}
      confirmLabel="Remove chore"
      isDestructive
      error={removal.error?.message}
      onConfirm={() => removal.run(chore.id)}
      onClose={onClose}
    />
  );
}
