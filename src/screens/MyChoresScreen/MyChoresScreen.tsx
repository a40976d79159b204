import type { ReactElement } from "react";
import { ChoreRow, type ChoreRowSlots } from "../../components/chores/ChoreRow";
import { ChoreTiles } from "../../components/chores/ChoreTiles";
import { hasChores } from "../../components/chores/hasChores";
import { InactiveChoreSections } from "../../components/chores/InactiveChoreSections";
import { RevertChoreButton } from "../../components/chores/RevertChoreButton";
import { Banner } from "../../components/common/Banner";
import { Button } from "../../components/common/Button";
import { EmptyState } from "../../components/common/EmptyState";
import { Screen } from "../../components/common/Screen";
import { Section } from "../../components/common/Section";
import { TabHeader } from "../../components/common/TabHeader";
import { hasSuccessor, type Chore } from "../../domain/chore";
import { useFormatter } from "../../hooks/useFormatter";
import { useOwnChores } from "../../hooks/useOwnChores";
import { useQuery } from "../../hooks/useQuery";
import type { ScreenProps } from "../../navigation/routes";
import { getChildOverview } from "../../services/children/childQueries";
import { CHILD_LABELS } from "../../text/ageViewLabels";
import { describeChoreDate, describeReward } from "../../text/choreLabels";

export function MyChoresScreen({ route }: ScreenProps<"MyChores">): ReactElement {
  const { childId } = route.params;
  const formatter = useFormatter();
  const { ageView } = useQuery(getChildOverview, childId);
  const { groups, finishOwnChore, revertOwnChore, showOlderChores } = useOwnChores(childId);

  function renderRow(chore: Chore, detail: string, slots?: ChoreRowSlots): ReactElement {
    return <ChoreRow key={chore.id} chore={chore} subtitle={detail} {...slots} />;
  }

  function renderAvailableRow(chore: Chore): ReactElement {
    const button = (
      <Button
        label="I finished it"
        accessibilityLabel={`I finished it: ${chore.title}`}
        size="small"
        onPress={() => finishOwnChore(chore.id)}
      />
    );
    return renderRow(chore, describeReward(chore, formatter), { button });
  }

  function renderFinishedRow(chore: Chore): ReactElement {
    const button = ageView !== "young" && <RevertChoreButton chore={chore} onRevert={revertOwnChore} />;
    const detail = `${formatter.formatMoney(chore.rewardMinor)} · ${describeChoreDate(chore, formatter)}`;
    return renderRow(chore, detail, { button });
  }

  return (
    <Screen header={<TabHeader title="My Chores" />}>
      {!hasChores(groups) && (
        <EmptyState
          subject="chores"
          title="No chores yet"
          message="Ask a parent for a job to earn a bit more."
        />
      )}
      {hasChores(groups) && groups.available.length === 0 && (
        <Banner tone="mint" icon="sparkles" text="Nothing more to do today" />
      )}
      {ageView === "young" ? (
        <ChoreTiles groups={groups} onFinish={finishOwnChore} onRevert={revertOwnChore} />
      ) : (
        <Section title="To do" isList>
          {groups.available.map(renderAvailableRow)}
        </Section>
      )}
      <Section title={CHILD_LABELS[ageView].waitingLabel} isList>
        {groups.finished.filter((chore) => ageView !== "young" || hasSuccessor(chore)).map(renderFinishedRow)}
      </Section>
      <InactiveChoreSections groups={groups} renderRow={renderRow} onShowMore={showOlderChores} />
    </Screen>
  );
}
