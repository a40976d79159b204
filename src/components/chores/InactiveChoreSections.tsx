import type { ReactElement } from "react";
import type { Chore } from "../../domain/chore";
import { useFormatter } from "../../hooks/useFormatter";
import type { DecidedChore } from "../../repositories/chores";
import type { ChoreGroups } from "../../services/chores/choreQueries";
import { describeChoreDate } from "../../text/choreLabels";
import { describeUpcomingDate } from "../../text/scheduleLabels";
import { Button } from "../common/Button";
import { DeferredContent } from "../common/DeferredContent";
import { Section } from "../common/Section";
import { StatusPill } from "../common/StatusPill";
import type { ChoreRowSlots } from "./ChoreRow";

interface InactiveChoreSectionsProps {
  groups: ChoreGroups;
  renderRow(chore: Chore, detail: string, slots?: ChoreRowSlots): ReactElement;
  onShowMore(): void;
}

/** The upcoming, rejected and approved chores. */
export function InactiveChoreSections({
  groups,
  renderRow,
  onShowMore,
}: InactiveChoreSectionsProps): ReactElement {
  const formatter = useFormatter();

  function renderApprovedRow(chore: DecidedChore): ReactElement {
    const status = chore.isPaid ? (
      <StatusPill
        tone="mint"
        icon="checkmark-circle"
        label={`Paid ${formatter.formatMoney(chore.rewardMinor)}`}
      />
    ) : (
      <StatusPill tone="neutral" icon="arrow-undo" label="Undone" />
    );
    return renderRow(chore, describeChoreDate(chore, formatter), { trailing: status });
  }

  return (
    <DeferredContent>
      <Section title="Coming back" isList>
        {groups.upcoming.map((chore) =>
          renderRow(chore, `Back ${describeUpcomingDate(chore.availableDate, formatter)}`),
        )}
      </Section>
      <Section title="Declined" isList>
        {groups.rejected.map((chore) => renderRow(chore, describeChoreDate(chore, formatter)))}
      </Section>
      <Section title="Approved" isList>
        {groups.approved.map(renderApprovedRow)}
      </Section>
      {groups.hasMoreDecided && <Button label="Show older chores" variant="text" onPress={onShowMore} />}
    </DeferredContent>
  );
}
