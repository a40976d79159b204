import { useState, type ReactElement } from "react";
import { BadgeSheet } from "../../components/badges/BadgeSheet";
import { BadgeTile, type BadgeView } from "../../components/badges/BadgeTile";
import { NextBadgeCard } from "../../components/badges/NextBadgeCard";
import { Entrance } from "../../components/common/Entrance";
import { Grid } from "../../components/common/Grid";
import { Screen } from "../../components/common/Screen";
import { SectionHeader } from "../../components/common/SectionHeader";
import { TabHeader } from "../../components/common/TabHeader";
import { BADGE_KEYS } from "../../domain/badge";
import { useCompactLayout } from "../../hooks/useCompactLayout";
import { useIsParent } from "../../hooks/useIsParent";
import { useQuery } from "../../hooks/useQuery";
import type { ScreenProps } from "../../navigation/routes";
import { getBadges } from "../../services/badges/badges";
import { getChildOverview } from "../../services/children/childQueries";
import { ChildScopedHeader } from "../common/ChildScopedHeader";

export function BadgesScreen({ route }: ScreenProps<"Badges">): ReactElement {
  const { childId } = route.params;
  const isParent = useIsParent();
  const { isNarrow } = useCompactLayout();
  const overview = useQuery(getChildOverview, childId);
  const { unlocked, locked } = useQuery(getBadges, childId);
  const [selectedBadge, setSelectedBadge] = useState<BadgeView | null>(null);
  return (
    <Screen
      header={
        isParent ? <ChildScopedHeader childId={childId} title="Badges" /> : <TabHeader title="Badges" />
      }
    >
      <Entrance>
        <NextBadgeCard badge={locked[0]} overview={overview} />
      </Entrance>
      <SectionHeader title={`${unlocked.length} of ${BADGE_KEYS.length} unlocked`} />
      <Entrance index={1}>
        <Grid columnCount={isNarrow ? 2 : 3}>
          {[...unlocked, ...locked].map((badge) => (
            <BadgeTile key={badge.badgeKey} badge={badge} onPress={() => setSelectedBadge(badge)} />
          ))}
        </Grid>
      </Entrance>
      {selectedBadge && <BadgeSheet badge={selectedBadge} onClose={() => setSelectedBadge(null)} />}
    </Screen>
  );
}
