import type { ButtonAction } from "../../components/common/Button";
import type { AgeView, Child } from "../../domain/child";
import type { SpendRequest } from "../../domain/spendRequest";
import { isAffordable, isPriced, type WishItem } from "../../domain/wishItem";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useCommand } from "../../hooks/useCommand";
import { useFormatter } from "../../hooks/useFormatter";
import { useIsParent } from "../../hooks/useIsParent";
import { useMoneyCommand } from "../../hooks/useMoneyCommand";
import { useQuery } from "../../hooks/useQuery";
import { useToast } from "../../hooks/useToast";
import { getChildOverview } from "../../services/children/childQueries";
import { createSpendRequest } from "../../services/requests/requestCommands";
import { buyWishItem } from "../../services/requests/requestDecisions";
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
  const { navigate, popTo } = useAppNavigation();
  const { formatMoney } = useFormatter();
  const { showToast } = useToast();
  const isParent = useIsParent();
  const { child, ageView } = useQuery(getChildOverview, childId);
  const activeWishes = useQuery(getActiveWishes, childId);
  const boughtItems = useQuery(getBoughtWishItems, childId);
  const request = useCommand(createSpendRequest, { onSuccess: () => showToast("Request sent") });
  const purchase = useMoneyCommand(buyWishItem);

  function getPendingAction(wishItem: WishItem, pendingRequest: SpendRequest): ButtonAction {
    if (isParent) return { label: "Answer in the Inbox", onPress: () => popTo("Tabs", { screen: "Inbox" }) };
    return {
      label: "Ask a parent now",
      onPress: () =>
        navigate("PinApproval", { pendingRequest: { request: pendingRequest, child, wishItem } }),
    };
  }

  function getWishAction({ wishItem, pendingRequest }: ActiveWish): ButtonAction | null {
    if (pendingRequest) return getPendingAction(wishItem, pendingRequest);
    if (!isPriced(wishItem) || !isAffordable(wishItem, child.balanceMinor)) return null;
    const { id, title, priceMinor } = wishItem;
    if (isParent) return { label: `Buy for ${formatMoney(priceMinor)}`, onPress: () => purchase.run(id) };
    return {
      label: "Ask to buy",
      accessibilityLabel: `Ask to buy ${title}`,
      onPress: () => request.run({ childId, amountMinor: priceMinor, reason: title, wishItemId: id }),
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
