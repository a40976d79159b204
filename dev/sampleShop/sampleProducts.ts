const SAMPLE_SHOP_ORIGIN = "https://shop.example";

export const SAMPLE_PRODUCTS = [
  { slug: "toy-robot", title: "Toy Robot", offer: { price: "14.99", priceCurrency: "EUR" } },
  { slug: "art-set", title: "Art set", offer: { price: "24.99", priceCurrency: "EUR" } },
  { slug: "game-controller", title: "Game controller", offer: { price: "54.00", priceCurrency: "EUR" } },
  { slug: "mountain-bike", title: "Mountain bike", offer: { price: "180.00", priceCurrency: "EUR" } },
  { slug: "toy-rocket", title: "Toy rocket", offer: { price: "15.00", priceCurrency: "EUR" } },
  { slug: "headphones", title: "Headphones", offer: { price: "149.00", priceCurrency: "EUR" } },
  { slug: "dragon-book", title: "Dragon book", offer: null },
  { slug: "skateboard", title: "Skateboard", offer: { price: "45.00", priceCurrency: "USD" } },
] as const;

export type SampleProduct = (typeof SAMPLE_PRODUCTS)[number];

export function getSamplePageUrl(slug: string): string {
  return `${SAMPLE_SHOP_ORIGIN}/${slug}`;
}

export function getSampleImageUrl(slug: SampleProduct["slug"]): string {
  return `${SAMPLE_SHOP_ORIGIN}/images/${slug}.svg`;
}
