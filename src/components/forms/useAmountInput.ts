import { useCallback, useState } from "react";
import {
  applyAmountKey,
  createAmountInput,
  getInputAmountMinor,
  type AmountInput,
  type KeypadKey,
} from "../../domain/amountInput";
import { useFormatter } from "../../hooks/useFormatter";

export interface AmountInputState {
  input: AmountInput;
  amountMinor: number | null;
  hasDecimalKey: boolean;
  pressKey(key: KeypadKey): void;
  setAmountMinor(amountMinor: number | null): void;
}

/** The state behind an `AmountDisplay`, `AmountPresets` and `Keypad`, in the household's currency. */
export function useAmountInput(initialAmountMinor: number | null): AmountInputState {
  const { fractionDigits } = useFormatter().currency;
  const [input, setInput] = useState(() => createAmountInput(initialAmountMinor, fractionDigits));
  return {
    input,
    amountMinor: getInputAmountMinor(input, fractionDigits),
    hasDecimalKey: fractionDigits > 0,
    // Stable callbacks spare the keypad and the presets a render on each key.
    pressKey: useCallback(
      (key) => setInput((previousInput) => applyAmountKey(previousInput, key, fractionDigits)),
      [fractionDigits],
    ),
    setAmountMinor: useCallback(
      (amountMinor) => setInput(createAmountInput(amountMinor, fractionDigits)),
      [fractionDigits],
    ),
  };
}
