import type { ReactElement } from "react";
import { View } from "react-native";
import { countUntypedCharacters, getInputAmountMinor, type AmountInput } from "../../domain/amountInput";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useCompactLayout } from "../../hooks/useCompactLayout";
import { useFormatter } from "../../hooks/useFormatter";
import { AmountText } from "../common/AmountText";

// Whatever follows the last digit, such as the currency symbol in de-DE.
const SUFFIX_PATTERN = /\P{Nd}*$/u;

export function AmountDisplay({ input }: { input: AmountInput }): ReactElement {
  const { currency, formatMoney } = useFormatter();
  const { isShort } = useCompactLayout();
  const amountMinor = getInputAmountMinor(input, currency.fractionDigits);
  const text = formatMoney(amountMinor ?? 0);
  const suffixIndex = text.search(SUFFIX_PATTERN);
  const untypedIndex = suffixIndex - countUntypedCharacters(input, currency.fractionDigits);
  useAnnouncement(amountMinor === null ? null : text);
  return (
    <View>
      <AmountText
        variant={isShort ? "display" : "hero"}
        align="center"
        placeholderRange={amountMinor === null ? [0, text.length] : [untypedIndex, suffixIndex]}
      >
        {text}
      </AmountText>
    </View>
  );
}
