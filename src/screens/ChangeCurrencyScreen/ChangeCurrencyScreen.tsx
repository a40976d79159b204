import { useState, type ReactElement } from "react";
import { Screen } from "../../components/common/Screen";
import { CurrencyList } from "../../components/settings/CurrencyList";
import { useFormatter } from "../../hooks/useFormatter";
import { BackHeader } from "../../navigation/BackHeader";
import { VerifyPinStep } from "../common/VerifyPinStep";
import { CurrencyChangeSheet } from "./CurrencyChangeSheet";

export function ChangeCurrencyScreen(): ReactElement {
  const currentCode = useFormatter().currency.code;
  const [pin, setPin] = useState<string | null>(null);
  const [selectedCode, setSelectedCode] = useState(currentCode);

  if (pin === null) return <VerifyPinStep message="To change the currency." onVerified={setPin} />;
  return (
    <Screen isScrollable={false} header={<BackHeader title="Change currency" />}>
      <CurrencyList
        pinnedCode={currentCode}
        pinnedLabel="Current"
        selectedCode={selectedCode}
        onSelect={setSelectedCode}
      />
      {selectedCode !== currentCode && (
        <CurrencyChangeSheet pin={pin} code={selectedCode} onClose={() => setSelectedCode(currentCode)} />
      )}
    </Screen>
  );
}
