import { EMPTY_LEDGER_FILTER } from "../../domain/transaction";
import { useAppStore } from "../../hooks/useAppStore";
import { useCommand } from "../../hooks/useCommand";
import { useEntrySelection, type EntrySelection } from "../../hooks/useEntrySelection";
import { usePagedLedger, type PagedLedger } from "../../hooks/usePagedLedger";
import { useQuery } from "../../hooks/useQuery";
import { switchToChildSession } from "../../services/auth/sessions";
import { getActiveWishes, type ActiveWish } from "../../services/wishes/wishQueries";

interface ChildDetailScreenState {
  wishes: ActiveWish[];
  ledger: PagedLedger;
  selection: EntrySelection;
  switchToChild(): void;
}

export function useChildDetailScreen(childId: string): ChildDetailScreenState {
  const setSession = useAppStore((state) => state.setSession);
  const sessionSwitch = useCommand(switchToChildSession, { onSuccess: setSession });
  return {
    wishes: useQuery(getActiveWishes, childId),
    ledger: usePagedLedger(childId, EMPTY_LEDGER_FILTER),
    selection: useEntrySelection(),
    switchToChild: () => sessionSwitch.run(childId),
  };
}
