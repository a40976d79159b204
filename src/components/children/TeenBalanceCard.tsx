import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useFormatter } from "../../hooks/useFormatter";
import type { ChildOverview } from "../../services/children/childQueries";
import { describePayment } from "../../text/scheduleLabels";
import { RADII } from "../../theme/layout";
import { useTheme } from "../../theme/useTheme";
import { Piggy } from "../artwork/Piggy";
import { AmountText } from "../common/AmountText";
import { AppText } from "../common/AppText";
import { SplitRow } from "../common/Flex";
import { GradientCard } from "../common/GradientCard";

/** The balance card of the teen view, shaped like a bank card. */
export function TeenBalanceCard({ child, nextPayment }: ChildOverview): ReactElement {
  const formatter = useFormatter();
  const { colors } = useTheme();
  return (
    <GradientCard childColor={child.color} isDark style={styles.card}>
      <View style={styles.rings}>
        <View style={[styles.ring, styles.outerRing, { borderColor: colors.onGradient }]} />
        <View style={[styles.ring, styles.innerRing, { borderColor: colors.onGradient }]} />
      </View>
      <SplitRow>
        <AppText variant="heading" color="onGradient">
          Oinkpot
        </AppText>
        <Piggy size={32} />
      </SplitRow>
      <View>
        <AppText variant="caption" color="onGradient">
          Available balance
        </AppText>
        <AmountText variant="display" color="onGradient">
          {formatter.formatMoney(child.balanceMinor)}
        </AmountText>
      </View>
      <SplitRow>
        <AppText variant="label" color="onGradient" style={styles.holder}>
          {child.name}
        </AppText>
        {nextPayment && (
          <AppText variant="captionStrong" color="onGradient">
            {`Next: ${describePayment(nextPayment, formatter)}`}
          </AppText>
        )}
      </SplitRow>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 204, justifyContent: "space-between" },
  rings: { position: "absolute", inset: 0, borderRadius: RADII.card, overflow: "hidden" },
  ring: { position: "absolute", borderRadius: RADII.pill, borderWidth: 1, opacity: 0.16 },
  outerRing: { right: -110, top: -130, width: 300, height: 300 },
  innerRing: { right: -60, top: -80, width: 200, height: 200 },
  holder: { maxWidth: "100%", letterSpacing: 1.5, textTransform: "uppercase" },
});
