import type { ReactElement } from "react";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useFormatter } from "../../hooks/useFormatter";
import type { PaymentSummaryState } from "../../hooks/usePaymentSummary";
import { describePaymentSummary } from "../../text/paymentLabels";
import { Coin } from "../artwork/Coin";
import { AmountText } from "../common/AmountText";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { Column, Row } from "../common/Flex";
import { IconButton } from "../common/IconButton";

/** The payment summary of the young view: the new coins, with few words. */
export function PaymentCoinsCard({ summary, dismissSummary }: PaymentSummaryState): ReactElement | null {
  const formatter = useFormatter();
  useAnnouncement(summary && describePaymentSummary(summary, formatter));
  if (summary === null) return null;
  return (
    <Card tone="gold" isList>
      <Row>
        <Coin size={56} />
        <Column gap="none" isFilling>
          <AppText variant="heading" color="gold">
            Payday!
          </AppText>
          <AmountText variant="largeTitle">{formatter.formatSignedMoney(summary.amountMinor)}</AmountText>
        </Column>
        <IconButton
          icon="close"
          accessibilityLabel="Dismiss"
          variant="plain"
          tone="gold"
          onPress={dismissSummary}
        />
      </Row>
    </Card>
  );
}
