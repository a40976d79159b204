import type { ButtonAction } from "../../components/common/Button";
import type { AgeView, Child } from "../../domain/child";
import { isAffordable, isPriced, type WishItem } from "../../domain/wishItem";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useCommand } from "../../hooks/useCommand";
import { useIsParent } from "../../hooks/useIsParent";
import { useQuery } from "../../hooks/useQuery";
import { useToast } from "../../hooks/useToast";
import { getChildOverview } from "../../services/children/childQueries";
import { createSpendRequest } from "../../services/requests/requestCommands";
import { getActiveWishes, getBoughtWishItems, type ActiveWish } from "../../services/wishes/wishQueries";
import { PARENT_AGE_VIEW } from "../../text/ageViewLabels";

export type WishlistRow =
  | ({ kind: "active" } & ActiveWish)
  | { kind: "bought"; wishItem: WishItem; isFirst: boolean; isLast: boolean };

interface WishlistScreenState {
  child: Child;
  ageView: AgeView;
  rows: WishlistRow[];
  getWishAction(wish: ActiveWish): ButtonAction | null;
}

export function useWishlistScreen(childId: string): WishlistScreenState {
  const { navigate } = useAppNavigation();
  const { showToast } = useToast();
  const isParent = useIsParent();
  const { child, ageView } = useQuery(getChildOverview, childId);
  const activeWishes = useQuery(getActiveWishes, childId);
  const boughtItems = useQuery(getBoughtWishItems, childId);
  const request = useCommand(createSpendRequest, { onSuccess: () => showToast("Request sent") });

  function getWishAction({ wishItem, hasPendingRequest }: ActiveWish): ButtonAction | null {
    if (isParent) return null;
    if (hasPendingRequest)
      return { label: "See my request", onPress: () => navigate("Requests", { childId }) };
    if (!isPriced(wishItem) || !isAffordable(wishItem, child.balanceMinor)) return null;
    return {
      label: "Ask to buy",
      accessibilityLabel: `Ask to buy ${wishItem.title}`,
      onPress: () =>
        request.run({
          childId,
          amountMinor: wishItem.priceMinor,
          reason: wishItem.title,
          wishItemId: wishItem.id,
        }),
    };
  }

  const activeRows = activeWishes.map((wish): WishlistRow => ({ kind: "active", ...wish }));
  const boughtRows = boughtItems.map((wishItem, index): WishlistRow => ({
    kind: "bought",
    wishItem,
    isFirst: index === 0,
    isLast: index === boughtItems.length - 1,
  }));
  return {
    child,
    ageView: isParent ? PARENT_AGE_VIEW : ageView,
    rows: [...activeRows, ...boughtRows],
    getWishAction,
  };
}
