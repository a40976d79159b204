import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { getProgressRatio } from "../../domain/badge";
import { useCompactLayout } from "../../hooks/useCompactLayout";
import { useFormatter } from "../../hooks/useFormatter";
import type { LockedBadge } from "../../services/badges/badgeProgress";
import type { ChildOverview } from "../../services/children/childQueries";
import { BADGE_NAMES, describeNextStep } from "../../text/badgeLabels";
import { SPACING } from "../../theme/layout";
import { BadgeMedal } from "../artwork/BadgeMedal";
import { Piggy } from "../artwork/Piggy";
import { AppText } from "../common/AppText";
import { Column, Row } from "../common/Flex";
import { GradientCard } from "../common/GradientCard";
import { ProgressBar } from "../common/ProgressBar";

interface NextBadgeCardProps {
  badge?: LockedBadge;
  overview: ChildOverview;
}

/** `badge` is absent once every badge is unlocked. */
export function NextBadgeCard({ badge, overview }: NextBadgeCardProps): ReactElement {
  const formatter = useFormatter();
  const { isNarrow } = useCompactLayout();
  const size = isNarrow ? 72 : 104;
  return (
    <GradientCard childColor={overview.child.color} isDark={overview.ageView === "teen"} style={styles.card}>
      <Row>
        <Column gap="xs" isFilling>
          <AppText variant="label" color="onGradient">
            {badge ? "Next up" : "Well done!"}
          </AppText>
          <AppText variant="title" color="onGradient">
            {badge ? BADGE_NAMES[badge.badgeKey] : "Every badge unlocked"}
          </AppText>
          {badge && (
            <Column gap="sm">
              <AppText variant="caption" color="onGradient">
                {describeNextStep(badge, formatter)}
              </AppText>
              <ProgressBar
                ratio={getProgressRatio(badge.progress)}
                accessibilityLabel="Progress to the next badge"
                isOnGradient
              />
            </Column>
          )}
        </Column>
        {badge ? (
          <BadgeMedal badgeKey={badge.badgeKey} isUnlocked size={size} />
        ) : (
          <Piggy size={size} mood="joyful" hasCoin />
        )}
      </Row>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.lg },
});
