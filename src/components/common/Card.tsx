import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { Tone } from "../../theme/colors";
import { RADII, SPACING } from "../../theme/layout";
import { useTheme } from "../../theme/useTheme";
import { Surface, type SurfaceProps } from "./Surface";

export const CARD_PADDING = SPACING.lg;

interface CardProps extends SurfaceProps {
  /** A flat pastel fill instead of the raised card colour. */
  tone?: Tone;
  /** For rows, which bring their own vertical padding. */
  isList?: boolean;
  /** For one row followed by its buttons. */
  isActionable?: boolean;
}

export function Card({ tone, isList, isActionable, style, ...surfaceProps }: CardProps): ReactElement {
  const { colors, tones, shadows } = useTheme();
  const fillStyle = tone
    ? { backgroundColor: tones[tone].background }
    : { backgroundColor: colors.card, boxShadow: shadows.card };
  return (
    <Surface
      style={[styles.card, isList && styles.list, isActionable && styles.actionable, fillStyle, style]}
      {...surfaceProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: CARD_PADDING, borderRadius: RADII.card },
  actionable: { gap: SPACING.xs, paddingTop: SPACING.sm },
  list: { gap: 0, paddingVertical: SPACING.sm },
});
