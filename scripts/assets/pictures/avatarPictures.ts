import { fillRect, type Shape } from "../../../src/components/artwork/geometry/shape";
import type { AvatarIcon } from "../../../src/domain/child";
import { CAT, FOX, FROG, OWL, PANDA, RABBIT, WOLF } from "./animalAvatars";
import { ASTRONAUT, DINOSAUR, HEADPHONES, ROBOT, UNICORN } from "./characterAvatars";
import { definePicture, VIEW_BOX_SIZE } from "./pictureDefinition";

const MAX_SIZES = { small: 48, large: 104 };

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

/** Squares whose subject fits the inscribed circle. */
export const AVATAR_PICTURES = Object.entries(AVATARS).flatMap(([icon, { backgroundColor, shapes }]) => {
  const background = fillRect(0, 0, VIEW_BOX_SIZE, VIEW_BOX_SIZE, 0, backgroundColor);
  return Object.entries(MAX_SIZES).map(([variant, maxSize]) =>
    definePicture(`avatars/${icon}-${variant}`, maxSize, [background, ...shapes]),
  );
});
