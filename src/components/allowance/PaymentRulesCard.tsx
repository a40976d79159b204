import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { getNextDueDate, type AllowanceRule } from "../../domain/allowanceRule";
import { BASIS_POINTS_PER_UNIT, type InterestRule } from "../../domain/interest";
import { useFormatter } from "../../hooks/useFormatter";
import type { ChildPaymentRules } from "../../services/payments/allowanceRules";
import type { Formatter } from "../../text/createFormatter";
import { describeSchedule } from "../../text/scheduleLabels";
import { SPACING } from "../../theme/layout";
import { useTheme } from "../../theme/useTheme";
import { Avatar } from "../common/Avatar";
import { Card } from "../common/Card";
import { IconButton } from "../common/IconButton";
import { IconTile } from "../common/IconTile";
import { LinkRow } from "../common/LinkRow";
import { ListRow } from "../common/ListRow";
import { Toggle } from "../forms/Toggle";
import { CATEGORY_STYLES } from "../ledger/categoryStyles";

interface PaymentRulesCardProps extends ChildPaymentRules {
  /** Without `rule`, opens the form for a new one. */
  onOpenAllowance(rule?: AllowanceRule): void;
  onOpenInterest(): void;
  onSetActive(ruleId: string, active: boolean): void;
}

function describeInterest(rule: InterestRule | null, { formatPercent, formatMoney }: Formatter): string {
  if (rule === null) return "Off · reward them for saving";
  const rate = `${formatPercent(rule.rateBasisPoints / BASIS_POINTS_PER_UNIT)} a month`;
  return rule.capMinor === null ? rate : `${rate}, up to ${formatMoney(rule.capMinor)}`;
}

export function PaymentRulesCard({
  child,
  allowanceRules,
  interestRule,
  onOpenAllowance,
  onOpenInterest,
  onSetActive,
}: PaymentRulesCardProps): ReactElement {
  const formatter = useFormatter();
  const { colors } = useTheme();
  const addLabel = `Add an allowance for ${child.name}`;

  function renderRule(rule: AllowanceRule): ReactElement {
    const title = `${formatter.formatMoney(rule.amountMinor)} ${describeSchedule(rule)}`;
    return (
      <ListRow
        key={rule.id}
        title={title}
        subtitle={
          rule.active ? `Next payday: ${formatter.formatRelativeDate(getNextDueDate(rule))}` : "Paused"
        }
        leading={
          <IconTile
            icon={rule.active ? "calendar" : "pause"}
            tone={rule.active ? "violet" : "neutral"}
            size={40}
          />
        }
        actions={
          <Toggle
            accessibilityLabel={`Pay ${child.name} ${title}`}
            value={rule.active}
            onChange={(active) => onSetActive(rule.id, active)}
          />
        }
        onPress={() => onOpenAllowance(rule)}
      />
    );
  }

  return (
    <Card isList>
      <ListRow
        title={child.name}
        titleVariant="heading"
        leading={<Avatar child={child} />}
        actions={
          <IconButton
            icon="add"
            variant="tonal"
            tone="violet"
            accessibilityLabel={addLabel}
            onPress={onOpenAllowance}
          />
        }
      />
      <View style={[styles.divider, { backgroundColor: colors.inset }]} />
      {allowanceRules.map(renderRule)}
      {allowanceRules.length === 0 && (
        <LinkRow
          {...CATEGORY_STYLES.allowance}
          title="Set an allowance"
          subtitle="Weekly, fortnightly or monthly"
          onPress={onOpenAllowance}
        />
      )}
      <LinkRow
        {...CATEGORY_STYLES.interest}
        title="Interest"
        subtitle={describeInterest(interestRule, formatter)}
        onPress={onOpenInterest}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  divider: { height: 1, marginVertical: SPACING.xs },
});
