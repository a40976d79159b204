import pluralize from "pluralize";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import {
  getNextDueDate,
  getUnpaidDueDates,
  type AllowancePlan,
  type UnpaidDueDates,
} from "../../domain/allowanceRule";
import { useFormatter } from "../../hooks/useFormatter";
import type { Formatter } from "../../text/createFormatter";
import { getWeekdayName } from "../../text/scheduleLabels";
import { RADII, SPACING } from "../../theme/layout";
import { AppText } from "../common/AppText";
import { Banner } from "../common/Banner";
import { Card } from "../common/Card";

function describeBackPay(
  plan: AllowancePlan,
  { dueDates, skippedCount }: UnpaidDueDates,
  formatter: Formatter,
): string {
  const total = formatter.formatMoney(plan.amountMinor * dueDates.length);
  if (dueDates[0] === formatter.today) return `Pays ${total} now, because today is payday`;
  const dayName = plan.frequency === "monthly" ? "payday" : getWeekdayName(plan.weekday);
  const backPay = `Pays ${total} now for ${dueDates.length} past ${pluralize(dayName, dueDates.length)}`;
  return skippedCount === 0 ? backPay : `${backPay}, and skips the ${skippedCount} before that`;
}

/** What saving `plan` would pay now, and when it pays next. */
export function SchedulePreview({ plan }: { plan: AllowancePlan }): ReactElement {
  const formatter = useFormatter();
  if (!plan.active) return <Banner tone="neutral" icon="pause" text="This allowance is paused." />;
  const unpaid = getUnpaidDueDates(plan, formatter.today);
  const nextDueDate = getNextDueDate({ ...plan, lastPaidDate: unpaid.dueDates.at(-1) ?? plan.lastPaidDate });
  return (
    <Card tone="violet" style={styles.preview}>
      <AppText variant="label" color="violet" align="center">
        {`Next payday: ${formatter.formatDateWithWeekday(nextDueDate)}`}
      </AppText>
      {unpaid.dueDates.length > 0 && plan.amountMinor > 0 && (
        <AppText variant="label" align="center">
          {describeBackPay(plan, unpaid, formatter)}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { gap: 0, padding: SPACING.md, borderRadius: RADII.control },
});
