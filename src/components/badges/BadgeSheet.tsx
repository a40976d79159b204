import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { getProgressRatio } from "../../domain/badge";
import { toLocalDate } from "../../domain/localDate";
import { useFormatter } from "../../hooks/useFormatter";
import { BADGE_NAMES, describeBadge, describeBadgeProgress } from "../../text/badgeLabels";
import { BadgeMedal } from "../artwork/BadgeMedal";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { Column } from "../common/Flex";
import { ProgressBar } from "../common/ProgressBar";
import { Sheet } from "../common/Sheet";
import { StatusPill } from "../common/StatusPill";
import type { BadgeView } from "./BadgeTile";

export function BadgeSheet({ badge, onClose }: { badge: BadgeView; onClose(): void }): ReactElement {
  const formatter = useFormatter();
  const isLocked = "progress" in badge;
  return (
    <Sheet title={BADGE_NAMES[badge.badgeKey]} onClose={onClose}>
      <View style={styles.medal}>
        <BadgeMedal badgeKey={badge.badgeKey} isUnlocked={!isLocked} size={148} />
      </View>
      <Card>
        <Column gap="xs">
          <AppText variant="label" color="muted">
            How to earn it
          </AppText>
          <AppText variant="heading">{describeBadge(badge.badgeKey, formatter).goal}</AppText>
        </Column>
        {isLocked ? (
          <>
            <ProgressBar ratio={getProgressRatio(badge.progress)} accessibilityLabel="Progress" />
            <AppText variant="label" color="violet">
              {describeBadgeProgress(badge.progress, formatter)}
            </AppText>
          </>
        ) : (
          <StatusPill
            tone="mint"
            icon="checkmark-circle"
            label={`Unlocked ${formatter.formatDateWithYear(toLocalDate(badge.unlockedAt))}`}
          />
        )}
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  medal: { alignItems: "center" },
});
