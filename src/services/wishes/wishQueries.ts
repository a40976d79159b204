import { findForecast, projectBalances, type Forecast } from "../../domain/forecast";
import { countDaysBetween } from "../../domain/localDate";
import type { SpendRequest } from "../../domain/spendRequest";
import type { BalancePoint } from "../../domain/transaction";
import { isAffordable, isPriced, type PricedWishItem, type WishItem } from "../../domain/wishItem";
import { listAllowanceRulesOfChild } from "../../repositories/allowanceRules";
import { listPendingRequestsOfChild } from "../../repositories/spendRequests";
import { listActiveWishItems, listBoughtWishItems } from "../../repositories/wishItems";
import { assertOwnerOrParent } from "../auth/authorization";
import { getAuthorizedChild } from "../children/childQueries";
import { getToday, type ServiceContext } from "../context";

export interface ActiveWish {
  wishItem: WishItem;
  /** Null when the item is unpriced or affordable, or no active allowance rule reaches its price. */
  forecast: Forecast | null;
  pendingRequest: SpendRequest | null;
}

export interface SavingsProjection {
  wishItem: PricedWishItem;
  points: BalancePoint[];
}

export interface SpendTradeOff {
  wishItem: PricedWishItem;
  /** What would be left to save after spending. */
  remainingMinor: number;
  /** Null when no active allowance rule reaches the price. */
  delayDays: number | null;
}

/** Cheapest first. */
function listUnaffordableItems(
  context: ServiceContext,
  childId: string,
  balanceMinor: number,
): PricedWishItem[] {
  const pricedItems = listActiveWishItems(context.database, childId).filter(isPriced);
  return pricedItems.filter((wishItem) => !isAffordable(wishItem, balanceMinor));
}

/** Cheapest first, unpriced last. */
export function getActiveWishes(context: ServiceContext, childId: string): ActiveWish[] {
  const { balanceMinor } = getAuthorizedChild(context, childId);
  const { database } = context;
  const wishItems = listActiveWishItems(database, childId);
  const pendingRequests = listPendingRequestsOfChild(database, childId);
  const highestPriceMinor = wishItems.findLast(isPriced)?.priceMinor ?? 0;
  const rules = listAllowanceRulesOfChild(database, childId);
  const projection = projectBalances(rules, balanceMinor, highestPriceMinor);
  return wishItems.map((wishItem) => {
    const needsSaving = isPriced(wishItem) && !isAffordable(wishItem, balanceMinor);
    return {
      wishItem,
      forecast: needsSaving ? findForecast(projection, wishItem.priceMinor) : null,
      pendingRequest: pendingRequests.find((request) => request.wishItemId === wishItem.id) ?? null,
    };
  });
}

export function getBoughtWishItems(context: ServiceContext, childId: string): WishItem[] {
  assertOwnerOrParent(context.session, childId);
  return listBoughtWishItems(context.database, childId);
}

/** The allowance payments that lead to the cheapest wish item that is not yet affordable. */
export function findSavingsProjection(context: ServiceContext, childId: string): SavingsProjection | null {
  const { balanceMinor } = getAuthorizedChild(context, childId);
  const [wishItem] = listUnaffordableItems(context, childId, balanceMinor);
  if (!wishItem) return null;
  const rules = listAllowanceRulesOfChild(context.database, childId);
  const points = projectBalances(rules, balanceMinor, wishItem.priceMinor);
  return findForecast(points, wishItem.priceMinor) ? { wishItem, points } : null;
}

/** The effect of spending `amountMinor` on the cheapest other wish item that would then be unaffordable. */
export function findSpendTradeOff(
  context: ServiceContext,
  childId: string,
  amountMinor: number,
  boughtWishItemId: string | null,
): SpendTradeOff | null {
  const { balanceMinor } = getAuthorizedChild(context, childId);
  if (amountMinor === 0 || amountMinor > balanceMinor) return null;
  const balanceAfterMinor = balanceMinor - amountMinor;
  const wishItem = listUnaffordableItems(context, childId, balanceAfterMinor).find(
    ({ id }) => id !== boughtWishItemId,
  );
  if (!wishItem) return null;

  const delayedTargetMinor = wishItem.priceMinor + amountMinor;
  const rules = listAllowanceRulesOfChild(context.database, childId);
  const points = [
    { date: getToday(context), balanceMinor },
    ...projectBalances(rules, balanceMinor, delayedTargetMinor),
  ];
  const original = findForecast(points, wishItem.priceMinor);
  const delayed = findForecast(points, delayedTargetMinor);
  return {
    wishItem,
    remainingMinor: wishItem.priceMinor - balanceAfterMinor,
    delayDays: original && delayed && countDaysBetween(original.date, delayed.date),
  };
}
