import { resolveFetchedPrice, type FetchedPrice } from "../../domain/fetchedPrice";
import { extractProduct, type ExtractedProduct } from "../../domain/productPage/extractProduct";
import { findProductUrl, upgradeToHttps } from "../../domain/productPage/productUrl";
import { ServiceError } from "../../domain/ServiceError";
import { MAX_TEXT_LENGTH, truncateText } from "../../domain/text";
import type { WishItem } from "../../domain/wishItem";
import { listActiveWishItems } from "../../repositories/wishItems";
import { assertOwnerOrParent } from "../auth/authorization";
import type { ServiceContext } from "../context";
import { getDisplayCurrency } from "../household/currency";
import { createWishItem } from "./wishCommands";

interface FetchedWishItem {
  wishItem: WishItem;
  price: FetchedPrice;
}

async function fetchProduct(
  context: ServiceContext,
  url: string,
  signal: AbortSignal,
): Promise<ExtractedProduct | null> {
  const page = await context.adapters.pageFetcher.fetchPage(upgradeToHttps(url), signal);
  return extractProduct(page.html, page.finalUrl);
}

/** Null on failure: the item is then saved with an icon. */
async function downloadProductImage(
  context: ServiceContext,
  imageUrl: string | null,
  signal: AbortSignal,
): Promise<string | null> {
  if (imageUrl === null) return null;
  return context.adapters.imageStorage.downloadImage(upgradeToHttps(imageUrl), signal).catch(() => null);
}

/** Resolves to null, and saves nothing, when `signal` is aborted. */
export async function createWishItemFromLink(
  context: ServiceContext,
  childId: string,
  pastedText: string,
  signal: AbortSignal,
): Promise<FetchedWishItem | null> {
  assertOwnerOrParent(context.session, childId);
  const url = findProductUrl(pastedText);
  if (url === null) throw new ServiceError("url_required", "pastedText contains no http(s) URL");
  if (listActiveWishItems(context.database, childId).some((wishItem) => wishItem.url === url)) {
    throw new ServiceError(
      "url_already_listed",
      `childId ${childId} has an active wish item with url ${url}`,
    );
  }

  const product = await fetchProduct(context, url, signal).catch(() => null);
  if (signal.aborted) return null;
  if (product === null) throw new ServiceError("page_unreachable", `url ${url} did not return a usable page`);

  const imageUri = await downloadProductImage(context, product.imageUrl, signal);
  if (signal.aborted) return null;

  const price = resolveFetchedPrice(product.price, getDisplayCurrency(context));
  const wishItem = createWishItem(context, childId, {
    title: truncateText(product.title, MAX_TEXT_LENGTH),
    priceMinor: price.status === "found" ? price.priceMinor : null,
    url,
    imageUri,
    icon: "gift",
  });
  return { wishItem, price };
}
