import type { ReactElement } from "react";
import { Button } from "../../components/common/Button";
import { ButtonPair } from "../../components/common/ButtonPair";
import { Card } from "../../components/common/Card";
import { Screen } from "../../components/common/Screen";
import { Section } from "../../components/common/Section";
import { DecidedRequestRow } from "../../components/requests/DecidedRequestRow";
import { RequestRow } from "../../components/requests/RequestRow";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useCommand } from "../../hooks/useCommand";
import { useGrowingLimit } from "../../hooks/useGrowingLimit";
import { useQuery } from "../../hooks/useQuery";
import { BackHeader } from "../../navigation/BackHeader";
import type { ScreenProps } from "../../navigation/routes";
import { getChildOverview } from "../../services/children/childQueries";
import { cancelSpendRequest } from "../../services/requests/requestCommands";
import { getChildRequests, type PendingRequest } from "../../services/requests/requestQueries";
import { CHILD_LABELS } from "../../text/ageViewLabels";

export function RequestsScreen({ route }: ScreenProps<"Requests">): ReactElement {
  const { childId } = route.params;
  const { navigate } = useAppNavigation();
  const { ageView } = useQuery(getChildOverview, childId);
  const [decidedLimit, showOlderRequests] = useGrowingLimit();
  const { pending, decided, hasMoreDecided } = useQuery(getChildRequests, childId, decidedLimit);
  const cancellation = useCommand(cancelSpendRequest);

  function renderPendingRequest(pendingRequest: PendingRequest): ReactElement {
    const { id, reason } = pendingRequest.request;
    return (
      <Card key={id} isActionable>
        <RequestRow pendingRequest={pendingRequest} />
        <ButtonPair
          primary={{
            label: "Ask a parent now",
            accessibilityLabel: `Ask a parent now about ${reason}`,
            onPress: () => navigate("PinApproval", { pendingRequest }),
          }}
          secondary={{
            label: "Cancel",
            accessibilityLabel: `Cancel ${reason}`,
            onPress: () => cancellation.run(id),
          }}
        />
      </Card>
    );
  }

  return (
    <Screen header={<BackHeader title="My requests" />}>
      <Section title={CHILD_LABELS[ageView].waitingLabel}>{pending.map(renderPendingRequest)}</Section>
      <Section title="Earlier" isList>
        {decided.map((request) => (
          <DecidedRequestRow key={request.id} request={request} />
        ))}
      </Section>
      {hasMoreDecided && <Button label="Show older requests" variant="text" onPress={showOlderRequests} />}
    </Screen>
  );
}
