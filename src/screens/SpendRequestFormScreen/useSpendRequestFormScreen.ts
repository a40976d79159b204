import { StackActions } from "@react-navigation/native";
import type { Child } from "../../domain/child";
import type { WishItem } from "../../domain/wishItem";
import { useCommand } from "../../hooks/useCommand";
import { useCurrentError } from "../../hooks/useCurrentError";
import { useForm, type Form } from "../../hooks/useForm";
import { useQuery } from "../../hooks/useQuery";
import { getAuthorizedChild } from "../../services/children/childQueries";
import { createSpendRequest } from "../../services/requests/requestCommands";
import { findSpendTradeOff, getActiveWishes, type SpendTradeOff } from "../../services/wishes/wishQueries";
import type { UserError } from "../../text/errorMessages";

interface SpendRequestFormValues {
  amountMinor: number | null;
  reason: string;
  wishItemId: string | null;
}

interface SpendRequestFormScreenState {
  form: Form<SpendRequestFormValues>;
  child: Child;
  /** The active wish items without a pending request. */
  wishItems: WishItem[];
  tradeOff: SpendTradeOff | null;
  error: UserError | null;
  toggleWishItem(wishItemId: string): void;
  sendRequest(): void;
}

export function useSpendRequestFormScreen(childId: string): SpendRequestFormScreenState {
  const form = useForm<SpendRequestFormValues>({ amountMinor: null, reason: "", wishItemId: null });
  const { reason, wishItemId } = form.values;
  const amountMinor = form.values.amountMinor ?? 0;
  const wishItems = useQuery(getActiveWishes, childId)
    .filter((wish) => wish.pendingRequest === null)
    .map((wish) => wish.wishItem);
  const request = useCommand(createSpendRequest, {
    showsFieldErrors: true,
    onSuccess: () => form.leaveForm(StackActions.replace("Requests", { childId })),
  });

  function toggleWishItem(pressedId: string): void {
    const wishItem = wishItems.find(({ id }) => id === pressedId);
    if (!wishItem || pressedId === wishItemId) form.setValues({ wishItemId: null });
    else {
      form.setValues({
        wishItemId: pressedId,
        reason: wishItem.title,
        amountMinor: wishItem.priceMinor ?? form.values.amountMinor,
      });
    }
  }

  return {
    form,
    child: useQuery(getAuthorizedChild, childId),
    wishItems,
    tradeOff: useQuery(findSpendTradeOff, childId, amountMinor, wishItemId),
    error: useCurrentError(request.error, form.values),
    toggleWishItem,
    sendRequest: () => request.run({ childId, amountMinor, reason, wishItemId }),
  };
}
