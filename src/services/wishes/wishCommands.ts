import { findProductUrl } from "../../domain/productPage/productUrl";
import { ServiceError } from "../../domain/ServiceError";
import { validateText } from "../../domain/text";
import type { WishItem } from "../../domain/wishItem";
import { listPendingRequestsOfChild, updateSpendRequest } from "../../repositories/spendRequests";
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

export function editWishItem(context: ServiceContext, wishItemId: string, input: WishItemInput): void {
  const { childId, status } = getWishItem(context.database, wishItemId);
  assertOwnerOrParent(context.session, childId);
  if (status !== "active")
    throw new ServiceError("invalid_state", `wishItemId ${wishItemId} has status ${status}`);
  updateWishItem(context.database, wishItemId, validateWishItemInput(context, input));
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
    const request = listPendingRequestsOfChild(database, childId).find(
      (pending) => pending.wishItemId === wishItemId,
    );
    if (request)
      updateSpendRequest(database, request.id, { status: "cancelled", decidedAt: getTimestamp(context) });
  });
  deleteUnreferencedImages(context);
}
