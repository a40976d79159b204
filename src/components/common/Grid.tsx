import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { getColumnWidth, SPACING } from "../../theme/layout";

export function Grid({ columnCount, children }: { columnCount: number; children: ReactNode }): ReactElement {
  const cellStyle = { width: getColumnWidth(columnCount) };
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
