import { useState, type ReactElement } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useFormatter } from "../../hooks/useFormatter";
import { AmountText } from "../common/AmountText";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { Icon } from "../common/Icon";
import { Sheet } from "../common/Sheet";
import { AmountDisplay } from "./AmountDisplay";
import { AmountPresets } from "./AmountPresets";
import { Field, type FieldProps } from "./Field";
import { FieldBox } from "./FieldBox";
import { Keypad } from "./Keypad";
import { useAmountInput } from "./useAmountInput";

interface AmountFieldProps extends FieldProps {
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

interface AmountSheetProps {
  title: string;
  initialAmountMinor: number | null;
  onClose(amountMinor: number | null): void;
}

function AmountSheet({ title, initialAmountMinor, onClose }: AmountSheetProps): ReactElement {
  const { input, amountMinor, hasDecimalKey, pressKey, setAmountMinor } = useAmountInput(initialAmountMinor);

  function submitAmount(): void {
    onClose(amountMinor);
  }

  return (
    <Sheet title={title} footer={<Button label="Done" onPress={submitAmount} />} onClose={submitAmount}>
      <AmountDisplay input={input} />
      <AmountPresets onSelect={setAmountMinor} />
      <Keypad hasDecimalKey={hasDecimalKey} onKeyPress={pressKey} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
});
