import pluralize from "pluralize";
import type { ReactElement } from "react";
import { AmountText } from "../../components/common/AmountText";
import { Avatar } from "../../components/common/Avatar";
import { Banner } from "../../components/common/Banner";
import { Card } from "../../components/common/Card";
import { ConfirmSheet } from "../../components/common/ConfirmSheet";
import { ListRow } from "../../components/common/ListRow";
import { useCommand } from "../../hooks/useCommand";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useFormatter } from "../../hooks/useFormatter";
import { useQuery } from "../../hooks/useQuery";
import { useToast } from "../../hooks/useToast";
import { deleteFutureTransactions, getFuturePayments } from "../../services/payments/futurePayments";

export function FuturePaymentsBanner({ onRemoved }: { onRemoved(): void }): ReactElement | null {
  const { formatMoney, formatSignedMoney, formatDateWithYear, today } = useFormatter();
  const { showToast } = useToast();
  const futurePayments = useQuery(getFuturePayments);
  const confirmation = useDisclosure();
  const removal = useCommand(deleteFutureTransactions, {
    onSuccess: () => {
      confirmation.closeSheet();
      onRemoved();
      showToast("Paydays are back on track");
    },
  });
  if (futurePayments.length === 0) return null;

  const paymentCount = futurePayments.reduce((count, payments) => count + payments.transactionCount, 0);
  const summaryText = `Your clock was wrong: ${pluralize("payment", paymentCount, true)} arrived ahead of time.`;
  const spentPayments = futurePayments.find((payments) => payments.spentMinor > 0);
  if (spentPayments) {
    const refusalText = `We can't remove anything, because ${spentPayments.child.name} has already spent ${formatMoney(spentPayments.spentMinor)} of that money. Undo the spending or add the money back first.`;
    return <Banner tone="gold" icon="time" text={`${summaryText} ${refusalText}`} />;
  }
  return (
    <>
      <Banner
        tone="gold"
        icon="time"
        text={summaryText}
        action={{ label: "Put it right", onPress: confirmation.openSheet }}
      />
      {confirmation.isOpen && (
        <ConfirmSheet
          title="Remove the early payments?"
          message={`This phone says today is ${formatDateWithYear(today)}. If that's right, we'll remove them and pay each one on its proper day.`}
          confirmLabel="Remove payments"
          error={removal.error?.message}
          onConfirm={removal.run}
          onClose={confirmation.closeSheet}
        >
          <Card isList>
            {futurePayments.map(({ child, transactionCount, amountMinor }) => (
              <ListRow
                key={child.id}
                title={child.name}
                subtitle={pluralize("payment", transactionCount, true)}
                leading={<Avatar child={child} />}
                trailing={<AmountText align="right">{formatSignedMoney(-amountMinor)}</AmountText>}
              />
            ))}
          </Card>
        </ConfirmSheet>
      )}
    </>
  );
}
