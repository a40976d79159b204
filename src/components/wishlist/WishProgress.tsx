import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Child } from "../../domain/child";
import type { PricedWishItem } from "../../domain/wishItem";
import { useCompactLayout } from "../../hooks/useCompactLayout";
import { RADII } from "../../theme/layout";
import { useTheme } from "../../theme/useTheme";
import { Coin } from "../artwork/Coin";
import { SplitRow } from "../common/Flex";
import { ProgressBar } from "../common/ProgressBar";

const COIN_COUNT = 10;

export interface WishProgressProps {
  wishItem: PricedWishItem;
  child: Child;
}

export function WishProgressBar({ wishItem, child }: WishProgressProps): ReactElement {
  return (
    <ProgressBar
      ratio={child.balanceMinor / wishItem.priceMinor}
      accessibilityLabel={`Saved for ${wishItem.title}`}
      childColor={child.color}
    />
  );
}

/** Progress as ten coins to collect, for a child who cannot read numbers. */
export function WishProgressCoins({ wishItem, child }: WishProgressProps): ReactElement {
  const { colors } = useTheme();
  const size = useCompactLayout().isNarrow ? 22 : 28;
  const filledCount = Math.min(
    Math.floor((child.balanceMinor * COIN_COUNT) / wishItem.priceMinor),
    COIN_COUNT,
  );
  return (
    <SplitRow
      accessible
      role="img"
      aria-label={`${filledCount} of ${COIN_COUNT} coins saved`}
      style={styles.coins}
    >
      {Array.from({ length: COIN_COUNT }, (_, index) =>
        index < filledCount ? (
          <Coin key={index} size={size} />
        ) : (
          <View
            key={index}
            style={[styles.slot, { width: size, height: size, borderColor: colors.placeholder }]}
          />
        ),
      )}
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  coins: { columnGap: 0 },
  slot: { borderWidth: 1.5, borderStyle: "dashed", borderRadius: RADII.pill },
});
