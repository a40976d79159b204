import type { Currency } from "./currency";
import { getAmountLimits, parseAmount } from "./money";

export type FetchedPrice =
  | { status: "found"; priceMinor: number }
  | { status: "missing" }
  | { status: "foreign"; amount: string; currencyCode: string };

/** A price that states no currency is taken to be in the household's. */
export function resolveFetchedPrice(
  price: { amount: string; currency: string | null } | null,
  householdCurrency: Currency,
): FetchedPrice {
  if (price === null) return { status: "missing" };
  if (price.currency !== null && price.currency !== householdCurrency.code) {
    return { status: "foreign", amount: price.amount, currencyCode: price.currency };
  }
  const priceMinor = parseAmount(price.amount, householdCurrency.fractionDigits);
  const { minMinor, maxMinor } = getAmountLimits(householdCurrency.fractionDigits);
  const isValid = priceMinor !== null && priceMinor >= minMinor && priceMinor <= maxMinor;
  return isValid ? { status: "found", priceMinor } : { status: "missing" };
}
