import { memo, type ReactElement } from "react";
import { Drawing } from "./Drawing";
import { createPiggy, PIGGY_COIN, PIGGY_VIEW_BOX_SIZE, type PiggyMood } from "./geometry/piggy";

interface PiggyProps {
  size: number;
  mood?: PiggyMood;
  /** Draws a coin above the slot. */
  hasCoin?: boolean;
}

export const Piggy = memo(function Piggy({
  size,
  mood = "happy",
  hasCoin = false,
}: PiggyProps): ReactElement {
  const shapes = hasCoin ? [...createPiggy(mood), PIGGY_COIN] : createPiggy(mood);
  return <Drawing shapes={shapes} viewBoxSize={PIGGY_VIEW_BOX_SIZE} size={size} />;
});
