import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { getProgressRatio, type BadgeUnlock } from "../../domain/badge";
import { toLocalDate } from "../../domain/localDate";
import { useFormatter } from "../../hooks/useFormatter";
import type { LockedBadge } from "../../services/badges/badgeProgress";
import { BADGE_NAMES, describeBadgeProgress } from "../../text/badgeLabels";
import { SPACING } from "../../theme/layout";
import { BadgeMedal } from "../artwork/BadgeMedal";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { ProgressBar } from "../common/ProgressBar";

export type BadgeView = BadgeUnlock | LockedBadge;

export function BadgeTile({ badge, onPress }: { badge: BadgeView; onPress(): void }): ReactElement {
  const formatter = useFormatter();
  const name = BADGE_NAMES[badge.badgeKey];
  const isLocked = "progress" in badge;
  const status = isLocked
    ? describeBadgeProgress(badge.progress, formatter)
    : formatter.formatDateWithYear(toLocalDate(badge.unlockedAt));
  return (
    <Card
      accessibilityLabel={`${name}, ${status}, ${isLocked ? "locked" : "unlocked"}`}
      onPress={onPress}
      style={styles.tile}
    >
      <BadgeMedal badgeKey={badge.badgeKey} isUnlocked={!isLocked} size={80} />
      <View style={styles.text}>
        <AppText variant="label" align="center">
          {name}
        </AppText>
        <AppText variant="caption" color="muted" align="center">
          {status}
        </AppText>
      </View>
      {isLocked && (
        <View style={styles.progress}>
          <ProgressBar ratio={getProgressRatio(badge.progress)} accessibilityLabel={`Progress to ${name}`} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: "center",
    gap: 6,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  text: { flexGrow: 1, alignSelf: "stretch" },
  progress: { alignSelf: "stretch", paddingHorizontal: SPACING.md },
});
