import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useWindowSize } from "../../hooks/useWindowSize";
import type { ForegroundColor } from "../../theme/colors";
import { MIN_TOUCH_SIZE, SPACING } from "../../theme/layout";
import type { TextVariant } from "../../theme/typography";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Surface } from "./Surface";

// Below these widths, at a font scale of 1, `actions` and `trailing` wrap onto a line of their own.
const MIN_CONTENT_WIDTH = 140;
const TEXT_WIDTH_RANGE = { min: 80, max: 150 };
const WIDTH_PER_TITLE_CHARACTER = 5.5;

/** Leaves room for one icon button or switch beside the content at a font scale of 2. */
const MAX_CONTENT_WIDTH_SCALE = 1.7;

/** A longer title claims more width, so that it does not become a narrow column. */
function getMinTextWidth(title: string): number {
  return Math.min(
    Math.max(title.length * WIDTH_PER_TITLE_CHARACTER, TEXT_WIDTH_RANGE.min),
    TEXT_WIDTH_RANGE.max,
  );
}

interface ListRowProps {
  title: string;
  titleColor?: ForegroundColor;
  titleVariant?: TextVariant;
  subtitle?: string;
  subtitleColor?: ForegroundColor;
  leading?: ReactNode;
  /** Static content inside the pressable area, such as an amount. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Buttons, rendered outside the pressable area. */
  actions?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  titleColor,
  titleVariant = "bodyStrong",
  subtitle,
  subtitleColor = "muted",
  leading,
  trailing,
  hasChevron,
  actions,
  onPress,
}: ListRowProps): ReactElement {
  const { fontScale } = useWindowSize();
  return (
    <View style={styles.row}>
      <Surface
        style={[
          styles.content,
          { flexBasis: MIN_CONTENT_WIDTH * Math.min(fontScale, MAX_CONTENT_WIDTH_SCALE) },
        ]}
        onPress={onPress}
      >
        {leading}
        <View style={styles.body}>
          <View style={[styles.text, { flexBasis: getMinTextWidth(title) * fontScale }]}>
            <AppText variant={titleVariant} color={titleColor}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="caption" color={subtitleColor}>
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
        </View>
        {hasChevron && <Icon name="chevron-forward" size={18} color="placeholder" />}
      </Surface>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: SPACING.sm,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.sm,
  },
  body: {
    flex: 1,
    justifyContent: "flex-end",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  // Both need flexShrink to wrap: Yoga ignores the flexBasis of a row's only flexible child.
  trailing: { flexShrink: 1, alignItems: "flex-end", maxWidth: "100%" },
  actions: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
});
