import { useDecline, type DeclineState } from "../../hooks/useDecline";
import { useMoneyCommand } from "../../hooks/useMoneyCommand";
import { useQuery } from "../../hooks/useQuery";
import { approveChores, rejectChore } from "../../services/chores/choreWorkflow";
import { approveSpendRequest, declineSpendRequest } from "../../services/requests/requestDecisions";
import { getInbox, type Inbox } from "../../services/requests/requestQueries";

interface InboxScreenState extends Inbox {
  requestDecline: DeclineState;
  choreDecline: DeclineState;
  approveRequest(requestId: string, paidAmountMinor: number): void;
  approveChoreIds(choreIds: string[]): void;
}

export function useInboxScreen(): InboxScreenState {
  return {
    ...useQuery(getInbox),
    requestDecline: useDecline(declineSpendRequest),
    choreDecline: useDecline(rejectChore),
    approveRequest: useMoneyCommand(approveSpendRequest).run,
    approveChoreIds: useMoneyCommand(approveChores).run,
  };
}
