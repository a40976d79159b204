import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { NoChildren } from "../../components/children/NoChildren";
import { toChildOption } from "../../components/children/toChildOption";
import { ChoreRow, type ChoreRowSlots } from "../../components/chores/ChoreRow";
import { hasChores } from "../../components/chores/hasChores";
import { InactiveChoreSections } from "../../components/chores/InactiveChoreSections";
import { Button } from "../../components/common/Button";
import { EmptyState } from "../../components/common/EmptyState";
import { Screen } from "../../components/common/Screen";
import { Section } from "../../components/common/Section";
import { TabHeader } from "../../components/common/TabHeader";
import { ChoiceChips } from "../../components/forms/ChoiceChips";
import { DeclineSheet } from "../../components/requests/DeclineSheet";
import type { Chore } from "../../domain/chore";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useFormatter } from "../../hooks/useFormatter";
import { describeReward } from "../../text/choreLabels";
import { SPACING } from "../../theme/layout";
import { ChoreMenu } from "./ChoreMenu";
import { RemoveChoreSheet } from "./RemoveChoreSheet";
import { useChoresScreen } from "./useChoresScreen";

export function ChoresScreen(): ReactElement {
  const { navigate } = useAppNavigation();
  const formatter = useFormatter();
  const state = useChoresScreen();
  const { children, groups, decline, findOwner } = state;
  const [menuChore, setMenuChore] = useState<Chore | null>(null);
  const [removalChore, setRemovalChore] = useState<Chore | null>(null);

  if (children.length === 0) {
    return (
      <Screen header={<TabHeader title="Chores" />}>
        <NoChildren
          message="Then give them chores to earn a little extra."
          onAddChild={() => navigate("ChildForm", {})}
        />
      </Screen>
    );
  }

  function renderRow(chore: Chore, detail: string, slots?: ChoreRowSlots): ReactElement {
    const child = findOwner(chore);
    return (
      <ChoreRow
        key={chore.id}
        chore={chore}
        child={child}
        subtitle={`${child?.name} · ${detail}`}
        onOpenMenu={() => setMenuChore(chore)}
        {...slots}
      />
    );
  }

  function renderActiveRow(chore: Chore): ReactElement {
    const isFinished = chore.status === "finished";
    const label = isFinished ? "Approve" : "Mark done";
    const button = (
      <Button
        label={label}
        accessibilityLabel={`${label}: ${chore.title}`}
        variant={isFinished ? "primary" : "tonal"}
        size="small"
        onPress={() => (isFinished ? state.approveChore(chore.id) : state.markDone(chore.id))}
        style={styles.rowButton}
      />
    );
    return renderRow(chore, describeReward(chore, formatter), { button });
  }

  const newChoreButton = (
    <Button label="New chore" icon="add" size="small" onPress={state.openNewChoreForm} />
  );
  return (
    <Screen header={<TabHeader title="Chores" trailing={newChoreButton} />}>
      {children.length > 1 && (
        <ChoiceChips
          label="Child"
          isLabelHidden
          layout="scroll"
          options={[{ value: null, label: "Everyone" }, ...children.map(toChildOption)]}
          value={state.filterChildId}
          onSelect={state.setFilterChildId}
        />
      )}
      {!hasChores(groups) && (
        <EmptyState
          subject="chores"
          title="No chores yet"
          message="Set a small reward for a job, and approve it when it's done."
          action={{ label: "Create a chore", onPress: state.openNewChoreForm }}
        />
      )}
      <Section title="Waiting for you" isList>
        {groups.finished.map(renderActiveRow)}
      </Section>
      <Section title="To do" isList>
        {groups.available.map(renderActiveRow)}
      </Section>
      <InactiveChoreSections groups={groups} renderRow={renderRow} onShowMore={state.showOlderChores} />
      {menuChore && (
        <ChoreMenu
          chore={menuChore}
          onDecline={() =>
            decline.startDecline({
              id: menuChore.id,
              title: menuChore.title,
              childName: findOwner(menuChore)?.name ?? "",
            })
          }
          onRemove={() => setRemovalChore(menuChore)}
          onClose={() => setMenuChore(null)}
        />
      )}
      {removalChore && <RemoveChoreSheet chore={removalChore} onClose={() => setRemovalChore(null)} />}
      <DeclineSheet decline={decline} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  rowButton: { paddingHorizontal: SPACING.md },
});
