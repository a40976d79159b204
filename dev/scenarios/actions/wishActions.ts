import { parseAmount } from "../../../src/domain/money";
import type { WishIcon } from "../../../src/domain/wishItem";
import { createWishItemFromLink } from "../../../src/services/wishes/createWishItemFromLink";
import { createWishItem, editWishItem } from "../../../src/services/wishes/wishCommands";
import { getSamplePageUrl, type SampleProduct } from "../../sampleShop/sampleProducts";
import type { Action } from "../replayHistories";

export function addWish(title: string, icon: WishIcon, priceMinor: number | null): Action {
  return ({ childContext, childId }) =>
    createWishItem(childContext, childId, { title, icon, priceMinor, url: null, imageUri: null });
}

/** A price in another currency is entered with the same minor units: €24.99 becomes ¥2,499. */
export function addWishFromLink(slug: SampleProduct["slug"]): Action {
  return async ({ childContext, childId }) => {
    const { signal } = new AbortController();
    const fetched = await createWishItemFromLink(childContext, childId, getSamplePageUrl(slug), signal);
    if (fetched?.price.status !== "foreign") return;
    const { wishItem, price } = fetched;
    editWishItem(childContext, wishItem.id, { ...wishItem, priceMinor: parseAmount(price.amount, 2) });
  };
}
