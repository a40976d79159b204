import { AVATAR_ICONS, CHILD_COLORS, suggestAgeView, type AgeView, type Child } from "../../domain/child";
import { useCommand } from "../../hooks/useCommand";
import { useCurrentError } from "../../hooks/useCurrentError";
import { useForm, type Form } from "../../hooks/useForm";
import { useFormatter } from "../../hooks/useFormatter";
import { useQuery } from "../../hooks/useQuery";
import { createChild, editChild, type ChildInput } from "../../services/children/childCommands";
import { getChildren } from "../../services/children/childQueries";
import type { UserError } from "../../text/errorMessages";

interface ChildFormValues extends Omit<ChildInput, "birthYear"> {
  birthYearText: string;
  startingBalanceMinor: number | null;
}

interface ChildFormScreenState {
  form: Form<ChildFormValues>;
  ageView: AgeView;
  error: UserError | null;
  selectAgeView(ageView: AgeView): void;
  saveChild(): void;
}

function createInitialValues(child: Child | undefined, siblings: Child[]): ChildFormValues {
  const unusedIcon = AVATAR_ICONS.find((icon) => siblings.every((sibling) => sibling.avatarIcon !== icon));
  const unusedColor = CHILD_COLORS.find((color) => siblings.every((sibling) => sibling.color !== color));
  return {
    name: child?.name ?? "",
    avatarUri: child?.avatarUri ?? null,
    avatarIcon: child?.avatarIcon ?? unusedIcon ?? "fox",
    color: child?.color ?? unusedColor ?? "violet",
    ageViewOverride: child?.ageViewOverride ?? null,
    birthYearText: String(child?.birthYear ?? ""),
    startingBalanceMinor: null,
  };
}

export function useChildFormScreen(child: Child | undefined): ChildFormScreenState {
  const { today } = useFormatter();
  const siblings = useQuery(getChildren);
  const form = useForm(createInitialValues(child, siblings));
  const { birthYearText, startingBalanceMinor, ...profile } = form.values;
  const input = { ...profile, birthYear: birthYearText.trim() === "" ? null : Number(birthYearText) };
  const suggestedAgeView = suggestAgeView(birthYearText.trim().length === 4 ? input.birthYear : null, today);

  const save = useCommand(
    (context) =>
      child ? editChild(context, child.id, input) : createChild(context, input, startingBalanceMinor ?? 0),
    { showsFieldErrors: true, onSuccess: form.closeForm },
  );

  return {
    form,
    ageView: input.ageViewOverride ?? suggestedAgeView,
    error: useCurrentError(save.error, form.values),
    // Choosing the suggested view clears the override, so that the view follows the child's age again.
    selectAgeView: (ageView) =>
      form.setValues({ ageViewOverride: ageView === suggestedAgeView ? null : ageView }),
    saveChild: save.run,
  };
}
