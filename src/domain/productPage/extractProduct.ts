import { getPageRegions } from "./pageRegions";
import { parsePage } from "./parsePage";
import { parseHttpUrl } from "./productUrl";
import { selectPrice, type ProductPrice } from "./selectPrice";
import { createAmazonSource } from "./sources/amazonSource";
import { createBotWallSource, isErrorTitle } from "./sources/botWallSource";
import { createDocumentSource } from "./sources/documentSource";
import { createJsonLdSource } from "./sources/jsonLdSource";
import { createMetaTagSource } from "./sources/metaTagSource";
import { createMicrodataSource } from "./sources/microdataSource";

export interface ExtractedProduct {
  title: string;
  /** Absolute and http(s). */
  imageUrl: string | null;
  price: ProductPrice | null;
}

/** Resolves to null for a page with no title, an error page or a bot wall. `pageUrl` is the URL after redirects. */
export async function extractProduct(html: string, pageUrl: string): Promise<ExtractedProduct | null> {
  const sources = {
    amazon: createAmazonSource(),
    botWall: createBotWallSource(),
    document: createDocumentSource(),
    jsonLd: createJsonLdSource(pageUrl),
    metaTags: createMetaTagSource(),
    microdata: createMicrodataSource(),
  };
  const sourceList = Object.values(sources);
  await parsePage(html, (element) => sourceList.forEach((source) => source.visitElement(element)));
  const amazon = sources.amazon.getResult();
  const document = sources.document.getResult();
  const jsonLd = sources.jsonLd.getResult();
  const metaTags = sources.metaTags.getResult();
  const microdata = sources.microdata.getResult();

  // Amazon's <title> is its product title wrapped in the shop's name and a department.
  const title = selectTitle([metaTags.title, amazon.title, document.title, jsonLd.title, microdata.title]);
  const imageUrl = selectImageUrl(
    [
      ...metaTags.imageUrls,
      amazon.imageUrl,
      ...jsonLd.imageUrls,
      microdata.imageUrl,
      ...metaTags.fallbackImageUrls,
    ],
    pageUrl,
  );
  const price = selectPrice(
    [...jsonLd.prices, ...metaTags.prices, ...jsonLd.fallbackPrices, microdata.price, amazon.price],
    getPageRegions(pageUrl, [document.locale, metaTags.locale]),
  );

  if (title === null) return null;
  const hasProductMarkup = Boolean(price || amazon.title || jsonLd.title || microdata.title);
  const isErrorPage = isErrorTitle(title) || (imageUrl === null && sources.botWall.getResult());
  return isErrorPage && !hasProductMarkup ? null : { title, imageUrl, price };
}

function selectTitle(candidates: string[]): string | null {
  return candidates.map((text) => text.replace(/\s+/g, " ").trim()).find(Boolean) ?? null;
}

function selectImageUrl(candidates: string[], pageUrl: string): string | null {
  for (const candidate of candidates.filter(Boolean)) {
    const url = parseHttpUrl(candidate, pageUrl);
    if (url) return url.href;
  }
  return null;
}
