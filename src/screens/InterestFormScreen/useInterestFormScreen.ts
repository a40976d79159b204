import type { InterestRule, InterestTerms } from "../../domain/interest";
import { parseAmount } from "../../domain/money";
import { useAdapters } from "../../hooks/useAdapters";
import { useCommand } from "../../hooks/useCommand";
import { useCurrentError } from "../../hooks/useCurrentError";
import { useForm, type Form } from "../../hooks/useForm";
import { removeInterestRule, saveInterestRule } from "../../services/payments/interestRules";
import type { UserError } from "../../text/errorMessages";

interface InterestFormValues {
  /** A percentage, as typed. */
  rateText: string;
  capMinor: number | null;
}

interface InterestFormScreenState {
  form: Form<InterestFormValues>;
  terms: InterestTerms;
  error: UserError | null;
  saveRule(): void;
  removeRule(): void;
}

const DEFAULT_RATE_BASIS_POINTS = 200;
/** A basis point is a hundredth of a percent. */
const PERCENT_FRACTION_DIGITS = 2;

export function useInterestFormScreen(childId: string, rule: InterestRule | null): InterestFormScreenState {
  const { decimalSeparator } = useAdapters().locale;
  const initialPercent = (rule?.rateBasisPoints ?? DEFAULT_RATE_BASIS_POINTS) / 10 ** PERCENT_FRACTION_DIGITS;
  const form = useForm<InterestFormValues>({
    rateText: String(initialPercent).replace(".", decimalSeparator),
    capMinor: rule?.capMinor ?? null,
  });
  const rateBasisPoints = parseAmount(form.values.rateText.replace("%", ""), PERCENT_FRACTION_DIGITS) ?? 0;
  const terms = { rateBasisPoints, capMinor: form.values.capMinor };
  const save = useCommand(saveInterestRule, { showsFieldErrors: true, onSuccess: form.closeForm });
  const removal = useCommand(removeInterestRule, { onSuccess: form.closeForm });
  return {
    form,
    terms,
    error: useCurrentError(save.error, form.values),
    saveRule: () => save.run(childId, terms),
    removeRule: () => removal.run(childId),
  };
}
