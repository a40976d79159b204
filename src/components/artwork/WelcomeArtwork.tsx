import { memo, type ReactElement } from "react";
import { Drawing } from "./Drawing";
import { COIN } from "./geometry/coin";
import { BACKDROP, LIGHT_VIOLET, YELLOW } from "./geometry/palette";
import { createPiggy, PIGGY_COIN } from "./geometry/piggy";
import { fillCircle, transformShapes } from "./geometry/shape";
import { fillSparkle } from "./geometry/symbols";

const SHAPES = [
  fillCircle(150, 150, 148, BACKDROP),
  fillCircle(150, 150, 118, BACKDROP),
  transformShapes({ x: 28, y: 34 }, [...createPiggy("happy"), PIGGY_COIN]),
  transformShapes({ x: 26, y: 76, rotation: -18, scaleX: 0.58, scaleY: 0.8 }, COIN),
  transformShapes({ x: 268, y: 56, rotation: 16, scale: 0.68 }, COIN),
  transformShapes({ x: 276, y: 232, rotation: 32, scaleX: 0.42, scaleY: 0.56 }, COIN),
  fillSparkle(92, 42, 9, LIGHT_VIOLET),
  fillSparkle(204, 44, 7, YELLOW),
  fillSparkle(32, 204, 8, YELLOW),
  fillSparkle(268, 116, 6, LIGHT_VIOLET),
];

export const WelcomeArtwork = memo(function WelcomeArtwork({ size }: { size: number }): ReactElement {
  return <Drawing shapes={SHAPES} viewBoxSize={300} size={size} />;
});
