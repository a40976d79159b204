import { CAPTCHA_URL } from "./sampleLinks";
import { getSampleImageUrl, getSamplePageUrl, SAMPLE_PRODUCTS, type SampleProduct } from "./sampleProducts";

const CAPTCHA_PAGE = `<!doctype html>
<html lang="en">
  <head><title>Sample Shop</title></head>
  <body>
    <form action="/captcha/verify"><label>Type the characters you see <input name="answer"></label></form>
  </body>
</html>`;

function renderProductPage({ slug, title, offer }: SampleProduct): string {
  const jsonLd = {
    "@context": "https://schema.org",
    "@type": "Product",
    name: title,
    offers: offer ? [{ "@type": "Offer", ...offer }] : [],
  };
  return `<!doctype html>
<html lang="en">
  <head>
    <title>${title} | Sample Shop</title>
    <meta property="og:title" content="${title}">
    <meta property="og:image" content="${getSampleImageUrl(slug)}">
    <script type="application/ld+json">${JSON.stringify(jsonLd)}</script>
  </head>
  <body><h1>${title}</h1></body>
</html>`;
}

/** HTML by URL. The timeout and offline links have no entry. */
export const SAMPLE_PAGES: ReadonlyMap<string, string> = new Map([
  ...SAMPLE_PRODUCTS.map((product) => [getSamplePageUrl(product.slug), renderProductPage(product)] as const),
  [CAPTCHA_URL, CAPTCHA_PAGE],
]);
