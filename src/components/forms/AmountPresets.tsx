import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { getCoinMinor } from "../../domain/money";
import { useFormatter } from "../../hooks/useFormatter";
import { RADII, SPACING } from "../../theme/layout";
import { useTheme } from "../../theme/useTheme";
import { AmountText } from "../common/AmountText";
import { Touchable } from "../common/Touchable";

const PRESET_COIN_COUNTS = [1, 2, 5, 10];

export const AmountPresets = memo(function AmountPresets({
  onSelect,
}: {
  onSelect(amountMinor: number): void;
}): ReactElement {
  const { currency, formatShortMoney } = useFormatter();
  const { tones } = useTheme();
  const amountsMinor = PRESET_COIN_COUNTS.map((count) => count * getCoinMinor(currency.fractionDigits));
  return (
    <View style={styles.row}>
      {amountsMinor.map((amountMinor) => (
        <Touchable
          key={amountMinor}
          aria-label={formatShortMoney(amountMinor)}
          onPress={() => onSelect(amountMinor)}
          style={[styles.preset, { backgroundColor: tones.violet.background }]}
        >
          <AmountText variant="smallButton" color="violet" align="center">
            {formatShortMoney(amountMinor)}
          </AmountText>
        </Touchable>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "center", gap: SPACING.sm },
  preset: { flex: 1, maxWidth: 80, justifyContent: "center", paddingHorizontal: 6, borderRadius: RADII.pill },
});
