import type { ReactElement } from "react";
import type { IconName } from "../../components/common/Icon";
import { IconTile } from "../../components/common/IconTile";
import { ChoiceChips } from "../../components/forms/ChoiceChips";
import type { Tone } from "../../theme/colors";

const REASONS: { label: string; icon: IconName; tone: Tone }[] = [
  { label: "A treat", icon: "ice-cream", tone: "pink" },
  { label: "A toy", icon: "rocket", tone: "gold" },
  { label: "A book", icon: "book", tone: "mint" },
  { label: "A game", icon: "game-controller", tone: "blue" },
  { label: "A present", icon: "gift", tone: "violet" },
];

const REASON_OPTIONS = REASONS.map(({ label, icon, tone }) => ({
  value: label,
  label,
  leading: <IconTile icon={icon} tone={tone} size={40} />,
}));

interface ReasonChipsProps {
  reason: string;
  onSelect(reason: string): void;
}

/** Preset values of `reason`, for a child who cannot type. */
export function ReasonChips({ reason, onSelect }: ReasonChipsProps): ReactElement {
  return (
    <ChoiceChips
      label="Reason ideas"
      isLabelHidden
      layout="scroll"
      options={REASON_OPTIONS}
      value={reason}
      onSelect={onSelect}
    />
  );
}
