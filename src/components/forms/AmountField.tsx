import { useState, type ReactElement } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useFormatter } from "../../hooks/useFormatter";
import { AmountText } from "../common/AmountText";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { AmountSheet } from "./AmountSheet";
import { Field, type FieldProps } from "./Field";
import { FieldBox } from "./FieldBox";

interface AmountFieldProps extends Pick<FieldProps, "label" | "error"> {
  amountMinor: number | null;
  placeholder?: string;
  /** Called when the keypad closes, by any means, on a different amount. */
  onChange(amountMinor: number | null): void;
}

export function AmountField({
  amountMinor,
  placeholder = "Enter an amount",
  onChange,
  ...fieldProps
}: AmountFieldProps): ReactElement {
  const { formatMoney } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const text = amountMinor === null ? placeholder : formatMoney(amountMinor);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function closeSheet(enteredAmountMinor: number | null): void {
    setIsOpen(false);
    if (enteredAmountMinor !== amountMinor) onChange(enteredAmountMinor);
  }

  return (
    <Field {...fieldProps}>
      <FieldBox
        icon="cash-outline"
        accessibilityLabel={`${fieldProps.label}, ${text}`}
        isFocused={isOpen}
        hasError={Boolean(fieldProps.error)}
        onPress={openSheet}
      >
        <View style={styles.value}>
          {amountMinor === null ? (
            <AppText color="muted">{text}</AppText>
          ) : (
            <AmountText variant="heading">{text}</AmountText>
          )}
        </View>
        <Icon name="keypad" size={18} color="violet" />
      </FieldBox>
      {isOpen && (
        <AmountSheet title={fieldProps.label} initialAmountMinor={amountMinor} onClose={closeSheet} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
});
