import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { LocalMonth } from "../../domain/localDate";
import type { MonthlySummary } from "../../domain/monthlySummary";
import { useFormatter } from "../../hooks/useFormatter";
import { CHART_COLORS, type Tone } from "../../theme/colors";
import { RADII, SPACING } from "../../theme/layout";
import { useTheme } from "../../theme/useTheme";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { Row } from "../common/Flex";
import { StatusPill } from "../common/StatusPill";
import { Touchable } from "../common/Touchable";

const MAX_BAR_HEIGHT = 120;

interface MonthColumnsProps {
  /** Oldest first. */
  summaries: MonthlySummary[];
  selectedMonth: LocalMonth;
  onSelect(month: LocalMonth): void;
}

export function MonthColumns({ summaries, selectedMonth, onSelect }: MonthColumnsProps): ReactElement {
  const { formatMoney, formatMonth, formatShortMonth } = useFormatter();
  const { tones } = useTheme();
  const maxMinor = Math.max(1, ...summaries.flatMap((summary) => [summary.incomeMinor, summary.spentMinor]));

  function renderBar(amountMinor: number, tone: Tone): ReactElement {
    const height = (Math.max(amountMinor, 0) / maxMinor) * MAX_BAR_HEIGHT;
    return <View style={[styles.bar, { height, backgroundColor: CHART_COLORS[tone] }]} />;
  }

  return (
    <Card style={styles.card}>
      <Row gap="none" role="radiogroup" aria-label="Month" style={styles.centered}>
        {summaries.map(({ month, incomeMinor, spentMinor }) => (
          <Touchable
            key={month}
            role="radio"
            aria-checked={month === selectedMonth}
            aria-label={`${formatMonth(month)}: ${formatMoney(incomeMinor)} in, ${formatMoney(spentMinor)} spent`}
            onPress={() => onSelect(month)}
            style={[styles.column, month === selectedMonth && { backgroundColor: tones.violet.background }]}
          >
            <View style={styles.bars}>
              {renderBar(incomeMinor, "mint")}
              {renderBar(spentMinor, "blue")}
            </View>
            <AppText variant="micro" color={month === selectedMonth ? "violet" : "muted"}>
              {formatShortMonth(month)}
            </AppText>
          </Touchable>
        ))}
      </Row>
      <Row gap="sm" style={styles.centered}>
        <StatusPill label="Money in" tone="mint" icon="arrow-down" />
        <StatusPill label="Spent" tone="blue" icon="arrow-up" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.sm },
  centered: { justifyContent: "center" },
  column: {
    flex: 1,
    alignItems: "center",
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.tile,
  },
  bars: { flexDirection: "row", alignItems: "flex-end", gap: 3, height: MAX_BAR_HEIGHT },
  bar: { width: 14, minHeight: 3, borderRadius: 5 },
});
