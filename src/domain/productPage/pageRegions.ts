import { parseHttpUrl } from "./productUrl";

// A bare .co is sold as a generic domain; Colombian shops use .com.co.
const COUNTRY_DOMAIN = /(?:\.com\.|\.(?!co$))([a-z]{2})$/;
const REGION_BY_LANGUAGE = new Map([
  ["DA", "DK"],
  ["IS", "IS"],
  ["JA", "JP"],
  ["NB", "NO"],
  ["NN", "NO"],
  ["NO", "NO"],
  ["SV", "SE"],
  ["ZH", "CN"],
]);

/** The ISO 3166 regions that a page points to. The host comes first, since many templates keep `en-US`. */
export function getPageRegions(pageUrl: string, locales: string[]): string[] {
  const hostRegion = COUNTRY_DOMAIN.exec(parseHttpUrl(pageUrl)?.hostname ?? "")?.[1]?.toUpperCase();
  return [hostRegion, ...locales.map(findLocaleRegion)].filter((region) => region !== undefined);
}

function findLocaleRegion(locale: string): string | undefined {
  const [language = "", ...subtags] = locale.toUpperCase().split(/[-_]/);
  return subtags.find((subtag) => subtag.length === 2) ?? REGION_BY_LANGUAGE.get(language);
}
