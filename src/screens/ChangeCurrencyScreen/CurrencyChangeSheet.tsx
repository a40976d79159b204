import type { ReactElement } from "react";
import { Avatar } from "../../components/common/Avatar";
import { ConfirmSheet } from "../../components/common/ConfirmSheet";
import { ListRow } from "../../components/common/ListRow";
import { Section } from "../../components/common/Section";
import { useCloseWithToast } from "../../hooks/useCloseWithToast";
import { useCommand } from "../../hooks/useCommand";
import { useCurrencyFormatter } from "../../hooks/useCurrencyFormatter";
import { useFormatter } from "../../hooks/useFormatter";
import { useQuery } from "../../hooks/useQuery";
import { changeCurrency, previewCurrencyChange } from "../../services/household/currency";

interface CurrencyChangeSheetProps {
  pin: string;
  code: string;
  onClose(): void;
}

export function CurrencyChangeSheet({ pin, code, onClose }: CurrencyChangeSheetProps): ReactElement {
  const { currency, balances } = useQuery(previewCurrencyChange, code);
  const currentFormatter = useFormatter();
  const newFormatter = useCurrencyFormatter(currency);
  const change = useCommand(changeCurrency, {
    isSlow: true,
    onSuccess: useCloseWithToast(`Currency changed to ${code}`),
  });
  return (
    <ConfirmSheet
      title={`Change to ${code}?`}
      message="Nothing is exchanged: every amount keeps its number and only the currency changes."
      confirmLabel="Change currency"
      error={change.error?.message}
      isLoading={change.isRunning}
      onConfirm={() => change.run(pin, code)}
      onClose={onClose}
    >
      <Section title="Balances" isList>
        {balances.map(({ child, newBalanceMinor }) => (
          <ListRow
            key={child.id}
            title={child.name}
            subtitle={`${currentFormatter.formatMoney(child.balanceMinor)} becomes ${newFormatter.formatMoney(newBalanceMinor)}`}
            leading={<Avatar child={child} />}
          />
        ))}
      </Section>
    </ConfirmSheet>
  );
}
