import type { ReactElement } from "react";
import { ButtonPair } from "../common/ButtonPair";

interface DecisionButtonsProps {
  /** Names the subject for screen readers. */
  title: string;
  onApprove(): void;
  onDecline(): void;
}

export function DecisionButtons({ title, onApprove, onDecline }: DecisionButtonsProps): ReactElement {
  return (
    <ButtonPair
      primary={{ label: "Approve", accessibilityLabel: `Approve ${title}`, onPress: onApprove }}
      secondary={{ label: "Decline", accessibilityLabel: `Decline ${title}`, onPress: onDecline }}
    />
  );
}
