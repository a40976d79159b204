import type { ReactElement } from "react";
import type { Tone } from "../../theme/colors";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { ListRow } from "./ListRow";

interface LinkRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle?: string;
  /** Without it the row is plain information. */
  onPress?(): void;
}

export function LinkRow({ icon, tone, title, subtitle, onPress }: LinkRowProps): ReactElement {
  return (
    <ListRow
      title={title}
      titleColor={tone === "error" ? "error" : "text"}
      subtitle={subtitle}
      leading={<IconTile icon={icon} tone={tone} size={40} />}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}
