import { COIN } from "../../../src/components/artwork/geometry/coin";
import type { Point } from "../../../src/components/artwork/geometry/shape";
import { animateNumber, animatePoint } from "../lottie/properties";
import type { Layer, Sprite } from "../lottie/serializeAnimation";
import { SMASH_FRAMES } from "../../../src/components/celebration/smashTimeline";

const { burst, close, rejoin } = SMASH_FRAMES;

const COIN_SPRITE: Sprite = { id: "coin", shapes: COIN };
const GAP_CENTER_X = 188;
const TORSO_CENTER: Point = [180, 260];
const PILED_SCALE: Point = [68, 68];

/** From the bottom of the pile to its top. `scale` is the size in the air, in percent. */
const COINS: { pilePosition: Point; airPosition: Point; scale: number }[] = [
  { pilePosition: [182, 328], airPosition: [184, 92], scale: 90 },
  { pilePosition: [156, 327], airPosition: [112, 84], scale: 72 },
  { pilePosition: [208, 327], airPosition: [256, 78], scale: 84 },
  { pilePosition: [168, 309], airPosition: [46, 92], scale: 66 },
  { pilePosition: [195, 308], airPosition: [164, 36], scale: 122 },
  { pilePosition: [221, 307], airPosition: [320, 96], scale: 70 },
  { pilePosition: [181, 290], airPosition: [76, 40], scale: 94 },
  { pilePosition: [207, 289], airPosition: [282, 34], scale: 100 },
  { pilePosition: [231, 286], airPosition: [218, 28], scale: 74 },
  { pilePosition: [168, 274], airPosition: [32, 50], scale: 62 },
  { pilePosition: [194, 271], airPosition: [126, 30], scale: 104 },
  { pilePosition: [220, 269], airPosition: [328, 48], scale: 72 },
  { pilePosition: [183, 253], airPosition: [250, 32], scale: 88 },
  { pilePosition: [207, 250], airPosition: [182, 34], scale: 116 },
];

/** A coin seen almost edge-on, midway through a flip. */
function getFlippedScale(scale: number): Point {
  return [scale * 0.45, scale];
}

function getTiltAngle([x]: Point): number {
  return Math.round((x - GAP_CENTER_X) / 3);
}

export function createIncomingCoinLayers(): Layer[] {
  return COINS.map(({ pilePosition, airPosition, scale }, index) => {
    const startFrame = burst - 2 + index * 1.5;
    const landFrame = startFrame + 26;
    return {
      content: COIN_SPRITE,
      startFrame,
      endFrame: rejoin,
      position: animatePoint(
        [startFrame, airPosition, "easeIn", [GAP_CENTER_X, airPosition[1] + 60]],
        [landFrame, pilePosition],
        [close, pilePosition],
        [rejoin, TORSO_CENTER],
      ),
      scale: animatePoint(
        [startFrame, [0, 0], "easeOut"],
        [startFrame + 6, [scale, scale]],
        [startFrame + 13, getFlippedScale(scale)],
        [startFrame + 19, [scale, scale]],
        [landFrame, PILED_SCALE],
      ),
      rotation: animateNumber([startFrame, getTiltAngle(airPosition)], [landFrame, index * 5 - 30]),
    };
  });
}

export function createOutgoingCoinLayers(): Layer[] {
  return COINS.map(({ pilePosition, airPosition, scale }, index) => {
    const launchFrame = burst + (COINS.length - index) * 2;
    const endFrame = launchFrame + 34;
    return {
      content: COIN_SPRITE,
      startFrame: burst + 1,
      endFrame,
      position: animatePoint(
        [launchFrame, pilePosition, "easeOut", [GAP_CENTER_X, airPosition[1] + 60]],
        [endFrame, airPosition],
      ),
      scale: animatePoint(
        [launchFrame, PILED_SCALE],
        [launchFrame + 8, [scale, scale]],
        [launchFrame + 15, getFlippedScale(scale)],
        [launchFrame + 23, [scale, scale], "easeIn"],
        [endFrame, [0, 0]],
      ),
      rotation: animateNumber([launchFrame, index * 5 - 30], [endFrame, getTiltAngle(airPosition) * 2]),
    };
  });
}
