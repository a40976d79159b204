import { useState } from "react";
import { EMPTY_LEDGER_FILTER, type LedgerFilter } from "../../domain/transaction";
import { useCommand } from "../../hooks/useCommand";
import { useIsParent } from "../../hooks/useIsParent";
import { shareStatement } from "../../services/ledger/statement";

interface LedgerScreenState {
  filter: LedgerFilter;
  isExporting: boolean;
  changeFilter(changes: Partial<LedgerFilter>): void;
  /** Null for a child. */
  exportStatement: (() => void) | null;
}

export function useLedgerScreen(childId: string): LedgerScreenState {
  const [filter, setFilter] = useState(EMPTY_LEDGER_FILTER);
  const statement = useCommand(shareStatement, { isSlow: true });
  return {
    filter,
    isExporting: statement.isRunning,
    changeFilter: (changes) => setFilter({ ...filter, ...changes }),
    exportStatement: useIsParent() ? () => statement.run(childId) : null,
  };
}
