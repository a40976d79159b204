import { PINK, YELLOW } from "../../../src/components/artwork/geometry/palette";
import { PIGGY_EXPRESSIONS } from "../../../src/components/artwork/geometry/piggy";
import { getPolarPoint } from "../rays";
import {
  fillRoundedPath,
  strokePath,
  type Point,
  type Shape,
} from "../../../src/components/artwork/geometry/shape";
import { animateNumber, animatePoint } from "../lottie/properties";
import type { Animation, Layer, Sprite } from "../lottie/serializeAnimation";
import { createIncomingCoinLayers, createOutgoingCoinLayers } from "./coinLayers";
import { createParticleLayer, createShockwaveLayer, createSparkleLayer } from "./effectLayers";
import { createPiggyLayers } from "./piggyLayers";
import { HAMMER, SURPRISED_EXPRESSION } from "./smashGeometry";
import { SMASH_FRAMES } from "../../../src/components/celebration/smashTimeline";

const { windUp, swing, impact, burst, rejoin, end } = SMASH_FRAMES;

const BURST_CENTER: Point = [180, 240];
const SHARD_SPRITE: Sprite = { id: "shard", shapes: [fillRoundedPath("M-6-4 7-5 1 7z", PINK, 1.5)] };

const HAMMER_LAYER: Layer = {
  content: HAMMER,
  endFrame: burst + 6,
  position: [305, 144],
  rotation: animateNumber(
    [0, 14, "easeOut"],
    [windUp, 24],
    [swing, 46, "easeIn"],
    [impact, 2, "easeOut"],
    [impact + 4, -19, "easeIn"],
    [burst, 16, "easeOut"],
    [burst + 6, 60],
  ),
  scale: animatePoint(
    [0, [0, 0], "easeOut"],
    [windUp, [100, 100]],
    [burst - 1, [100, 100]],
    [burst + 6, [0, 0]],
  ),
};

const IMPACT_LAYER: Layer = {
  content: [strokePath("M-54-8l-26-6M-48-30l-22-18M54-8l26-6M48-30l22-18", YELLOW, 6)],
  startFrame: impact,
  endFrame: burst,
  position: [182, 204],
  scale: animatePoint([impact, [70, 70], "easeOut"], [burst, [140, 140]]),
  opacity: animateNumber([impact + 4, 100], [burst, 0]),
};

const SHARD_LAYERS = [-62, -44, -26, -8, 14, 32, 48, 64].map((angle, index) =>
  createParticleLayer({
    sprite: SHARD_SPRITE,
    origin: BURST_CENTER,
    angle,
    distance: index % 2 === 0 ? 172 : 142,
    startFrame: burst,
    frameCount: 22,
  }),
);

const SPARKLE_LAYERS = [-100, -62, -30, 2, 34, 66, 112].map((angle, index) => {
  const isLarge = index % 2 === 1;
  return createSparkleLayer(
    getPolarPoint(BURST_CENTER, angle, isLarge ? 142 : 126),
    isLarge ? 100 : 60,
    rejoin + index * 2,
  );
});

function createSmashAnimation(coinLayers: Layer[], openExpression: Shape[]): Animation {
  return {
    frameCount: end,
    layers: [
      createShockwaveLayer(BURST_CENTER, 116, burst),
      ...SHARD_LAYERS,
      ...SPARKLE_LAYERS,
      ...coinLayers,
      ...createPiggyLayers(openExpression),
      IMPACT_LAYER,
      HAMMER_LAYER,
    ],
  };
}

export const DEPOSIT_SMASH = createSmashAnimation(createIncomingCoinLayers(), PIGGY_EXPRESSIONS.joyful);
export const DEDUCTION_SMASH = createSmashAnimation(createOutgoingCoinLayers(), SURPRISED_EXPRESSION);
