import type { ReactElement } from "react";
import { ShortcutTile } from "../../components/children/ShortcutTile";
import { ChoreTiles } from "../../components/chores/ChoreTiles";
import { Card } from "../../components/common/Card";
import { Grid } from "../../components/common/Grid";
import { LinkRow } from "../../components/common/LinkRow";
import { GoalCard } from "../../components/wishlist/GoalCard";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useFormatter } from "../../hooks/useFormatter";
import { useOwnChores } from "../../hooks/useOwnChores";
import { useQuery } from "../../hooks/useQuery";
import type { ChildOverview } from "../../services/children/childQueries";
import { getChoreGroups } from "../../services/chores/choreQueries";
import { getChildRequests, type ChildRequests } from "../../services/requests/requestQueries";
import { getActiveWishes } from "../../services/wishes/wishQueries";

export function GoalSection({ child, ageView }: ChildOverview): ReactElement {
  const { navigate } = useAppNavigation();
  const wishes = useQuery(getActiveWishes, child.id);
  return (
    <GoalCard
      wishes={wishes}
      child={child}
      ageView={ageView}
      onPress={() => navigate("Tabs", { screen: "Wishlist", params: { childId: child.id } })}
    />
  );
}

export function ChoreTilesSection({ child }: ChildOverview): ReactElement {
  const { groups, finishOwnChore, revertOwnChore } = useOwnChores(child.id);
  return <ChoreTiles groups={groups} onFinish={finishOwnChore} onRevert={revertOwnChore} />;
}

export function ShortcutsSection({ child, ageView }: ChildOverview): ReactElement {
  const { navigate } = useAppNavigation();
  const { formatMoney } = useFormatter();
  const params = { childId: child.id };
  const { available } = useQuery(getChoreGroups, child.id, 0);
  const requestsSummary = describeRequests(useQuery(getChildRequests, child.id, 1));
  const rewardsMinor = available.reduce((totalMinor, chore) => totalMinor + chore.rewardMinor, 0);
  const choresSummary = rewardsMinor > 0 ? `Earn ${formatMoney(rewardsMinor)} today` : "Nothing to do today";
  const hasSubtitles = ageView !== "young";
  return (
    <>
      <Grid columnCount={2}>
        <ShortcutTile
          icon={ageView === "teen" ? "card" : "hand-right"}
          tone={ageView === "teen" ? "blue" : "gold"}
          title="Ask to Spend"
          subtitle={hasSubtitles ? "Send a request" : undefined}
          onPress={() => navigate("SpendRequestForm", params)}
        />
        <ShortcutTile
          icon="checkmark-circle"
          tone="mint"
          title="My Chores"
          subtitle={hasSubtitles ? choresSummary : undefined}
          onPress={() => navigate("Tabs", { screen: "MyChores", params })}
        />
      </Grid>
      {requestsSummary !== null && (
        <Card isList>
          <LinkRow
            icon="chatbubbles"
            tone="gold"
            title="My requests"
            subtitle={requestsSummary}
            onPress={() => navigate("Requests", params)}
          />
        </Card>
      )}
    </>
  );
}

/** Null when the child has never made a request. */
function describeRequests({ pending, decided: [latest] }: ChildRequests): string | null {
  if (pending.length > 0) return `${pending.length} waiting for an answer`;
  return latest ? `The last one was ${latest.status}` : null;
}
