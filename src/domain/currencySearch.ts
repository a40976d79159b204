import { CURRENCY_OPTIONS, findCurrency, getCurrency, type CurrencyOption } from "./currency";
import { toSearchText } from "./text";

/** Listed first, in this order, each with the informal names and symbols that ISO 4217 lacks. */
const ALIASES_BY_COMMON_CODE: Record<string, string> = {
  USD: "$ USA America",
  EUR: "€ Europe Holland",
  GBP: "£ UK British pounds England Scotland Wales",
  AUD: "$",
  CAD: "$",
  NZD: "$",
  CHF: "",
  JPY: "¥ Japanese",
  INR: "₹",
};

const COMMON_CODES = Object.keys(ALIASES_BY_COMMON_CODE);

const RANKED_OPTIONS = [
  ...COMMON_CODES.map(getCurrency),
  ...CURRENCY_OPTIONS.filter(({ code }) => !COMMON_CODES.includes(code)),
];

function getSearchText({ code, name, countries }: CurrencyOption): string {
  return toSearchText([code, `${name}s`, ...countries, ALIASES_BY_COMMON_CODE[code]].join(" "));
}

/** Matches code, name, country or alias. A currency whose code equals `query` comes first. */
export function searchCurrencies(query: string): CurrencyOption[] {
  const searchText = toSearchText(query);
  const exactMatch = findCurrency(searchText.toUpperCase());
  const otherMatches = RANKED_OPTIONS.filter(
    (option) => option !== exactMatch && getSearchText(option).includes(searchText),
  );
  return exactMatch ? [exactMatch, ...otherMatches] : otherMatches;
}
