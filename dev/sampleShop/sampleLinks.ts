import { getSamplePageUrl, SAMPLE_PRODUCTS } from "./sampleProducts";

export const TIMEOUT_URL = getSamplePageUrl("slow-shop");
export const CAPTCHA_URL = getSamplePageUrl("captcha");

export const SAMPLE_LINKS: { label: string; url: string }[] = [
  ...SAMPLE_PRODUCTS.map(({ slug, title, offer }) => ({
    label: `${title}, ${offer ? `${offer.priceCurrency} ${offer.price}` : "no price"}`,
    url: getSamplePageUrl(slug),
  })),
  { label: "Timeout", url: TIMEOUT_URL },
  { label: "Offline", url: getSamplePageUrl("offline") },
  { label: "Captcha", url: CAPTCHA_URL },
];
