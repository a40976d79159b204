import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useCompactLayout } from "../../hooks/useCompactLayout";
import { useWindowSize } from "../../hooks/useWindowSize";
import { getColumnWidth, MAX_COLUMN_WIDTH, SPACING } from "../../theme/layout";
import { Chip, type ChipContent } from "./Chip";
import { Field, type FieldProps } from "./Field";

export interface ChoiceOption<Value> extends ChipContent {
  value: Value;
}

interface ChoiceChipsProps<Value> extends FieldProps {
  options: readonly ChoiceOption<Value>[];
  /** One value for a single choice, or an array for a multiple choice. */
  value: NoInfer<Value> | readonly NoInfer<Value>[] | null;
  /** Receives the pressed value. In a multiple choice the caller toggles it. */
  onSelect(value: NoInfer<Value>): void;
  /** `scroll` is one line that extends through the screen's gutters, or wraps on a tablet. */
  layout?: "grid" | "scroll";
  /** The most chips in one line of the grid. Long labels wrap sooner. */
  columnCount?: number;
}

export function ChoiceChips<Value extends string | number | null>({
  options,
  value,
  onSelect,
  layout = "grid",
  columnCount = 3,
  ...fieldProps
}: ChoiceChipsProps<Value>): ReactElement {
  const { isNarrow } = useCompactLayout();
  const isMultiple = Array.isArray(value);
  const isGrid = layout === "grid";
  // A line in a centred column would be cut off in mid-screen.
  const isScrollable = useWindowSize().width <= MAX_COLUMN_WIDTH && !isGrid;
  const lineStyle = [styles.line, isScrollable ? styles.scrollingLine : styles.wrappingLine];
  const cellStyle = { minWidth: getColumnWidth(columnCount) };

  const group = (
    <View
      role={isMultiple ? "group" : "radiogroup"}
      aria-label={fieldProps.label}
      style={isGrid ? styles.grid : lineStyle}
    >
      {options.map((option) => (
        <View key={String(option.value)} style={isGrid && [styles.cell, cellStyle]}>
          <Chip
            // A narrow grid drops its icons to keep its columns.
            content={isGrid && isNarrow ? { ...option, icon: undefined } : option}
            role={isMultiple ? "checkbox" : "radio"}
            isSelected={isMultiple ? value.includes(option.value) : value === option.value}
            onPress={() => onSelect(option.value)}
            style={!isGrid && styles.lineChip}
          />
        </View>
      ))}
    </View>
  );

  return (
    <Field {...fieldProps}>
      {isScrollable ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
        >
          {group}
        </ScrollView>
      ) : (
        group
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACING.xs },
  cell: { flexGrow: 1, maxWidth: "100%", padding: SPACING.xs },
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.gutter },
  line: { flexDirection: "row", gap: SPACING.sm },
  scrollingLine: { paddingHorizontal: SPACING.gutter },
  wrappingLine: { flexWrap: "wrap" },
  lineChip: { paddingHorizontal: SPACING.md },
});
