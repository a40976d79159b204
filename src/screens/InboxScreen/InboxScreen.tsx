import type { ReactElement } from "react";
import { FinishedChoreCard } from "../../components/chores/FinishedChoreCard";
import { EmptyState } from "../../components/common/EmptyState";
import { Screen } from "../../components/common/Screen";
import { Section } from "../../components/common/Section";
import { TabHeader } from "../../components/common/TabHeader";
import { DeclineSheet } from "../../components/requests/DeclineSheet";
import { RequestDecisionCard } from "../../components/requests/RequestDecisionCard";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useInboxScreen } from "./useInboxScreen";

export function InboxScreen(): ReactElement {
  const { navigate } = useAppNavigation();
  const { requests, chores, requestDecline, choreDecline, approveRequest, approveChoreIds } =
    useInboxScreen();
  const approveAllAction = {
    label: "Approve all",
    onPress: () => approveChoreIds(chores.map(({ chore }) => chore.id)),
  };
  return (
    <Screen header={<TabHeader title="Inbox" />}>
      {requests.length + chores.length === 0 && (
        <EmptyState
          subject="inbox"
          title="All caught up"
          message="Spend requests and finished chores will wait for you here."
          action={{ label: "See chores", onPress: () => navigate("Tabs", { screen: "Chores" }) }}
        />
      )}
      <Section title="Spend requests">
        {requests.map((pendingRequest) => (
          <RequestDecisionCard
            // The card holds a copy of the amount, which a currency change rescales.
            key={`${pendingRequest.request.id} ${pendingRequest.request.amountMinor}`}
            pendingRequest={pendingRequest}
            onApprove={approveRequest}
            onDecline={requestDecline.startDecline}
          />
        ))}
      </Section>
      <Section title="Finished chores" action={chores.length > 1 ? approveAllAction : undefined}>
        {chores.map(({ chore, child }) => (
          <FinishedChoreCard
            key={chore.id}
            chore={chore}
            child={child}
            onApprove={() => approveChoreIds([chore.id])}
            onDecline={choreDecline.startDecline}
          />
        ))}
      </Section>
      <DeclineSheet decline={requestDecline} />
      <DeclineSheet decline={choreDecline} />
    </Screen>
  );
}
