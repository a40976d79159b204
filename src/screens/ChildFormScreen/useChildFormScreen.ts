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

function toFormValues({
  name,
  birthYear,
  avatarUri,
  avatarIcon,
  color,
  ageViewOverride,
}: ChildInput): ChildFormValues {
  return {
    name,
    avatarUri,
    avatarIcon,
    color,
    ageViewOverride,
    birthYearText: String(birthYear ?? ""),
    startingBalanceMinor: null,
  };
}

/** Selects an `avatarIcon` and a `color` that no sibling has. */
function createDefaultInput(siblings: Child[]): ChildInput {
  return {
    name: "",
    birthYear: null,
    avatarUri: null,
    avatarIcon: AVATAR_ICONS.find((icon) => siblings.every((child) => child.avatarIcon !== icon)) ?? "fox",
    color: CHILD_COLORS.find((color) => siblings.every((child) => child.color !== color)) ?? "violet",
    ageViewOverride: null,
  };
}

export function useChildFormScreen(child: Child | undefined): ChildFormScreenState {
  const { today } = useFormatter();
  const siblings = useQuery(getChildren);
  const form = useForm(toFormValues(child ?? createDefaultInput(siblings)));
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
