import { getChildNodes, getText, hasType, type JsonLdNode } from "./jsonLdNodes";
import type { PriceCandidate } from "./ProductSource";
import type { UrlScorer } from "./createUrlScorer";

export interface OfferPrices {
  /** From `offers.price`. */
  prices: PriceCandidate[];
  /** From `priceSpecification` and `lowPrice`. */
  fallbackPrices: PriceCandidate[];
}

const MAX_CANDIDATE_COUNT = 10;
const REFERENCE_PRICE_TYPE = /ListPrice|StrikethroughPrice|SRP/i;
const SURCHARGE_TYPE = /ChargeSpecification$/i;

/** The prices of a product and its variants, starting with the variant that the page's URL selects. */
export function getOfferPrices(products: JsonLdNode[], scoreUrl: UrlScorer): OfferPrices {
  const offers = getOffers(products, scoreUrl).slice(0, MAX_CANDIDATE_COUNT);
  const specifications = getChildNodes(offers, "pricespecification")
    .filter(isSellingPrice)
    .slice(0, MAX_CANDIDATE_COUNT);
  return {
    prices: offers.map((offer) => getPrice(offer, "price")),
    fallbackPrices: [
      ...specifications.map((specification) => getPrice(specification, "price")),
      ...offers.map((offer) => getPrice(offer, "lowprice")),
    ],
  };
}

function getOffers(products: JsonLdNode[], scoreUrl: UrlScorer): JsonLdNode[] {
  const variants = getChildNodes(products, "hasvariant");
  const productScore = Math.max(...products.map(scoreUrl));
  const selectedVariant = variants.find(
    (variant) => variant.has("offers") && scoreUrl(variant) > productScore,
  );
  const offers = getChildNodes(selectedVariant ? [selectedVariant] : [...products, ...variants], "offers");
  // An AggregateOffer can list its individual offers.
  return [...offers, ...getChildNodes(offers, "offers")]
    .map((offer) => ({ offer, score: scoreUrl(offer) }))
    .sort((left, right) => right.score - left.score)
    .map(({ offer }) => offer);
}

function isSellingPrice(specification: JsonLdNode): boolean {
  return (
    !REFERENCE_PRICE_TYPE.test(getText(specification, "pricetype")) &&
    !hasType(specification, SURCHARGE_TYPE) &&
    !specification.has("validformembertier")
  );
}

function getPrice(node: JsonLdNode, property: string): PriceCandidate {
  const value = node.get(property);
  return {
    amount: typeof value === "number" ? value : getText(node, property),
    currency: getText(node, "pricecurrency"),
  };
}
