import type { ReactElement } from "react";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useFormatter } from "../../hooks/useFormatter";
import type { PaymentSummaryState } from "../../hooks/usePaymentSummary";
import { describePaymentSummary } from "../../text/paymentLabels";
import { Banner } from "../common/Banner";

export function PaymentSummaryBanner({ summary, dismissSummary }: PaymentSummaryState): ReactElement | null {
  const formatter = useFormatter();
  const text = summary && describePaymentSummary(summary, formatter);
  useAnnouncement(text);
  return text === null ? null : <Banner tone="mint" icon="sparkles" text={text} onDismiss={dismissSummary} />;
}
