import { useState, type ReactElement } from "react";
import { Platform, StyleSheet, Text, type LayoutChangeEvent } from "react-native";
import { useWindowSize } from "../../hooks/useWindowSize";
import { estimateAmountWidth } from "../../theme/estimateAmountWidth";
import { getMaxFontScale, TYPOGRAPHY } from "../../theme/typography";
import { useTheme } from "../../theme/useTheme";
import { AppText, type AppTextProps } from "./AppText";

interface AmountTextProps extends Pick<AppTextProps, "variant" | "color" | "align" | "style"> {
  /** The formatted amount. */
  children: string;
  /** The available width, where the caller knows it. It is measured otherwise. */
  maxWidth?: number;
  /** The characters to draw in the placeholder colour. */
  placeholderRange?: readonly [startIndex: number, endIndex: number];
}

/** One line that requests its full width and lowers its font size when the layout grants less. */
export function AmountText({
  children: text,
  variant = "subheading",
  color,
  align,
  style,
  maxWidth,
  placeholderRange,
}: AmountTextProps): ReactElement {
  const { colors } = useTheme();
  const dimensions = useWindowSize();
  const fontScale = Math.min(dimensions.fontScale, getMaxFontScale(variant));
  // Android rounds a font size up to whole pixels.
  const roundingMargin = Platform.OS === "android" ? 1 / dimensions.scale : 0;
  const [measuredWidth, setMeasuredWidth] = useState(Infinity);
  const fullFontSize = TYPOGRAPHY[variant].fontSize * fontScale;
  const fullWidth = estimateAmountWidth(text, fullFontSize + roundingMargin);
  const widthRatio = Math.min((maxWidth ?? measuredWidth) / fullWidth, 1);
  const fittedStyle = {
    width: fullWidth,
    fontSize: Math.max((fullFontSize + roundingMargin) * widthRatio - roundingMargin, 1),
    lineHeight: TYPOGRAPHY[variant].lineHeight * fontScale,
  };

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen reports a width of 0.
    if (layout.width > 0) setMeasuredWidth(Math.ceil(layout.width) < fullWidth ? layout.width : Infinity);
  }

  return (
    <AppText
      variant={variant}
      color={color}
      align={align}
      numberOfLines={1}
      allowFontScaling={false}
      onLayout={maxWidth === undefined ? handleLayout : undefined}
      style={[styles.amount, align === "center" && styles.centered, fittedStyle, style]}
    >
      {placeholderRange ? (
        <>
          {text.slice(0, placeholderRange[0])}
          <Text style={{ color: colors.placeholder }}>{text.slice(...placeholderRange)}</Text>
          {text.slice(placeholderRange[1])}
        </>
      ) : (
        text
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  amount: { maxWidth: "100%", flexShrink: 1 },
  centered: { alignSelf: "center" },
});
