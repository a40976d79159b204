import { PIGGY_BODY, PIGGY_EXPRESSIONS, PIGGY_SHADOW } from "../../../src/components/artwork/geometry/piggy";
import type { Point, Shape } from "../../../src/components/artwork/geometry/shape";
import { animateNumber, animatePoint } from "../lottie/properties";
import type { Layer } from "../lottie/serializeAnimation";
import { CRACK, LEFT_HALF, RIGHT_HALF, SURPRISED_EXPRESSION, WINCING_EXPRESSION } from "./smashGeometry";
import { SMASH_FRAMES } from "../../../src/components/celebration/smashTimeline";

const { windUp, swing, impact, burst, close, rejoin, land, end } = SMASH_FRAMES;

/** The point between the feet, in the piggy's coordinates and on the canvas. */
const GROUND_ANCHOR: Point = [122, 207];
const GROUND_POSITION: Point = [180, 342];
const JUMP_APEX_FRAME = (rejoin + land) / 2;

const SHADOW_LAYER: Layer = {
  content: [PIGGY_SHADOW],
  anchor: GROUND_ANCHOR,
  position: GROUND_POSITION,
  scale: animatePoint(
    [burst, [100, 100], "easeOut"],
    [burst + 9, [160, 110]],
    [close, [160, 110], "easeIn"],
    [rejoin, [100, 100], "easeOut"],
    [JUMP_APEX_FRAME, [70, 70], "easeIn"],
    [land, [100, 100]],
  ),
};

const ROOT_LAYER: Layer = {
  anchor: GROUND_ANCHOR,
  position: animatePoint(
    [rejoin, GROUND_POSITION, "easeOut"],
    [JUMP_APEX_FRAME, [180, 296], "easeIn"],
    [land, GROUND_POSITION],
  ),
  scale: animatePoint(
    [0, [104, 94]],
    [windUp, [100, 100]],
    [impact, [95, 105], "easeOut"],
    [impact + 4, [122, 74], "easeIn"],
    [burst + 1, [96, 106], "easeOut"],
    [burst + 10, [100, 100]],
    [rejoin - 1, [100, 100], "easeOut"],
    [rejoin + 3, [86, 116]],
    [land - 1, [100, 102], "easeOut"],
    [land + 3, [114, 85]],
    [land + 9, [97, 104]],
    [end, [100, 100]],
  ),
};

function createHalfLayer(content: Shape[], direction: -1 | 1): Layer {
  const [x, y] = GROUND_ANCHOR;
  return {
    content,
    parent: ROOT_LAYER,
    startFrame: burst,
    endFrame: rejoin,
    anchor: GROUND_ANCHOR,
    position: animatePoint(
      [burst, GROUND_ANCHOR, "easeOut"],
      [burst + 9, [x + direction * 33, y - 36]],
      [close - 8, [x + direction * 32, y - 22]],
      [close, [x + direction * 34, y - 26], "easeIn"],
      [rejoin, GROUND_ANCHOR],
    ),
    rotation: animateNumber(
      [burst, 0, "easeOut"],
      [burst + 9, direction * 21],
      [burst + 20, direction * 14],
      [close - 8, direction * 16],
      [close, direction * 20, "easeIn"],
      [rejoin, 0],
    ),
  };
}

/** `openExpression` is the face while the two halves are apart. */
export function createPiggyLayers(openExpression: Shape[]): Layer[] {
  const parent = ROOT_LAYER;
  return [
    SHADOW_LAYER,
    ROOT_LAYER,
    createHalfLayer(RIGHT_HALF, 1),
    createHalfLayer([...LEFT_HALF, ...openExpression], -1),
    {
      parent,
      content: PIGGY_BODY,
      opacity: animateNumber([burst, 100], [burst + 1, 0], [rejoin - 1, 0], [rejoin, 100]),
    },
    { parent, content: CRACK, startFrame: impact + 1, endFrame: burst + 1 },
    { parent, content: PIGGY_EXPRESSIONS.happy, endFrame: windUp },
    { parent, content: SURPRISED_EXPRESSION, startFrame: windUp, endFrame: swing + 2 },
    { parent, content: WINCING_EXPRESSION, startFrame: swing + 2, endFrame: burst + 1 },
    { parent, content: PIGGY_EXPRESSIONS.joyful, startFrame: rejoin },
  ];
}
