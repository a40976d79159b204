import { memo, type ReactElement } from "react";
import { Drawing } from "./Drawing";
import { createCoinPile } from "./geometry/coinPile";

interface CoinPileProps {
  /** Clamped to the range 0 to 30. */
  coinCount: number;
  size: number;
}

export const CoinPile = memo(function CoinPile({ coinCount, size }: CoinPileProps): ReactElement {
  return <Drawing shapes={createCoinPile(coinCount)} viewBoxSize={100} size={size} />;
});
