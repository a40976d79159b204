import type { PageElement } from "../parsePage";
import type { PriceCandidate, ProductSource } from "./ProductSource";

interface MicrodataFields {
  title: string;
  imageUrl: string;
  price: PriceCandidate;
}

/** "unrelated" covers other products, reviews, sellers and shipping rates, with everything inside them. */
type Scope = "page" | "product" | "offer" | "unrelated";

const PRICE_PROPERTIES = ["price", "lowprice", "pricecurrency"];
const PROPERTIES_BY_SCOPE: Record<Scope, string[]> = {
  page: PRICE_PROPERTIES,
  product: ["name", "image", ...PRICE_PROPERTIES],
  offer: PRICE_PROPERTIES,
  unrelated: [],
};

const PRODUCT_TYPE = /\b(individual)?product(group|model)?\b/i;
const OFFER_TYPE = /\b((aggregate)?offer|(unit)?pricespecification)\b/i;
const LIST_TYPE = /\b(itemlist|offercatalog)\b/i;

/** Reads the schema.org microdata of the first product that is not part of a list. */
export function createMicrodataSource(): ProductSource<MicrodataFields> {
  const valueByProperty = new Map<string, string>();
  const scopes: Scope[] = [];
  let hasFoundProduct = false;
  const getValue = (property: string): string => valueByProperty.get(property) ?? "";

  function classifyScope(element: PageElement, parentScope: Scope): Scope {
    const itemType = element.getAttribute("itemtype");
    if (parentScope === "unrelated" || LIST_TYPE.test(itemType)) return "unrelated";
    if (OFFER_TYPE.test(itemType) || getProperties(element).includes("hasvariant")) return "offer";
    if (parentScope !== "page") return "unrelated";
    if (!PRODUCT_TYPE.test(itemType)) return "page";
    return hasFoundProduct ? "unrelated" : "product";
  }

  // A price that precedes the product belongs to a basket or a banner.
  function startProduct(): void {
    hasFoundProduct = true;
    valueByProperty.delete("price");
    valueByProperty.delete("lowprice");
  }

  function readProperty(element: PageElement, property: string): void {
    const setValue = (value: string): void => {
      if (!getValue(property)) valueByProperty.set(property, value);
    };
    const content = element.getAttribute("content");
    if (content) setValue(content);
    else if (property === "image") setValue(element.getAttribute("src") || element.getAttribute("href"));
    else element.captureText(setValue);
  }

  return {
    visitElement(element): void {
      const scope = scopes.at(-1) ?? "page";
      if (element.hasAttribute("itemtype")) {
        const innerScope = classifyScope(element, scope);
        if (innerScope === "product") startProduct();
        scopes.push(innerScope);
        element.onClose(() => scopes.pop());
      } else if (element.hasAttribute("itemprop")) {
        for (const property of getProperties(element)) {
          if (PROPERTIES_BY_SCOPE[scope].includes(property)) readProperty(element, property);
        }
      }
    },
    getResult: () => ({
      title: getValue("name"),
      imageUrl: getValue("image"),
      price: { amount: getValue("price") || getValue("lowprice"), currency: getValue("pricecurrency") },
    }),
  };
}

function getProperties(element: PageElement): string[] {
  return element.getAttribute("itemprop").toLowerCase().split(/\s+/);
}
