import { extractProduct } from "../../../src/domain/productPage/extractProduct";

export const PAGE_URL = "https://shop.example/toys/robot";

export function buildMetaTag(property: string, content: string) {
  return `<meta property="${property}" content="${content}">`;
}

export function buildPriceTags(amount: string, currency = "", prefix = "product:price") {
  return buildMetaTag(`${prefix}:amount`, amount) + buildMetaTag(`${prefix}:currency`, currency);
}

/** A string is inserted as it is, so that it can be invalid JSON. */
export function buildJsonLd(json: object | string) {
  return `<script type="application/ld+json">${typeof json === "string" ? json : JSON.stringify(json)}</script>`;
}

export function buildProduct(overrides: object = {}) {
  return { "@type": "Product", name: "Toy Robot", offers: { price: "14.99" }, ...overrides };
}

export function extractFromMarkup(markup: string, pageUrl = PAGE_URL) {
  return extractProduct(`<title>Toy Robot</title>${markup}`, pageUrl);
}

export async function extractPrice(markup: string, pageUrl = PAGE_URL) {
  const product = await extractFromMarkup(markup, pageUrl);
  if (!product) throw new Error(`extractProduct returned null for pageUrl ${pageUrl}`);
  return product.price;
}

export async function extractAmount(markup: string, pageUrl = PAGE_URL) {
  return (await extractPrice(markup, pageUrl))?.amount ?? null;
}
