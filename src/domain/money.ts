import { ServiceError } from "./ServiceError";

const DECIMAL_PATTERN = /^(\d*)(?:[.,](\d*))?$/;

interface AmountLimits {
  minMinor: number;
  maxMinor: number;
}

/** An entered amount is 0.01 to 99,999.99, or 1 to 9,999,999 without fraction digits. */
export function getAmountLimits(fractionDigits: number): AmountLimits {
  const minMinor = 10 ** Math.max(fractionDigits - 2, 0);
  return { minMinor, maxMinor: 9_999_999 * minMinor };
}

export function validateAmount(amountMinor: number, fractionDigits: number): number {
  const { minMinor, maxMinor } = getAmountLimits(fractionDigits);
  if (!Number.isInteger(amountMinor) || amountMinor <= 0) {
    throw new ServiceError("amount_required", `amountMinor ${amountMinor} is not a positive integer`);
  }
  if (amountMinor < minMinor) {
    throw new ServiceError("amount_too_small", `amountMinor ${amountMinor} is below ${minMinor}`);
  }
  if (amountMinor > maxMinor) {
    throw new ServiceError("amount_too_large", `amountMinor ${amountMinor} exceeds ${maxMinor}`);
  }
  return amountMinor;
}

export function toMinorUnits(wholeUnits: number, fractionDigits: number): number {
  return wholeUnits * 10 ** fractionDigits;
}

/** The unit of presets and coin artwork: one whole unit, or 100 in a currency without fraction digits. */
export function getCoinMinor(fractionDigits: number): number {
  return fractionDigits === 0 ? 100 : toMinorUnits(1, fractionDigits);
}

/**
 * Converts an ungrouped decimal with either separator to minor units, without a float.
 * Returns null when `text` is not such a number or would need rounding.
 */
export function parseAmount(text: string, fractionDigits: number): number | null {
  const [, integerPart = "", fractionPart = ""] = DECIMAL_PATTERN.exec(text.trim()) ?? [];
  if (integerPart === "" && fractionPart === "") return null;
  if (/[1-9]/.test(fractionPart.slice(fractionDigits))) return null;
  const amountMinor = Number(integerPart + fractionPart.slice(0, fractionDigits).padEnd(fractionDigits, "0"));
  return Number.isSafeInteger(amountMinor) ? amountMinor : null;
}

/** The locale-independent decimal, such as `-12.50`. */
export function toDecimalText(amountMinor: number, fractionDigits: number): string {
  if (fractionDigits === 0) return String(amountMinor);
  const digits = String(Math.abs(amountMinor)).padStart(fractionDigits + 1, "0");
  return `${amountMinor < 0 ? "-" : ""}${digits.slice(0, -fractionDigits)}.${digits.slice(-fractionDigits)}`;
}

export function sumAmounts(records: readonly { amountMinor: number }[]): number {
  return records.reduce((totalMinor, record) => totalMinor + record.amountMinor, 0);
}
