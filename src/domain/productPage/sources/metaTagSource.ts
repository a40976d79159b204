import type { PriceCandidate, ProductSource } from "./ProductSource";

interface MetaTagFields {
  title: string;
  locale: string;
  imageUrls: string[];
  fallbackImageUrls: string[];
  prices: PriceCandidate[];
}

const RELEVANT_KEY = /^(og|product|twitter):/;

/** Reads Open Graph, product and Twitter meta tags. The first non-empty value of a key wins. */
export function createMetaTagSource(): ProductSource<MetaTagFields> {
  const contentByKey = new Map<string, string>();
  const getContent = (key: string): string => contentByKey.get(key) ?? "";
  const getPrice = (prefix: string): PriceCandidate => ({
    amount: getContent(`${prefix}:amount`),
    currency: getContent(`${prefix}:currency`),
  });

  return {
    visitElement(element): void {
      if (element.tagName !== "meta") return;
      for (const attributeName of ["property", "name"]) {
        const key = element.getAttribute(attributeName).toLowerCase();
        if (RELEVANT_KEY.test(key) && !getContent(key)) {
          contentByKey.set(key, element.getAttribute("content"));
        }
      }
    },
    getResult: () => ({
      title: getContent("og:title"),
      locale: getContent("og:locale"),
      imageUrls: ["og:image", "og:image:secure_url", "og:image:url"].map(getContent),
      fallbackImageUrls: ["twitter:image", "twitter:image:src"].map(getContent),
      // During a sale, product:price holds the price before the reduction.
      prices: ["product:sale_price", "product:price", "og:price"].map(getPrice),
    }),
  };
}
