import { useLogOut } from "../../hooks/useLogOut";
import { usePaymentSummary, type PaymentSummaryState } from "../../hooks/usePaymentSummary";
import { useQuery } from "../../hooks/useQuery";
import { getChildOverviews, type ChildOverview } from "../../services/children/childQueries";
import { countInboxItems } from "../../services/requests/requestQueries";

interface ParentHomeScreenState {
  overviews: ChildOverview[];
  totalMinor: number;
  inboxCount: number;
  paymentSummary: PaymentSummaryState;
  logOut(): void;
}

export function useParentHomeScreen(): ParentHomeScreenState {
  const overviews = useQuery(getChildOverviews);
  return {
    overviews,
    totalMinor: overviews.reduce((totalMinor, { child }) => totalMinor + child.balanceMinor, 0),
    inboxCount: useQuery(countInboxItems),
    paymentSummary: usePaymentSummary(),
    logOut: useLogOut(),
  };
}
