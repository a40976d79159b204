import { memo, type ReactElement } from "react";
import type { AvatarIcon } from "../../domain/child";
import { Drawing } from "./Drawing";
import { CAT, FOX, FROG, OWL, PANDA, RABBIT, WOLF } from "./geometry/animalAvatars";
import { ASTRONAUT, DINOSAUR, HEADPHONES, ROBOT, UNICORN } from "./geometry/characterAvatars";
import { fillRect, type Shape } from "./geometry/shape";

const VIEW_BOX_SIZE = 100;

const AVATARS: Record<AvatarIcon, { backgroundColor: string; shapes: Shape[] }> = {
  fox: { backgroundColor: "#FFE2C7", shapes: FOX },
  frog: { backgroundColor: "#D7F8E9", shapes: FROG },
  panda: { backgroundColor: "#CFE3FF", shapes: PANDA },
  cat: { backgroundColor: "#FFE9A8", shapes: CAT },
  rabbit: { backgroundColor: "#FFC9DE", shapes: RABBIT },
  owl: { backgroundColor: "#DFF2BF", shapes: OWL },
  unicorn: { backgroundColor: "#DCCFFF", shapes: UNICORN },
  dinosaur: { backgroundColor: "#FFF0C9", shapes: DINOSAUR },
  robot: { backgroundColor: "#CDF3F5", shapes: ROBOT },
  astronaut: { backgroundColor: "#3B2A8C", shapes: ASTRONAUT },
  wolf: { backgroundColor: "#1F4677", shapes: WOLF },
  headphones: { backgroundColor: "#38304F", shapes: HEADPHONES },
};

interface AvatarDrawingProps {
  icon: AvatarIcon;
  size: number;
}

/** A square whose subject fits the inscribed circle. */
export const AvatarDrawing = memo(function AvatarDrawing({ icon, size }: AvatarDrawingProps): ReactElement {
  const { backgroundColor, shapes } = AVATARS[icon];
  const background = fillRect(0, 0, VIEW_BOX_SIZE, VIEW_BOX_SIZE, 0, backgroundColor);
  return <Drawing shapes={[background, ...shapes]} viewBoxSize={VIEW_BOX_SIZE} size={size} />;
});
