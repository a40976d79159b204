import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { getCoinMinor } from "../../domain/money";
import { useFormatter } from "../../hooks/useFormatter";
import { SPACING } from "../../theme/layout";
import { Button } from "../common/Button";

const PRESET_COIN_COUNTS = [1, 2, 5, 10];

export function AmountPresets({ onSelect }: { onSelect(amountMinor: number): void }): ReactElement {
  const { currency, formatShortMoney } = useFormatter();
  const amountsMinor = PRESET_COIN_COUNTS.map((count) => count * getCoinMinor(currency.fractionDigits));
  return (
    <View style={styles.row}>
      {amountsMinor.map((amountMinor) => (
        <Button
          key={amountMinor}
          label={formatShortMoney(amountMinor)}
          variant="tonal"
          size="small"
          onPress={() => onSelect(amountMinor)}
          style={styles.preset}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: SPACING.sm },
  preset: { minWidth: 62, paddingHorizontal: SPACING.sm },
});
