import { SAMPLE_ARTWORK } from "./sampleArtwork";
import { getSampleImageUrl, SAMPLE_PRODUCTS } from "./sampleProducts";

/** The SVG data URI for the `og:image` URL of a sample page. */
export function findSampleImage(url: string): string | undefined {
  const product = SAMPLE_PRODUCTS.find(({ slug }) => getSampleImageUrl(slug) === url);
  if (!product) return undefined;
  const { backgroundColor, shapes } = SAMPLE_ARTWORK[product.slug];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="480" viewBox="0 0 240 240">
    <rect width="240" height="240" fill="${backgroundColor}"/>
    <circle cx="120" cy="120" r="96" fill="#fff" opacity=".45"/>
    <g stroke-linecap="round" stroke-linejoin="round">${shapes}</g>
  </svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}
