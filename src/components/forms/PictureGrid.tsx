import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useContentWidth } from "../../hooks/useContentWidth";
import { getColumnWidth, RADII, SPACING } from "../../theme/layout";
import { useTheme } from "../../theme/useTheme";
import { Icon } from "../common/Icon";
import { Touchable } from "../common/Touchable";
import { Field } from "./Field";

const MAX_PICTURE_SIZE = 56;

interface PictureGridProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  renderPicture(value: Value, size: number): ReactNode;
  value: Value | null;
  onSelect(value: NoInfer<Value>): void;
  columnCount?: number;
  /** The outline of the selection ring. */
  shape?: "circle" | "square";
}

export function PictureGrid<Value extends string>({
  label,
  options,
  renderPicture,
  value,
  onSelect,
  columnCount = 6,
  shape = "circle",
}: PictureGridProps<Value>): ReactElement {
  const { colors, tones, gradients } = useTheme();
  const cellStyle = { width: getColumnWidth(columnCount) };
  const gridWidth = useContentWidth();
  const pictureSize = Math.min(Math.floor(gridWidth / columnCount) - SPACING.sm, MAX_PICTURE_SIZE);
  const ringStyle = {
    borderRadius: shape === "circle" ? RADII.pill : RADII.control,
    borderColor: tones.violet.foreground,
  };
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map((option) => (
          <View key={option.value} style={cellStyle}>
            <Touchable
              role="radio"
              aria-label={option.label}
              aria-checked={option.value === value}
              onPress={() => onSelect(option.value)}
              style={styles.option}
            >
              {renderPicture(option.value, pictureSize)}
              {option.value === value && (
                <View style={[styles.ring, ringStyle]}>
                  <View
                    style={[styles.check, { backgroundColor: gradients.brand[1], borderColor: colors.card }]}
                  >
                    <Icon name="checkmark" size={12} color="onGradient" />
                  </View>
                </View>
              )}
            </Touchable>
          </View>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.xs },
  option: { alignSelf: "center", alignItems: "center", justifyContent: "center", padding: SPACING.xs },
  ring: { position: "absolute", inset: 0, borderWidth: 2 },
  check: {
    position: "absolute",
    right: -4,
    bottom: -4,
    width: 20,
    height: 20,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: RADII.pill,
  },
});
