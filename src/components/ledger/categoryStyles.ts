import type { TransactionCategory } from "../../domain/transaction";
import { CATEGORY_LABELS } from "../../text/transactionLabels";
import type { Tone } from "../../theme/colors";
import type { IconName } from "../common/Icon";
import type { ChoiceOption } from "../forms/ChoiceChips";

export const CATEGORY_STYLES: Record<TransactionCategory, { icon: IconName; tone: Tone }> = {
  gift: { icon: "gift", tone: "pink" },
  allowance: { icon: "calendar", tone: "violet" },
  chore: { icon: "checkmark-circle", tone: "mint" },
  spending: { icon: "bag-handle", tone: "blue" },
  correction: { icon: "build", tone: "neutral" },
  other: { icon: "shapes", tone: "neutral" },
  interest: { icon: "trending-up", tone: "gold" },
};

export function toCategoryOption<Category extends TransactionCategory>(
  category: Category,
): ChoiceOption<Category> {
  return { value: category, label: CATEGORY_LABELS[category], ...CATEGORY_STYLES[category] };
}
