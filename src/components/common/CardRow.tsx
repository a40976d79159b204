import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADII, SPACING } from "../../theme/layout";
import { useTheme } from "../../theme/useTheme";
import { CARD_PADDING } from "./Card";

interface CardRowProps {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
}

/** One slice of a card, so that consecutive items of a virtualized list form a single card. */
export function CardRow({ children, isFirst, isLast }: CardRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.row, isFirst && styles.first, isLast && styles.last, { backgroundColor: colors.card }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: CARD_PADDING },
  first: { paddingTop: SPACING.sm, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: {
    paddingBottom: SPACING.sm,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
});
