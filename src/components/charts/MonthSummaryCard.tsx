import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { MonthlySummary } from "../../domain/monthlySummary";
import { useCompactLayout } from "../../hooks/useCompactLayout";
import { useFormatter } from "../../hooks/useFormatter";
import { roundToPercent } from "../../text/roundToPercent";
import { CATEGORY_LABELS } from "../../text/transactionLabels";
import { CHART_COLORS, type Tone } from "../../theme/colors";
import { RADII, SPACING } from "../../theme/layout";
import { useTheme } from "../../theme/useTheme";
import { AmountText } from "../common/AmountText";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { Column, Row, SplitRow } from "../common/Flex";
import { CATEGORY_STYLES } from "../ledger/categoryStyles";

interface SummaryBar {
  label: string;
  amountMinor: number;
  tone: Tone;
}

function listBars({ incomeByCategory, spentMinor }: MonthlySummary): SummaryBar[] {
  const incomeBars = incomeByCategory.map(({ category, amountMinor }) => ({
    label: CATEGORY_LABELS[category],
    amountMinor,
    tone: CATEGORY_STYLES[category].tone,
  }));
  return spentMinor === 0
    ? incomeBars
    : [...incomeBars, { label: "Spent", amountMinor: -spentMinor, tone: "blue" }];
}

export function MonthSummaryCard({ summary }: { summary: MonthlySummary }): ReactElement {
  const { formatMoney, formatSignedMoney, formatPercent } = useFormatter();
  const { colors, tones } = useTheme();
  const { hasLargeText } = useCompactLayout();
  const { incomeMinor, spentMinor, savedRatio } = summary;
  const bars = listBars(summary);
  const maxMinor = Math.max(...bars.map((bar) => Math.abs(bar.amountMinor)));
  const totals = [
    { label: "Money in", text: formatMoney(incomeMinor), tone: "mint" },
    { label: "Spent", text: formatMoney(spentMinor), tone: "blue" },
    {
      label: "Saved",
      text: savedRatio === null ? "–" : formatPercent(roundToPercent(savedRatio)),
      tone: "violet",
    },
  ] as const;

  return (
    <Card>
      <Row gap="sm" style={hasLargeText && styles.wrapping}>
        {totals.map(({ label, text, tone }) => (
          <View
            key={label}
            accessible
            style={[
              styles.total,
              hasLargeText && styles.fullWidth,
              { backgroundColor: tones[tone].background },
            ]}
          >
            <AppText variant="captionStrong" color={tone} align="center">
              {label}
            </AppText>
            <AmountText variant="heading" align="center">
              {text}
            </AmountText>
          </View>
        ))}
      </Row>
      {bars.map(({ label, amountMinor, tone }) => (
        <Column key={label} accessible gap="xs">
          <SplitRow>
            <AppText variant="caption" color="muted">
              {label}
            </AppText>
            <AppText variant="captionStrong">{formatSignedMoney(amountMinor)}</AppText>
          </SplitRow>
          <View style={[styles.bar, { backgroundColor: colors.inset }]}>
            <View
              style={[
                styles.bar,
                {
                  width: `${(Math.abs(amountMinor) / maxMinor) * 100}%`,
                  backgroundColor: CHART_COLORS[tone],
                },
              ]}
            />
          </View>
        </Column>
      ))}
      {bars.length === 0 && (
        <AppText variant="caption" color="muted" align="center">
          No money came in or went out.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  total: {
    flex: 1,
    alignSelf: "stretch",
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADII.control,
  },
  wrapping: { flexWrap: "wrap" },
  fullWidth: { minWidth: "100%" },
  bar: { minWidth: 8, height: 8, borderRadius: RADII.pill },
});
