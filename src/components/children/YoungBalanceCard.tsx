import pluralize from "pluralize";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { countDaysBetween } from "../../domain/localDate";
import { getCoinMinor } from "../../domain/money";
import { useCompactLayout } from "../../hooks/useCompactLayout";
import { useFormatter } from "../../hooks/useFormatter";
import type { ChildOverview } from "../../services/children/childQueries";
import { SPACING } from "../../theme/layout";
import { CoinPile } from "../artwork/CoinPile";
import { AmountText } from "../common/AmountText";
import { AppText } from "../common/AppText";
import { Row, SplitRow } from "../common/Flex";
import { GradientCard } from "../common/GradientCard";
import { Icon } from "../common/Icon";
import { InteractivePiggy } from "./InteractivePiggy";

/** The balance card of the young view. */
export function YoungBalanceCard({ child, nextPayment }: ChildOverview): ReactElement {
  const { currency, formatMoney, today } = useFormatter();
  const size = useCompactLayout().isNarrow ? 116 : 148;
  const coinCount = Math.ceil(child.balanceMinor / getCoinMinor(currency.fractionDigits));
  const daysUntilDueDate = nextPayment && countDaysBetween(today, nextPayment.dueDate);
  return (
    <GradientCard childColor={child.color} style={styles.card}>
      <Row gap="none" style={styles.scene}>
        <InteractivePiggy size={size} />
        {child.balanceMinor > 0 && <CoinPile coinCount={coinCount} size={size} />}
      </Row>
      <SplitRow style={daysUntilDueDate === null && styles.scene}>
        <AmountText variant="display" color="onGradient">
          {formatMoney(child.balanceMinor)}
        </AmountText>
        {daysUntilDueDate !== null && (
          <Row accessible gap="sm">
            <Icon name="moon" size={30} color="onGradient" />
            <View>
              <AppText variant="heading" color="onGradient">
                {pluralize("sleep", daysUntilDueDate, true)}
              </AppText>
              <AppText variant="captionStrong" color="onGradient">
                to payday
              </AppText>
            </View>
          </Row>
        )}
      </SplitRow>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
  scene: { alignItems: "flex-end", justifyContent: "center" },
});
