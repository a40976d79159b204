import { toPlainText } from "../parsePage";
import { createUrlScorer, type UrlScorer } from "./createUrlScorer";
import {
  getChildNodes,
  getText,
  hasType,
  MAX_SCRIPT_LENGTH,
  parseJsonLd,
  type JsonLdNode,
} from "./jsonLdNodes";
import { getOfferPrices, type OfferPrices } from "./jsonLdOffers";
import type { ProductSource } from "./ProductSource";

interface JsonLdFields extends OfferPrices {
  title: string;
  imageUrls: string[];
}

const MAX_ITEM_COUNT = 50;
const SCRIPT_TYPE = /^application\/ld\+json/i;
const PRODUCT_TYPE = /\b(individual)?product(group|model)?$/i;
const OTHER_PURCHASABLE_TYPE = /\b(book|(video)?game|movie|musicalbum|(music|sports|theater)?event)$/i;

/** Reads the page's main schema.org item from its JSON-LD scripts. */
export function createJsonLdSource(pageUrl: string): ProductSource<JsonLdFields> {
  const items: JsonLdNode[] = [];

  function readScript(script: string): void {
    const newItems = parseJsonLd(script).filter(
      (node) => hasType(node, PRODUCT_TYPE) || hasType(node, OTHER_PURCHASABLE_TYPE),
    );
    items.push(...newItems.slice(0, MAX_ITEM_COUNT - items.length));
  }

  return {
    visitElement(element): void {
      if (element.tagName === "script" && SCRIPT_TYPE.test(element.getAttribute("type"))) {
        element.captureText(readScript, MAX_SCRIPT_LENGTH);
      }
    },
    getResult: () => getFields(items, createUrlScorer(pageUrl)),
  };
}

function getFields(items: JsonLdNode[], scoreUrl: UrlScorer): JsonLdFields {
  const products = items.filter((item) => hasType(item, PRODUCT_TYPE));
  const hasProduct = products.length > 0;
  const nodes = selectMainItemNodes(hasProduct ? products : items, scoreUrl);
  const { prices, fallbackPrices } = getOfferPrices(nodes, scoreUrl);
  return {
    title: toPlainText(nodes.map(getName).find(Boolean) ?? ""),
    imageUrls: [...nodes, ...getChildNodes(nodes, "hasvariant").slice(0, 1)].map(getImageUrl),
    prices: hasProduct ? prices : [],
    fallbackPrices: hasProduct ? fallbackPrices : [...prices, ...fallbackPrices],
  };
}

/**
 * The main item is the one with the page's URL, or else the first. Review plugins describe it again in a node
 * of their own, so nodes with the same name are included; other items are recommendations.
 */
function selectMainItemNodes(items: JsonLdNode[], scoreUrl: UrlScorer): JsonLdNode[] {
  const scores = items.map(scoreUrl);
  const mainItem = items[scores.indexOf(Math.max(...scores))];
  if (!mainItem) return [];
  const mainName = getName(mainItem).toLowerCase();
  const isSameItem = (item: JsonLdNode): boolean =>
    mainName === "" || getName(item).toLowerCase() === mainName || scoreUrl(item) > 0;
  return [mainItem, ...items.filter((item) => item !== mainItem && isSameItem(item))];
}

function getName(node: JsonLdNode): string {
  return getText(node, "name");
}

function getImageUrl(node: JsonLdNode): string {
  const [imageObject] = getChildNodes([node], "image");
  return imageObject
    ? getText(imageObject, "url") || getText(imageObject, "contenturl")
    : getText(node, "image");
}
