import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useCompactLayout } from "../../hooks/useCompactLayout";
import { SPACING } from "../../theme/layout";
import { Button, type ButtonAction } from "./Button";

interface ButtonPairProps {
  primary: ButtonAction;
  secondary: ButtonAction;
  isPrimaryFirst?: boolean;
}

/** Two buttons side by side, or stacked when their labels do not fit. */
export function ButtonPair({ primary, secondary, isPrimaryFirst }: ButtonPairProps): ReactElement {
  const size = useCompactLayout().isNarrow ? "small" : "regular";
  const primaryButton = <Button {...primary} size={size} style={styles.button} />;
  return (
    <View style={styles.pair}>
      {isPrimaryFirst && primaryButton}
      <Button {...secondary} variant="tonal" size={size} style={styles.button} />
      {!isPrimaryFirst && primaryButton}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: "40%", maxWidth: "100%", minHeight: 48, paddingHorizontal: SPACING.md },
});
