import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { SPACING } from "../../theme/layout";

export function Grid({ columnCount, children }: { columnCount: number; children: ReactNode }): ReactElement {
  // Rounding down keeps the sum of the widths within one line.
  const cellStyle: ViewStyle = { width: `${Math.floor(1000 / columnCount) / 10}%` };
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => child && <View style={[styles.cell, cellStyle]}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACING.md / 2 },
  cell: { padding: SPACING.md / 2 },
});
