import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useCompactLayout } from "../../hooks/useCompactLayout";
import { useFormatter } from "../../hooks/useFormatter";
import { SPACING } from "../../theme/layout";
import { Piggy } from "../artwork/Piggy";
import { AmountText } from "../common/AmountText";
import { AppText } from "../common/AppText";
import { Column, Row } from "../common/Flex";
import { GradientCard } from "../common/GradientCard";
import { StatusPill } from "../common/StatusPill";

interface FamilyTotalCardProps {
  totalMinor: number;
  inboxCount: number;
  onOpenInbox(): void;
}

export function FamilyTotalCard({ totalMinor, inboxCount, onOpenInbox }: FamilyTotalCardProps): ReactElement {
  const { formatMoney } = useFormatter();
  const { isNarrow } = useCompactLayout();
  return (
    <GradientCard onPress={onOpenInbox} style={styles.card}>
      <Row gap="xs">
        <Column gap="none" isFilling>
          <AppText variant="label" color="onGradient">
            Saved together
          </AppText>
          <AmountText variant="display" color="onGradient">
            {formatMoney(totalMinor)}
          </AmountText>
          <StatusPill
            tone="onGradient"
            icon={inboxCount > 0 ? "file-tray-full" : "checkmark-circle"}
            label={inboxCount > 0 ? `${inboxCount} waiting for you` : "Nothing waiting"}
          />
        </Column>
        <Piggy size={isNarrow ? 88 : 120} hasCoin />
      </Row>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md, paddingRight: SPACING.md },
});
