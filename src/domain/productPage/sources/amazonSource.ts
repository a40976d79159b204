import type { PageElement } from "../parsePage";
import type { PriceCandidate, ProductSource } from "./ProductSource";

interface AmazonFields {
  title: string;
  imageUrl: string;
  price: PriceCandidate;
}

const TITLE_ID = /^productTitle$/i;
const IMAGE_ID = /^(landingImage|imgBlkFront)$/i;
const PRICE_ID = /^(price_inside_buybox|newBuyBoxPrice|priceblock_(our|sale|deal)price)$/i;
const BUY_BOX_ID = /^corePrice(Display)?_/i;
const PRICE_CLASS = /(^|\s)a-price(\s|$)/i;
// Marks a struck-through list price or a price per unit.
const SECONDARY_PRICE_CLASS = /\ba-text-price\b/i;
const SCREEN_READER_CLASS = /\ba-offscreen\b/i;

/** Amazon has no structured price and no og:image. A price outside its buy box can be another product's. */
export function createAmazonSource(): ProductSource<AmazonFields> {
  let title = "";
  let imageUrl = "";
  let amount = "";
  let isInBuyBox = false;
  let isInPrice = false;

  function captureAmount(element: PageElement): void {
    element.captureText((text) => (amount ||= text));
  }

  function visitIdentifiedElement(element: PageElement): void {
    const id = element.getAttribute("id");
    if (TITLE_ID.test(id)) {
      element.captureText((text) => (title ||= text));
    } else if (IMAGE_ID.test(id)) {
      imageUrl ||= getImageUrl(element);
    } else if (PRICE_ID.test(id)) {
      captureAmount(element);
    } else if (!isInBuyBox && BUY_BOX_ID.test(id)) {
      isInBuyBox = true;
      element.onClose(() => (isInBuyBox = false));
    }
  }

  // A price is written twice. The screen-reader copy closes first and wins; when it is blank, the visual one remains.
  function visitBuyBoxElement(element: PageElement): void {
    const className = element.getAttribute("class");
    if (isInPrice) {
      if (SCREEN_READER_CLASS.test(className)) captureAmount(element);
    } else if (isPriceToPay(className)) {
      isInPrice = true;
      element.onClose(() => (isInPrice = false));
      captureAmount(element);
    }
  }

  return {
    visitElement(element): void {
      if (element.hasAttribute("id")) visitIdentifiedElement(element);
      if (isInBuyBox) visitBuyBoxElement(element);
    },
    getResult: () => ({ title, imageUrl, price: { amount, currency: "" } }),
  };
}

function isPriceToPay(className: string): boolean {
  if (!PRICE_CLASS.test(className)) return false;
  return /priceToPay/i.test(className) || !SECONDARY_PRICE_CLASS.test(className);
}

/** `src` comes last because it is often an inline placeholder. */
function getImageUrl(element: PageElement): string {
  const [dynamicImageUrl] = /https?:[^"]+/.exec(element.getAttribute("data-a-dynamic-image")) ?? [];
  return element.getAttribute("data-old-hires") || dynamicImageUrl || element.getAttribute("src");
}
