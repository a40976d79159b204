import type { ReactElement } from "react";
import { BalanceHistoryCard } from "../../components/children/BalanceHistoryCard";
import { ActionTile } from "../../components/common/ActionTile";
import { ButtonPair } from "../../components/common/ButtonPair";
import { Column } from "../../components/common/Flex";
import { Grid } from "../../components/common/Grid";
import { IconButton } from "../../components/common/IconButton";
import { Screen } from "../../components/common/Screen";
import { SectionHeader } from "../../components/common/SectionHeader";
import { EmptyLedger } from "../../components/ledger/EmptyLedger";
import { LedgerList } from "../../components/ledger/LedgerList";
import { GoalCard } from "../../components/wishlist/GoalCard";
import type { Child } from "../../domain/child";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useCompactLayout } from "../../hooks/useCompactLayout";
import { useQuery } from "../../hooks/useQuery";
import { useSavingsHistory } from "../../hooks/useSavingsHistory";
import { BackHeader } from "../../navigation/BackHeader";
import type { ScreenProps } from "../../navigation/routes";
import { getAuthorizedChild } from "../../services/children/childQueries";
import { PARENT_AGE_VIEW } from "../../text/ageViewLabels";
import { useChildDetailScreen } from "./useChildDetailScreen";

export function ChildDetailScreen({ route }: ScreenProps<"ChildDetail">): ReactElement {
  const { childId } = route.params;
  const { navigate } = useAppNavigation();
  const child = useQuery(getAuthorizedChild, childId);
  const editButton = (
    <IconButton
      icon="create-outline"
      accessibilityLabel="Edit child"
      onPress={() => navigate("ChildForm", { child })}
    />
  );
  return (
    <Screen isScrollable={false} header={<BackHeader title={child.name} trailing={editButton} />}>
      <ChildDetailList child={child} />
    </Screen>
  );
}

function ChildDetailList({ child }: { child: Child }): ReactElement {
  const childId = child.id;
  const { navigate } = useAppNavigation();
  const { wishes, ledger, selection, switchToChild } = useChildDetailScreen(childId);
  const { hasLargeText } = useCompactLayout();

  const listHeader = (
    <Column>
      <BalanceHistory child={child} />
      <ButtonPair
        isPrimaryFirst
        primary={{
          label: "Add money",
          icon: "add",
          onPress: () => navigate("TransactionForm", { childId, kind: "deposit" }),
        }}
        secondary={{
          label: "Take money",
          icon: "remove",
          onPress: () => navigate("TransactionForm", { childId, kind: "deduction" }),
        }}
      />
      <GoalCard
        wishes={wishes}
        child={child}
        ageView={PARENT_AGE_VIEW}
        onPress={() => navigate("Wishlist", { childId })}
      />
      <Grid columnCount={hasLargeText ? 1 : 3}>
        <ActionTile
          icon="swap-horizontal"
          tone="violet"
          label={`Hand to ${child.name}`}
          onPress={switchToChild}
        />
        <ActionTile
          icon="bar-chart"
          tone="blue"
          label="Summary"
          onPress={() => navigate("Summary", { childId })}
        />
        <ActionTile
          icon="ribbon"
          tone="gold"
          label="Badges"
          onPress={() => navigate("Badges", { childId })}
        />
      </Grid>
      <SectionHeader
        title="Ledger"
        action={
          ledger.entries.length > 0
            ? { label: "Search or export", onPress: () => navigate("Ledger", { childId }) }
            : undefined
        }
      />
    </Column>
  );
  return (
    <LedgerList ledger={ledger} selection={selection} header={listHeader} emptyState={<EmptyLedger />} />
  );
}

/** Holds the chart's range, so that changing it does not render the list. */
function BalanceHistory({ child }: { child: Child }): ReactElement {
  return <BalanceHistoryCard child={child} history={useSavingsHistory(child.id)} />;
}
