import { getAmountLimits, parseAmount, toDecimalText } from "./money";

export type DigitKey = "0" | "1" | "2" | "3" | "4" | "5" | "6" | "7" | "8" | "9";
export type KeypadKey = DigitKey | "decimal" | "delete";

export interface AmountInput {
  /** The typed characters, with `.` as the separator in every locale. */
  text: string;
  /** True for a prefilled or preset value, which the next typed character replaces. */
  isPrefilled: boolean;
}

export function createAmountInput(amountMinor: number | null, fractionDigits: number): AmountInput {
  if (amountMinor === null) return { text: "", isPrefilled: false };
  return { text: toDecimalText(amountMinor, fractionDigits).replace(/\.0+$/, ""), isPrefilled: true };
}

/** Returns `input` itself when `key` would make it malformed or greater than the maximum amount. */
export function applyAmountKey(input: AmountInput, key: KeypadKey, fractionDigits: number): AmountInput {
  if (key === "delete") return { text: input.text.slice(0, -1), isPrefilled: false };
  const text = appendKey(input.isPrefilled ? "" : input.text, key);
  return isValidText(text, fractionDigits) ? { text, isPrefilled: false } : input;
}

/** Null while nothing is typed. */
export function getInputAmountMinor(input: AmountInput, fractionDigits: number): number | null {
  return parseAmount(input.text, fractionDigits);
}

/** How many trailing characters of the formatted number, separator included, have not been typed. */
export function countUntypedCharacters(input: AmountInput, fractionDigits: number): number {
  if (fractionDigits === 0) return 0;
  const [, fractionPart] = input.text.split(".");
  return fractionPart === undefined ? fractionDigits + 1 : fractionDigits - fractionPart.length;
}

function appendKey(text: string, key: DigitKey | "decimal"): string {
  if (key === "decimal") return `${text || "0"}.`;
  return text === "0" ? key : text + key;
}

function isValidText(text: string, fractionDigits: number): boolean {
  const [, fractionPart] = text.split(".");
  if (fractionPart !== undefined && (fractionDigits === 0 || fractionPart.length > fractionDigits)) {
    return false;
  }
  const amountMinor = parseAmount(text, fractionDigits);
  return amountMinor !== null && amountMinor <= getAmountLimits(fractionDigits).maxMinor;
}
