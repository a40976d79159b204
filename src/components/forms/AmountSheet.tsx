import type { ReactElement } from "react";
import { Button } from "../common/Button";
import { Sheet } from "../common/Sheet";
import { AmountDisplay } from "./AmountDisplay";
import { AmountPresets } from "./AmountPresets";
import { Keypad } from "./Keypad";
import { useAmountInput } from "./useAmountInput";

interface AmountSheetProps {
  title: string;
  initialAmountMinor: number | null;
  onClose(amountMinor: number | null): void;
}

export function AmountSheet({ title, initialAmountMinor, onClose }: AmountSheetProps): ReactElement {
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
