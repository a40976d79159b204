import type { ReactElement } from "react";
import type { Chore } from "../../domain/chore";
import { Button } from "../common/Button";

interface RevertChoreButtonProps {
  chore: Chore;
  onRevert(choreId: string): void;
}

export function RevertChoreButton({ chore, onRevert }: RevertChoreButtonProps): ReactElement {
  return (
    <Button
      label="Not yet"
      accessibilityLabel={`Not yet finished: ${chore.title}`}
      icon="arrow-undo"
      variant="tonal"
      tone="gold"
      size="small"
      onPress={() => onRevert(chore.id)}
    />
  );
}
