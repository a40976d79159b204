import { useState } from "react";
import type { LedgerEntry } from "../domain/transaction";
import { reverseTransaction } from "../services/ledger/ledgerCommands";
import type { UserError } from "../text/errorMessages";
import { useIsParent } from "./useIsParent";
import { useMoneyCommand } from "./useMoneyCommand";

export interface EntrySelection {
  selectedEntry: LedgerEntry | null;
  selectEntry(entry: LedgerEntry): void;
  clearSelection(): void;
  /** Null for a child. */
  reverseEntry: ((transactionId: string) => void) | null;
  reversalError: UserError | null;
}

/** The state behind a `LedgerEntrySheet`. */
export function useEntrySelection(): EntrySelection {
  const isParent = useIsParent();
  const [selectedEntry, setSelectedEntry] = useState<LedgerEntry | null>(null);
  const reversal = useMoneyCommand(reverseTransaction, { onSuccess: () => setSelectedEntry(null) });

  function clearSelection(): void {
    reversal.clearError();
    setSelectedEntry(null);
  }

  return {
    selectedEntry,
    selectEntry: setSelectedEntry,
    clearSelection,
    reverseEntry: isParent ? reversal.run : null,
    reversalError: reversal.error,
  };
}
