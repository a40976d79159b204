import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { isAffordable } from "../../domain/wishItem";
import { useCompactLayout } from "../../hooks/useCompactLayout";
import { useFormatter } from "../../hooks/useFormatter";
import type { TransactionKind } from "../../navigation/routes";
import type { ChildOverview } from "../../services/children/childQueries";
import { roundToPercent } from "../../text/roundToPercent";
import { describePayment } from "../../text/scheduleLabels";
import { SPACING } from "../../theme/layout";
import { AmountText } from "../common/AmountText";
import { AppText } from "../common/AppText";
import { Avatar } from "../common/Avatar";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Column, Row } from "../common/Flex";
import { IconButton } from "../common/IconButton";
import { ListRow } from "../common/ListRow";
import { WishProgressBar, type WishProgressProps } from "../wishlist/WishProgress";

interface ChildCardProps {
  overview: ChildOverview;
  onOpen(): void;
  onAddAllowance(): void;
  onRecord(kind: TransactionKind): void;
}

export function ChildCard({ overview, onOpen, onAddAllowance, onRecord }: ChildCardProps): ReactElement {
  const formatter = useFormatter();
  const { child, nextPayment, nearestGoal } = overview;

  function renderNextStep(): ReactElement {
    if (nearestGoal) return <GoalLine wishItem={nearestGoal} child={child} />;
    if (nextPayment) {
      return (
        <AppText variant="caption" color="muted">
          No savings goal yet
        </AppText>
      );
    }
    const label = `Set an allowance for ${child.name}`;
    return (
      <Button
        label="Set an allowance"
        accessibilityLabel={label}
        variant="tonal"
        size="small"
        onPress={onAddAllowance}
        style={styles.allowanceButton}
      />
    );
  }

  return (
    <Card isActionable>
      <ListRow
        title={child.name}
        titleVariant="heading"
        subtitle={nextPayment ? describePayment(nextPayment, formatter) : "No allowance"}
        leading={<Avatar child={child} size={50} />}
        trailing={
          <AmountText variant="title" align="right">
            {formatter.formatMoney(child.balanceMinor)}
          </AmountText>
        }
        onPress={onOpen}
      />
      <Row gap="sm">
        <View style={styles.nextStep}>{renderNextStep()}</View>
        <IconButton
          icon="remove"
          variant="tonal"
          accessibilityLabel={`Take money from ${child.name}`}
          onPress={() => onRecord("deduction")}
        />
        <IconButton
          icon="add"
          variant="tonal"
          tone="violet"
          accessibilityLabel={`Add money for ${child.name}`}
          onPress={() => onRecord("deposit")}
        />
      </Row>
    </Card>
  );
}

function GoalLine({ wishItem, child }: WishProgressProps): ReactElement {
  const { formatPercent } = useFormatter();
  const { hasLargeText } = useCompactLayout();
  const isGoalAffordable = isAffordable(wishItem, child.balanceMinor);
  return (
    <Column gap="xs">
      <Row gap="sm" style={hasLargeText && styles.stackedGoal}>
        <AppText variant="caption" color="muted" numberOfLines={1} style={!hasLargeText && styles.goalTitle}>
          {wishItem.title}
        </AppText>
        <AppText variant="captionStrong" color={isGoalAffordable ? "mint" : "violet"}>
          {isGoalAffordable
            ? "Ready to buy!"
            : formatPercent(roundToPercent(child.balanceMinor / wishItem.priceMinor))}
        </AppText>
      </Row>
      <WishProgressBar wishItem={wishItem} child={child} />
    </Column>
  );
}

const styles = StyleSheet.create({
  nextStep: { flex: 1, marginRight: SPACING.xs },
  allowanceButton: { paddingHorizontal: SPACING.sm },
  goalTitle: { flex: 1 },
  stackedGoal: { flexDirection: "column", alignItems: "stretch", gap: 0 },
});
