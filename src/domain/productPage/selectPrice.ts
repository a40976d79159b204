import { findCurrency } from "../currency";
import { getCurrenciesForSymbol } from "./currencySymbols";
import { parseShopAmount } from "./parseShopAmount";
import type { PriceCandidate } from "./sources/ProductSource";

export interface ProductPrice {
  /** A positive plain decimal, such as "1106.18". */
  amount: string;
  /** An ISO 4217 code, possibly a withdrawn one, or null when the page states no currency. */
  currency: string | null;
}

const DEFAULT_FRACTION_DIGITS = 2;
const MAX_TOKEN_COUNT = 8;
const TOKEN_SEPARATOR = /[\s\d.,:'’*~+()/\u200e\u200f–—-]+/;

/** The first of `candidates` with a usable amount. `regions` decides among currencies that share a symbol. */
export function selectPrice(candidates: PriceCandidate[], regions: string[]): ProductPrice | null {
  const pageCurrencies = parseCurrencyField(candidates.find(({ currency }) => currency)?.currency ?? "");
  for (const candidate of candidates.filter(({ amount }) => amount !== "")) {
    const currency = selectCurrency(getPossibleCurrencies(candidate, pageCurrencies), regions);
    const fractionDigits = findCurrency(currency)?.fractionDigits ?? DEFAULT_FRACTION_DIGITS;
    const amount = parseShopAmount(candidate.amount, fractionDigits);
    if (amount !== null) return { amount, currency };
  }
  return null;
}

/** A price's own currency field or symbol comes first. `pageCurrencies` narrows it, or replaces an absent one. */
function getPossibleCurrencies({ amount, currency }: PriceCandidate, pageCurrencies: string[]): string[] {
  const fieldCurrencies = parseCurrencyField(currency);
  const ownCurrencies = fieldCurrencies.length > 0 ? fieldCurrencies : findCurrenciesInText(String(amount));
  if (ownCurrencies.length === 0) return pageCurrencies;
  const sharedCurrencies = ownCurrencies.filter((code) => pageCurrencies.includes(code));
  return sharedCurrencies.length > 0 ? sharedCurrencies : ownCurrencies;
}

/** Without a matching region the most common currency is taken, so that "$45" is never saved as €45. */
function selectCurrency(codes: string[], regions: string[]): string | null {
  // An ISO 4217 code starts with its country's ISO 3166 code.
  const regionalCodes = regions.flatMap((region) => codes.filter((code) => code.startsWith(region)));
  return regionalCodes[0] ?? codes[0] ?? null;
}

function parseCurrencyField(field: string): string[] {
  const text = field.toUpperCase();
  const codes = findCurrenciesInText(text);
  return codes.length === 0 && /^[A-Z]{3}$/.test(text) ? [text] : codes;
}

function findCurrenciesInText(text: string): string[] {
  const tokens = text.normalize("NFKC").split(TOKEN_SEPARATOR, MAX_TOKEN_COUNT).filter(Boolean);
  const code = tokens.map((token) => token.replace(/[$€£¥]/, "")).find((token) => findCurrency(token));
  if (code) return [code];
  // The joined tokens cover a symbol that has a space or a dot inside, such as "US $".
  return [tokens.join(""), ...tokens].map(getCurrenciesForSymbol).find((codes) => codes.length > 0) ?? [];
}
