import { WHITE } from "../../../src/components/artwork/geometry/palette";
import { getPolarPoint } from "../rays";
import { strokeCircle, type Point } from "../../../src/components/artwork/geometry/shape";
import { fillSparkle } from "../../../src/components/artwork/geometry/symbols";
import { animateNumber, animatePoint } from "../lottie/properties";
import type { Layer, Sprite } from "../lottie/serializeAnimation";

const SPARKLE_SPRITE: Sprite = { id: "sparkle", shapes: [fillSparkle(0, 0, 16, "#FFE58A")] };
const PARTICLE_FALL_DISTANCE = 22;

export function createShockwaveLayer(position: Point, radius: number, startFrame: number): Layer {
  const endFrame = startFrame + 18;
  return {
    content: [strokeCircle(0, 0, radius, WHITE, 6)],
    startFrame,
    endFrame,
    position,
    scale: animatePoint([startFrame, [30, 30], "easeOut"], [endFrame, [100, 100]]),
    opacity: animateNumber([startFrame, 80], [endFrame, 0]),
  };
}

/** The sparkle stays visible in the last frame. `scale` is its final size in percent. */
export function createSparkleLayer(position: Point, scale: number, startFrame: number): Layer {
  return {
    content: SPARKLE_SPRITE,
    startFrame,
    position,
    scale: animatePoint(
      [startFrame, [0, 0], "easeOut"],
      [startFrame + 8, [scale * 1.5, scale * 1.5]],
      [startFrame + 16, [scale, scale]],
    ),
    rotation: animateNumber([startFrame, -90, "easeOut"], [startFrame + 16, 0]),
  };
}

interface Particle {
  sprite: Sprite;
  origin: Point;
  /** In degrees, clockwise from straight up. */
  angle: number;
  distance: number;
  startFrame: number;
  frameCount: number;
}

/** The particle decelerates away from `origin`, then falls and shrinks to nothing. */
export function createParticleLayer({
  sprite,
  origin,
  angle,
  distance,
  startFrame,
  frameCount,
}: Particle): Layer {
  const [apexX, apexY] = getPolarPoint(origin, angle, distance);
  const apexFrame = startFrame + frameCount / 2;
  const endFrame = startFrame + frameCount;
  return {
    content: sprite,
    startFrame,
    endFrame,
    position: animatePoint(
      [startFrame, origin, "easeOut"],
      [apexFrame, [apexX, apexY], "easeIn"],
      [endFrame, [apexX, apexY + PARTICLE_FALL_DISTANCE]],
    ),
    scale: animatePoint([apexFrame, [100, 100], "easeIn"], [endFrame, [0, 0]]),
    rotation: animateNumber([startFrame, angle], [endFrame, angle + (apexX < origin[0] ? -300 : 300)]),
  };
}
