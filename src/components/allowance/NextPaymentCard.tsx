import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { findNextPayment } from "../../domain/allowanceRule";
import { useCompactLayout } from "../../hooks/useCompactLayout";
import { useFormatter } from "../../hooks/useFormatter";
import type { ChildPaymentRules } from "../../services/payments/allowanceRules";
import { describePayment } from "../../text/scheduleLabels";
import { SPACING } from "../../theme/layout";
import { EmptyArtwork } from "../artwork/EmptyArtwork";
import { AppText } from "../common/AppText";
import { Column, Row } from "../common/Flex";
import { GradientCard } from "../common/GradientCard";

export function NextPaymentCard({ paymentRules }: { paymentRules: ChildPaymentRules[] }): ReactElement {
  const formatter = useFormatter();
  const { isNarrow } = useCompactLayout();
  const payment = findNextPayment(paymentRules.flatMap((rules) => rules.allowanceRules));
  const names = paymentRules
    .filter(({ child }) => payment?.childIds.includes(child.id))
    .map(({ child }) => child.name);
  const recipients = names.length > 2 ? `${names.length} children` : names.join(" and ");
  return (
    <GradientCard style={styles.card}>
      <Row gap="xs">
        <Column gap="none" isFilling>
          <AppText variant="label" color="onGradient">
            {payment ? "Next payday" : "No payday yet"}
          </AppText>
          <AppText variant={isNarrow ? "heading" : "title"} color="onGradient">
            {payment ? describePayment(payment, formatter) : "Set it once"}
          </AppText>
          <AppText variant="caption" color="onGradient">
            {payment ? `For ${recipients}` : "Oinkpot adds it on every payday."}
          </AppText>
        </Column>
        <EmptyArtwork subject="allowance" size={isNarrow ? 80 : 104} />
      </Row>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md, paddingRight: SPACING.md },
});
