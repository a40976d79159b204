import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { ScheduledPayment } from "../../domain/allowanceRule";
import { countDaysBetween } from "../../domain/localDate";
import { useCompactLayout } from "../../hooks/useCompactLayout";
import { useFormatter } from "../../hooks/useFormatter";
import type { ChildOverview } from "../../services/children/childQueries";
import { SPACING } from "../../theme/layout";
import { AmountText } from "../common/AmountText";
import { AppText } from "../common/AppText";
import { Column, Row } from "../common/Flex";
import { GradientCard } from "../common/GradientCard";
import { StatusPill } from "../common/StatusPill";
import { InteractivePiggy } from "./InteractivePiggy";

/** The balance card of the standard view. */
export function StandardBalanceCard({ child, nextPayment }: ChildOverview): ReactElement {
  const { formatMoney, today } = useFormatter();
  const { isNarrow } = useCompactLayout();

  function describeCountdown({ amountMinor, dueDate }: ScheduledPayment): string {
    const daysUntilDueDate = countDaysBetween(today, dueDate);
    return `${formatMoney(amountMinor)} ${daysUntilDueDate === 1 ? "tomorrow" : `in ${daysUntilDueDate} days`}`;
  }

  return (
    <GradientCard childColor={child.color} style={styles.card}>
      <Row gap="none">
        <Column gap="xs" isFilling>
          <AppText variant="label" color="onGradient">
            In your pot
          </AppText>
          <AmountText variant="display" color="onGradient">
            {formatMoney(child.balanceMinor)}
          </AmountText>
          {nextPayment && (
            <StatusPill tone="onGradient" icon="calendar" label={describeCountdown(nextPayment)} />
          )}
        </Column>
        <InteractivePiggy size={isNarrow ? 100 : 152} />
      </Row>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingRight: SPACING.sm },
});
