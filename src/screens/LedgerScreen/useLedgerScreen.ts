import { useDeferredValue, useState } from "react";
import { EMPTY_LEDGER_FILTER, type LedgerFilter } from "../../domain/transaction";
import { useCommand } from "../../hooks/useCommand";
import { useEntrySelection, type EntrySelection } from "../../hooks/useEntrySelection";
import { useIsParent } from "../../hooks/useIsParent";
import { usePagedLedger, type PagedLedger } from "../../hooks/usePagedLedger";
import { shareStatement } from "../../services/ledger/statement";

interface LedgerScreenState {
  filter: LedgerFilter;
  isFiltered: boolean;
  ledger: PagedLedger;
  selection: EntrySelection;
  isExporting: boolean;
  changeFilter(changes: Partial<LedgerFilter>): void;
  /** Null for a child. */
  exportStatement: (() => void) | null;
}

export function useLedgerScreen(childId: string): LedgerScreenState {
  const [filter, setFilter] = useState(EMPTY_LEDGER_FILTER);
  // The search field paints each keystroke before the list follows.
  const listFilter = useDeferredValue(filter);
  const statement = useCommand(shareStatement, { isSlow: true });
  return {
    filter,
    isFiltered: listFilter.noteQuery.trim() !== "" || listFilter.category !== null,
    ledger: usePagedLedger(childId, listFilter),
    selection: useEntrySelection(),
    isExporting: statement.isRunning,
    changeFilter: (changes) => setFilter({ ...filter, ...changes }),
    exportStatement: useIsParent() ? () => statement.run(childId) : null,
  };
}
