import { useState } from "react";
import { useAmountInput, type AmountInputState } from "../../components/forms/useAmountInput";
import type { Child } from "../../domain/child";
import { MANUAL_CATEGORIES, type ManualCategory } from "../../domain/transaction";
import { useCurrentError } from "../../hooks/useCurrentError";
import { useDiscardGuard, type DiscardGuard } from "../../hooks/useDiscardGuard";
import { useMoneyCommand } from "../../hooks/useMoneyCommand";
import { useQuery } from "../../hooks/useQuery";
import type { TransactionKind } from "../../navigation/routes";
import { getAuthorizedChild } from "../../services/children/childQueries";
import { recordDeduction, recordDeposit } from "../../services/ledger/ledgerCommands";
import type { UserError } from "../../text/errorMessages";

const DEFAULT_CATEGORIES: Record<TransactionKind, ManualCategory> = {
  deposit: "gift",
  deduction: "spending",
};

interface TransactionFormScreenState {
  child: Child;
  amount: AmountInputState;
  category: ManualCategory;
  /** The default comes first, where a short screen shows it. */
  categories: ManualCategory[];
  note: string;
  guard: DiscardGuard;
  error: UserError | null;
  setCategory(category: ManualCategory): void;
  setNote(note: string): void;
  saveTransaction(): void;
}

export function useTransactionFormScreen(childId: string, kind: TransactionKind): TransactionFormScreenState {
  const child = useQuery(getAuthorizedChild, childId);
  const amount = useAmountInput(null);
  const [category, setCategory] = useState<ManualCategory>(DEFAULT_CATEGORIES[kind]);
  const [note, setNote] = useState("");
  const guard = useDiscardGuard(note !== "");
  const save = useMoneyCommand(kind === "deposit" ? recordDeposit : recordDeduction, {
    showsFieldErrors: true,
    onSuccess: guard.closeForm,
  });
  return {
    child,
    amount,
    category,
    categories: [...new Set([DEFAULT_CATEGORIES[kind], ...MANUAL_CATEGORIES])],
    note,
    guard,
    error: useCurrentError(save.error, [amount.amountMinor, note]),
    setCategory,
    setNote,
    saveTransaction: () => save.run({ childId, amountMinor: amount.amountMinor ?? 0, category, note }),
  };
}
