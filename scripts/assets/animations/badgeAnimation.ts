import {
  DARK_PINK,
  GREEN,
  LIGHT_BLUE,
  PINK,
  WHITE,
  YELLOW,
} from "../../../src/components/artwork/geometry/palette";
import { getPolarPoint } from "../rays";
import { fillCircle, fillRect, strokePath, type Point } from "../../../src/components/artwork/geometry/shape";
import { fillHeart, fillStar } from "../../../src/components/artwork/geometry/symbols";
import { animateNumber, animatePoint } from "../lottie/properties";
import { CANVAS_SIZE, type Animation, type Layer, type Sprite } from "../lottie/serializeAnimation";
import { createParticleLayer, createShockwaveLayer, createSparkleLayer } from "./effectLayers";

const FRAME_COUNT = 108;
const BURST_FRAME = 8;
const CENTER: Point = [CANVAS_SIZE / 2, CANVAS_SIZE / 2];
const RAY_COUNT = 12;
const PARTICLES_PER_SPRITE = 6;
/** Successive multiples of this angle spread evenly without a visible pattern. */
const GOLDEN_ANGLE = 137.5;

const CONFETTI_SPRITES: Sprite[] = [
  { id: "star", shapes: [fillStar(0, 0, 11, YELLOW)] },
  { id: "rectangle", shapes: [fillRect(-8, -4, 16, 8, 2, DARK_PINK)] },
  { id: "streamer", shapes: [strokePath("M-11 2C-4-14 4 14 11-2", LIGHT_BLUE, 4)] },
  { id: "square", shapes: [fillRect(-5, -5, 10, 10, 2, GREEN)] },
  { id: "circle", shapes: [fillCircle(0, 0, 4, WHITE)] },
  { id: "heart", shapes: [fillHeart(0, 0, 8, PINK)] },
];

const RAY_PATH = Array.from({ length: RAY_COUNT }, (_, index) => {
  const angle = (index * 360) / RAY_COUNT;
  const outerRadius = index % 2 === 0 ? 170 : 152;
  return `M${getPolarPoint([0, 0], angle, 124).join(" ")}L${getPolarPoint([0, 0], angle, outerRadius).join(" ")}`;
}).join("");

const RAY_LAYER: Layer = {
  content: [strokePath(RAY_PATH, YELLOW, 7)],
  startFrame: BURST_FRAME,
  position: CENTER,
  scale: animatePoint([BURST_FRAME, [30, 30], "easeOut"], [BURST_FRAME + 30, [100, 100]]),
  opacity: animateNumber([BURST_FRAME + 14, 100], [BURST_FRAME + 32, 0]),
};

const HALO_LAYER: Layer = {
  content: [fillCircle(0, 0, 128, "#FFFFFF12"), fillCircle(0, 0, 104, "#FFFFFF24")],
  position: CENTER,
  scale: animatePoint([0, [0, 0], "easeOut"], [BURST_FRAME + 14, [110, 110]], [BURST_FRAME + 34, [100, 100]]),
};

const CONFETTI_LAYERS = Array.from({ length: PARTICLES_PER_SPRITE }, () => CONFETTI_SPRITES)
  .flat()
  .map((sprite, index) =>
    createParticleLayer({
      sprite,
      origin: CENTER,
      angle: (index * GOLDEN_ANGLE) % 360,
      distance: 162 - index * 1.4,
      startFrame: BURST_FRAME + Math.floor(index / 3),
      frameCount: 70 + (index % 4) * 6,
    }),
  );

const SPARKLE_LAYERS = [-48, 38, 118, -112, 76, -20].map((angle, index) =>
  createSparkleLayer(getPolarPoint(CENTER, angle, 128 + index * 4), 105 - index * 11, 52 + index * 7),
);

/** The centre stays empty for the medal, which the overlay draws. */
export const BADGE_UNLOCK: Animation = {
  frameCount: FRAME_COUNT,
  layers: [
    HALO_LAYER,
    createShockwaveLayer(CENTER, 170, BURST_FRAME),
    RAY_LAYER,
    ...CONFETTI_LAYERS,
    ...SPARKLE_LAYERS,
  ],
};
