import {
  createPlan,
  revisePlan,
  type AllowancePlan,
  type AllowanceRule,
  type AllowanceTerms,
} from "../../domain/allowanceRule";
import type { AllowanceFrequency } from "../../domain/allowanceSchedule";
import type { Child } from "../../domain/child";
import type { LocalDate } from "../../domain/localDate";
import { useCommand, type Command } from "../../hooks/useCommand";
import { useCurrentError } from "../../hooks/useCurrentError";
import { useForm, type Form } from "../../hooks/useForm";
import { useFormatter } from "../../hooks/useFormatter";
import { useQuery } from "../../hooks/useQuery";
import { getChildren } from "../../services/children/childQueries";
import {
  createAllowanceRule,
  editAllowanceRule,
  removeAllowanceRule,
} from "../../services/payments/allowanceRules";
import type { UserError } from "../../text/errorMessages";

interface AllowanceFormValues {
  childId: string;
  amountMinor: number | null;
  frequency: AllowanceFrequency;
  weekday: number;
  dayOfMonth: number;
  startDate: LocalDate;
}

interface AllowanceFormScreenState {
  form: Form<AllowanceFormValues>;
  children: Child[];
  /** The rule as it would be after saving. */
  plan: AllowancePlan;
  error: UserError | null;
  saveRule(): void;
  removal: Command<[ruleId: string]>;
}

const DEFAULT_WEEKDAY = 6;

function toTerms({ frequency, weekday, dayOfMonth, ...values }: AllowanceFormValues): AllowanceTerms {
  const terms = { ...values, amountMinor: values.amountMinor ?? 0 };
  return frequency === "monthly"
    ? { ...terms, frequency, dayOfMonth, weekday: null }
    : { ...terms, frequency, weekday, dayOfMonth: null };
}

export function useAllowanceFormScreen(
  childId: string,
  rule: AllowanceRule | undefined,
): AllowanceFormScreenState {
  const { today } = useFormatter();
  const form = useForm<AllowanceFormValues>({
    childId,
    amountMinor: rule?.amountMinor ?? null,
    frequency: rule?.frequency ?? "weekly",
    weekday: rule?.weekday ?? DEFAULT_WEEKDAY,
    dayOfMonth: rule?.dayOfMonth ?? 1,
    startDate: rule?.startDate ?? today,
  });
  const terms = toTerms(form.values);
  const save = useCommand(
    (context) => (rule ? editAllowanceRule(context, rule.id, terms) : createAllowanceRule(context, terms)),
    { showsFieldErrors: true, onSuccess: form.closeForm },
  );
  return {
    form,
    children: useQuery(getChildren),
    plan: rule ? revisePlan(rule, terms, today) : createPlan(terms),
    error: useCurrentError(save.error, form.values),
    saveRule: save.run,
    removal: useCommand(removeAllowanceRule, { onSuccess: form.closeForm }),
  };
}
