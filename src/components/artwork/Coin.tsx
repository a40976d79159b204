import { memo, type ReactElement } from "react";
import { Drawing } from "./Drawing";
import { COIN, COIN_RADIUS } from "./geometry/coin";
import { transformShapes } from "./geometry/shape";

const SHAPES = [transformShapes({ x: COIN_RADIUS, y: COIN_RADIUS }, COIN)];

export const Coin = memo(function Coin({ size }: { size: number }): ReactElement {
  return <Drawing shapes={SHAPES} viewBoxSize={COIN_RADIUS * 2} size={size} />;
});
