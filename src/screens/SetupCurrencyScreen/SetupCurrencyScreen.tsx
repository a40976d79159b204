import { useState, type ReactElement } from "react";
import { Button } from "../../components/common/Button";
import { Screen } from "../../components/common/Screen";
import { CurrencyList } from "../../components/settings/CurrencyList";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useFormatter } from "../../hooks/useFormatter";
import { BackHeader } from "../../navigation/BackHeader";

export function SetupCurrencyScreen(): ReactElement {
  const navigation = useAppNavigation();
  const suggestedCode = useFormatter().currency.code;
  const [currencyCode, setCurrencyCode] = useState(suggestedCode);
  return (
    <Screen
      isScrollable={false}
      header={<BackHeader title="Choose your currency" />}
      footer={
        <Button
          label={`Continue with ${currencyCode}`}
          onPress={() => navigation.navigate("SetupPin", { currencyCode })}
        />
      }
    >
      <CurrencyList
        pinnedCode={suggestedCode}
        pinnedLabel="Suggested"
        selectedCode={currencyCode}
        onSelect={setCurrencyCode}
      />
    </Screen>
  );
}
