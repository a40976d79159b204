import { findProductUrl } from "../../domain/productPage/productUrl";
import { validateText } from "../../domain/text";
import { assertWishItemActive, type WishItem } from "../../domain/wishItem";
import {
  findPendingRequestForWishItem,
  markSpendRequestCancelled,
  updateSpendRequest,
} from "../../repositories/spendRequests";
import { getWishItem, insertWishItem, updateWishItem } from "../../repositories/wishItems";
import { assertOwnerOrParent } from "../auth/authorization";
import {
  createId,
  getTimestamp,
  runInTransaction,
  validateHouseholdAmount,
  type ServiceContext,
} from "../context";
import { deleteUnreferencedImages } from "../images";

export type WishItemInput = Pick<WishItem, "title" | "priceMinor" | "url" | "imageUri" | "icon">;

function validateWishItemInput(context: ServiceContext, input: WishItemInput): WishItemInput {
  return {
    title: validateText("title", input.title),
    priceMinor: input.priceMinor === null ? null : validateHouseholdAmount(context, input.priceMinor),
    url: findProductUrl(input.url ?? ""),
    imageUri: input.imageUri,
    icon: input.icon,
  };
}

export function createWishItem(context: ServiceContext, childId: string, input: WishItemInput): WishItem {
  assertOwnerOrParent(context.session, childId);
  const wishItem: WishItem = {
    ...validateWishItemInput(context, input),
    id: createId(context),
    childId,
    status: "active",
    createdAt: getTimestamp(context),
  };
  insertWishItem(context.database, wishItem);
  return wishItem;
}

/** A pending request for the old title or price follows the new one. */
export function editWishItem(context: ServiceContext, wishItemId: string, input: WishItemInput): void {
  const { database } = context;
  const wishItem = getWishItem(database, wishItemId);
  assertOwnerOrParent(context.session, wishItem.childId);
  assertWishItemActive(wishItem);
  runInTransaction(context, () => {
    const changes = validateWishItemInput(context, input);
    updateWishItem(database, wishItemId, changes);
    const request = findPendingRequestForWishItem(database, wishItemId);
    if (request?.reason === wishItem.title) {
      updateSpendRequest(database, request.id, { reason: changes.title });
    }
    if (request?.amountMinor === wishItem.priceMinor && changes.priceMinor !== null) {
      updateSpendRequest(database, request.id, { amountMinor: changes.priceMinor });
    }
  });
  deleteUnreferencedImages(context);
}

/** Also cancels the item's pending request. */
export function removeWishItem(context: ServiceContext, wishItemId: string): void {
  const { database } = context;
  const { childId } = getWishItem(database, wishItemId);
  assertOwnerOrParent(context.session, childId);
  runInTransaction(context, () => {
    // A stored price, although hidden, could make a currency change keep the old fraction digits.
    updateWishItem(database, wishItemId, { status: "removed", imageUri: null, priceMinor: null });
    const request = findPendingRequestForWishItem(database, wishItemId);
    if (request) {
      markSpendRequestCancelled(database, request.id, getTimestamp(context));
    }
  });
  deleteUnreferencedImages(context);
}
