import type { ReactElement } from "react";
import { EmptyState } from "../common/EmptyState";

export function NoChildren({ message, onAddChild }: { message: string; onAddChild(): void }): ReactElement {
  return (
    <EmptyState
      subject="family"
      title="Add your first child"
      message={message}
      action={{ label: "Add child", icon: "add", onPress: onAddChild }}
    />
  );
}
