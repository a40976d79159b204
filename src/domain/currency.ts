import { data as isoCurrencies } from "currency-codes";
import { ServiceError } from "./ServiceError";

export interface Currency {
  /** ISO 4217 */
  code: string;
  fractionDigits: number;
}

export interface CurrencyOption extends Currency {
  name: string;
  countries: string[];
}

const DEFAULT_CURRENCY_CODE = "EUR";

// ISO 4217 also lists metals, bond-market units, indexed funds and test codes.
const NON_CIRCULATING_CODE = /^(XA[GU]|XB.|XDR|XP[DT]|XSU|XTS|XUA|XXX|BOV|CH[EW]|CLF|COU|MXV|USN|UY[IW])$/;

export const CURRENCY_OPTIONS: CurrencyOption[] = isoCurrencies
  .filter(({ code }) => !NON_CIRCULATING_CODE.test(code))
  .map(({ code, digits, currency, countries }) => ({
    code,
    fractionDigits: digits,
    name: currency,
    countries,
  }));

export function findCurrency(code: string | null): CurrencyOption | undefined {
  return CURRENCY_OPTIONS.find((option) => option.code === code);
}

export function getCurrency(code: string): CurrencyOption {
  const currency = findCurrency(code);
  if (!currency) {
    throw new ServiceError("unknown_currency", `code ${code} is not a circulating ISO 4217 currency`);
  }
  return currency;
}

export function getSuggestedCurrency(deviceCurrencyCode: string | null): CurrencyOption {
  return findCurrency(deviceCurrencyCode) ?? getCurrency(DEFAULT_CURRENCY_CODE);
}
