import type { ReactElement } from "react";
import type { LedgerEntry } from "../../domain/transaction";
import { IconTile } from "../common/IconTile";
import { CATEGORY_STYLES } from "./categoryStyles";

export function EntryIcon({ entry, size }: { entry: LedgerEntry; size: number }): ReactElement {
  const { icon, tone } = CATEGORY_STYLES[entry.category];
  return (
    <IconTile
      icon={entry.source === "reversal" ? "arrow-undo" : icon}
      tone={entry.isReversed ? "neutral" : tone}
      size={size}
    />
  );
}
