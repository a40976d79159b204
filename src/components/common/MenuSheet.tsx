import type { ReactElement } from "react";
import { Card } from "./Card";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { ListRow } from "./ListRow";
import { Sheet } from "./Sheet";

export interface MenuAction {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress(): void;
}

interface MenuSheetProps {
  title: string;
  actions: readonly MenuAction[];
  /** Also called before the `onPress` of the chosen action. */
  onClose(): void;
}

export function MenuSheet({ title, actions, onClose }: MenuSheetProps): ReactElement {
  function selectAction(action: MenuAction): void {
    onClose();
    action.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Card isList>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            titleColor={action.isDestructive ? "error" : "text"}
            subtitle={action.description}
            leading={<IconTile icon={action.icon} tone={action.isDestructive ? "error" : "violet"} />}
            onPress={() => selectAction(action)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
