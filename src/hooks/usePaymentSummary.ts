import { useNavigation } from "@react-navigation/native";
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

/** The payments count as seen once shown. Their summary stays until it is dismissed or the screen loses focus. */
export function usePaymentSummary(): PaymentSummaryState {
  const navigation = useNavigation();
  const unseenSummary = useQuery(findUnseenPayments);
  const [seenSummary, setSeenSummary] = useState<PaymentSummary | null>(null);

  const command = useCommand(markPaymentsSeen, {
    isRepeatable: true,
    onSuccess: () => setSeenSummary(unseenSummary),
  });
  const markSummarySeen = useEffectEvent(() => command.run());
  useEffect(() => {
    if (unseenSummary !== null) markSummarySeen();
  }, [unseenSummary]);

  // Another screen can change the currency or the records that seenSummary describes.
  useEffect(() => navigation.addListener("blur", () => setSeenSummary(null)), [navigation]);

  return { summary: unseenSummary ?? seenSummary, dismissSummary: () => setSeenSummary(null) };
}
