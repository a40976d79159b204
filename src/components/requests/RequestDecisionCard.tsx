import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { toLocalDate } from "../../domain/localDate";
import { useCompactLayout } from "../../hooks/useCompactLayout";
import type { DeclineTarget } from "../../hooks/useDecline";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useFormatter } from "../../hooks/useFormatter";
import type { PendingRequest } from "../../services/requests/requestQueries";
import { SPACING } from "../../theme/layout";
import { AppText } from "../common/AppText";
import { Avatar } from "../common/Avatar";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Row } from "../common/Flex";
import { AmountSheet } from "../forms/AmountSheet";
import { DecisionButtons } from "./DecisionButtons";
import { RequestRow } from "./RequestRow";

interface RequestDecisionCardProps {
  pendingRequest: PendingRequest;
  onApprove(requestId: string, paidAmountMinor: number): void;
  onDecline(target: DeclineTarget): void;
}

export function RequestDecisionCard({
  pendingRequest,
  onApprove,
  onDecline,
}: RequestDecisionCardProps): ReactElement {
  const { formatRelativeDate } = useFormatter();
  const { hasLargeText } = useCompactLayout();
  const { request, child } = pendingRequest;
  const [paidAmountMinor, setPaidAmountMinor] = useState(request.amountMinor);
  const amountSheet = useDisclosure();

  function closeAmountSheet(amountMinor: number | null): void {
    setPaidAmountMinor(amountMinor || request.amountMinor);
    amountSheet.closeSheet();
  }

  return (
    <Card isActionable>
      <Row gap="sm" style={styles.header}>
        <Avatar child={child} size={30} />
        <AppText
          variant="caption"
          color="muted"
          style={hasLargeText ? styles.fullWidthRequester : styles.requester}
        >
          {`${child.name} asked · ${formatRelativeDate(toLocalDate(request.createdAt))}`}
        </AppText>
        <Button
          label="Amount"
          accessibilityLabel={`Change amount for ${request.reason}`}
          icon="pencil"
          variant="text"
          size="small"
          onPress={amountSheet.openSheet}
          style={styles.amountButton}
        />
      </Row>
      <RequestRow pendingRequest={pendingRequest} amountMinor={paidAmountMinor} />
      <DecisionButtons
        title={request.reason}
        onApprove={() => onApprove(request.id, paidAmountMinor)}
        onDecline={() => onDecline({ id: request.id, title: request.reason, childName: child.name })}
      />
      {amountSheet.isOpen && (
        <AmountSheet
          title="Price actually paid"
          initialAmountMinor={paidAmountMinor}
          onClose={closeAmountSheet}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexWrap: "wrap", justifyContent: "flex-end", marginBottom: -SPACING.xs },
  requester: { flex: 1 },
  fullWidthRequester: { flexGrow: 1, flexBasis: "75%" },
  amountButton: { marginRight: -SPACING.lg },
});
