import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { EmptyArtwork } from "../../components/artwork/EmptyArtwork";
import { Intro } from "../../components/common/Intro";
import { Screen } from "../../components/common/Screen";
import { FieldError } from "../../components/forms/FieldError";
import { DeclineSheet } from "../../components/requests/DeclineSheet";
import { RequestDecisionCard } from "../../components/requests/RequestDecisionCard";
import { useCompactLayout } from "../../hooks/useCompactLayout";
import { useDecline } from "../../hooks/useDecline";
import { useMoneyCommand } from "../../hooks/useMoneyCommand";
import { BackHeader } from "../../navigation/BackHeader";
import type { ScreenProps } from "../../navigation/routes";
import { approveRequestWithPin, declineRequestWithPin } from "../../services/requests/requestDecisions";
import type { PendingRequest } from "../../services/requests/requestQueries";
import { VerifyPinStep } from "../common/VerifyPinStep";

/** A parent decides one request inside the child's session. */
export function PinApprovalScreen({ route }: ScreenProps<"PinApproval">): ReactElement {
  const [pin, setPin] = useState<string | null>(null);
  if (pin === null) return <VerifyPinStep message="Pass the phone to a parent." onVerified={setPin} />;
  return <DecisionStep pin={pin} pendingRequest={route.params.pendingRequest} />;
}

interface DecisionStepProps {
  pin: string;
  pendingRequest: PendingRequest;
}

function DecisionStep({ pin, pendingRequest }: DecisionStepProps): ReactElement {
  const { goBack } = useNavigation();
  const { isShort } = useCompactLayout();
  const approval = useMoneyCommand(approveRequestWithPin, { showsFieldErrors: true, onSuccess: goBack });
  const decline = useDecline(
    (context, requestId, reason) => declineRequestWithPin(context, pin, requestId, reason),
    goBack,
  );
  return (
    <Screen header={<BackHeader />}>
      <Intro
        artwork={!isShort && <EmptyArtwork subject="requests" size={200} />}
        title="What do you say?"
        message="Your PIN covers only this request."
      />
      <RequestDecisionCard
        pendingRequest={pendingRequest}
        onApprove={(requestId, paidAmountMinor) => approval.run(pin, requestId, paidAmountMinor)}
        onDecline={decline.startDecline}
      />
      <FieldError message={approval.error?.message} isCentered />
      <DeclineSheet decline={decline} />
    </Screen>
  );
}
