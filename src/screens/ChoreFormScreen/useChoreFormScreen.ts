import type { Child } from "../../domain/child";
import type { Chore } from "../../domain/chore";
import { getCoinMinor } from "../../domain/money";
import { useCommand } from "../../hooks/useCommand";
import { useCurrentError } from "../../hooks/useCurrentError";
import { useForm, type Form } from "../../hooks/useForm";
import { useFormatter } from "../../hooks/useFormatter";
import { useQuery } from "../../hooks/useQuery";
import { getChildren } from "../../services/children/childQueries";
import { createChores, editChore } from "../../services/chores/choreCommands";
import type { ChoreInput } from "../../services/chores/choreSuccessors";
import type { UserError } from "../../text/errorMessages";
import { CHORE_TEMPLATES } from "./choreTemplates";

interface ChoreFormValues extends Omit<ChoreInput, "rewardMinor"> {
  rewardMinor: number | null;
  childIds: string[];
}

interface ChoreFormScreenState {
  form: Form<ChoreFormValues>;
  children: Child[];
  error: UserError | null;
  applyTemplate(title: string): void;
  toggleChild(childId: string): void;
  saveChore(): void;
}

export function useChoreFormScreen(
  initialChildIds: string[],
  chore: Chore | undefined,
): ChoreFormScreenState {
  const { fractionDigits } = useFormatter().currency;
  const form = useForm<ChoreFormValues>({
    title: chore?.title ?? "",
    icon: chore?.icon ?? "star",
    rewardMinor: chore?.rewardMinor ?? null,
    repeat: chore?.repeat ?? "none",
    childIds: initialChildIds,
  });
  const { childIds, rewardMinor, ...details } = form.values;
  const input = { ...details, rewardMinor: rewardMinor ?? 0 };
  const save = useCommand(
    (context) => (chore ? editChore(context, chore.id, input) : createChores(context, childIds, input)),
    { showsFieldErrors: true, onSuccess: form.closeForm },
  );

  function applyTemplate(title: string): void {
    const template = CHORE_TEMPLATES.find((candidate) => candidate.title === title);
    if (!template) return;
    const { icon, repeat, coinCount } = template;
    form.setValues({ title, icon, repeat, rewardMinor: coinCount * getCoinMinor(fractionDigits) });
  }

  function toggleChild(childId: string): void {
    const otherIds = childIds.filter((id) => id !== childId);
    form.setValues({ childIds: childIds.includes(childId) ? otherIds : [...otherIds, childId] });
  }

  return {
    form,
    children: useQuery(getChildren),
    error: useCurrentError(save.error, form.values),
    applyTemplate,
    toggleChild,
    saveChore: save.run,
  };
}
