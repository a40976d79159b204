import { useEffect, useEffectEvent, useState } from "react";
import {
  findUnseenPayments,
  markPaymentsSeen,
  type PaymentSummary,
} from "../services/payments/paymentSummary";
import { useCommand } from "./useCommand";
import { useQuery } from "./useQuery";

export interface PaymentSummaryState {
  summary: PaymentSummary | null;
  dismissSummary(): void;
}

/** The payments count as seen once shown, and their summary stays until it is dismissed or the session ends. */
export function usePaymentSummary(): PaymentSummaryState {
  const unseenSummary = useQuery(findUnseenPayments);
  const [summary, setSummary] = useState(unseenSummary);
  if (unseenSummary !== null && unseenSummary !== summary) setSummary(unseenSummary);

  const command = useCommand(markPaymentsSeen, { isRepeatable: true });
  const markSummarySeen = useEffectEvent(() => command.run());
  useEffect(() => {
    if (unseenSummary !== null) markSummarySeen();
  }, [unseenSummary]);

  return { summary, dismissSummary: () => setSummary(null) };
}
