import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { Child } from "../../domain/child";
import { useCompactLayout } from "../../hooks/useCompactLayout";
import { useFormatter } from "../../hooks/useFormatter";
import { describeBalanceAfterSpending } from "../../text/paymentLabels";
import { SPACING } from "../../theme/layout";
import { Piggy } from "../artwork/Piggy";
import { AmountText } from "../common/AmountText";
import { AppText } from "../common/AppText";
import { Column, Row } from "../common/Flex";
import { GradientCard } from "../common/GradientCard";

interface SpendPreviewCardProps {
  child: Child;
  amountMinor: number | null;
}

export function SpendPreviewCard({ child, amountMinor }: SpendPreviewCardProps): ReactElement {
  const formatter = useFormatter();
  const { isNarrow } = useCompactLayout();
  const hasShortfall = amountMinor !== null && amountMinor > child.balanceMinor;
  return (
    <GradientCard childColor={child.color} style={styles.card}>
      <Row gap="sm">
        <Column gap="none" isFilling>
          <AppText variant="label" color="onGradient">
            You have
          </AppText>
          <AmountText variant="largeTitle" color="onGradient">
            {formatter.formatMoney(child.balanceMinor)}
          </AmountText>
          <AppText variant="captionStrong" color="onGradient">
            {amountMinor
              ? describeBalanceAfterSpending(child.balanceMinor, amountMinor, formatter)
              : "It stays until a parent says yes"}
          </AppText>
        </Column>
        <Piggy size={isNarrow ? 56 : 84} mood={hasShortfall ? "worried" : "happy"} />
      </Row>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
});
