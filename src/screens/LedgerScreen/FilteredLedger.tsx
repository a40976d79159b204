import type { ReactElement } from "react";
import { EmptyState } from "../../components/common/EmptyState";
import { EmptyLedger } from "../../components/ledger/EmptyLedger";
import { LedgerList } from "../../components/ledger/LedgerList";
import type { LedgerFilter } from "../../domain/transaction";
import { useEntrySelection } from "../../hooks/useEntrySelection";
import { usePagedLedger } from "../../hooks/usePagedLedger";

interface FilteredLedgerProps {
  childId: string;
  filter: LedgerFilter;
  onClearFilter(): void;
}

export function FilteredLedger({ childId, filter, onClearFilter }: FilteredLedgerProps): ReactElement {
  const ledger = usePagedLedger(childId, filter);
  const selection = useEntrySelection();
  const isFiltered = filter.noteQuery.trim() !== "" || filter.category !== null;
  const emptyState = isFiltered ? (
    <EmptyState
      subject="search"
      title="No entries match"
      action={{ label: "Show everything", onPress: onClearFilter }}
    />
  ) : (
    <EmptyLedger />
  );
  return <LedgerList ledger={ledger} selection={selection} emptyState={emptyState} />;
}
