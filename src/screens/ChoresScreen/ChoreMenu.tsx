import type { ReactElement } from "react";
import { MenuSheet, type MenuAction } from "../../components/common/MenuSheet";
import { isChoreReopenable, type Chore } from "../../domain/chore";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useCommand } from "../../hooks/useCommand";
import { createChores, reopenChore } from "../../services/chores/choreCommands";

interface ChoreMenuProps {
  chore: Chore;
  onDecline(): void;
  onRemove(): void;
  onClose(): void;
}

export function ChoreMenu({ chore, onDecline, onRemove, onClose }: ChoreMenuProps): ReactElement {
  const { navigate } = useAppNavigation();
  const reopening = useCommand(reopenChore);
  const duplication = useCommand(createChores);

  function createOneOffCopy(): void {
    duplication.run([chore.childId], { ...chore, repeat: "none" });
  }

  const actions: MenuAction[] = [];
  if (chore.status === "open") {
    actions.push({
      label: "Edit",
      icon: "create",
      onPress: () => navigate("ChoreForm", { childIds: [chore.childId], chore }),
    });
  }
  if (chore.status === "finished") {
    actions.push({ label: "Decline", icon: "close-circle", onPress: onDecline });
  }
  if (isChoreReopenable(chore)) {
    actions.push({ label: "Reopen", icon: "refresh", onPress: () => reopening.run(chore.id) });
  } else if (chore.status === "rejected") {
    actions.push({
      label: "Let them try again",
      description: "Adds it to their chores now, just once",
      icon: "refresh",
      onPress: createOneOffCopy,
    });
  }
  if (chore.status === "approved" && chore.repeat === "none") {
    actions.push({
      label: "Set it again",
      icon: "refresh",
      onPress: createOneOffCopy,
    });
  }
  actions.push({ label: "Remove", icon: "trash", isDestructive: true, onPress: onRemove });
  return <MenuSheet title={chore.title} actions={actions} onClose={onClose} />;
}
