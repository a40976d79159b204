import { toDecimalText } from "../money";

const MAX_AMOUNT_TEXT_LENGTH = 80;
const NUMBER_PATTERN = /\d(?:[\d.,'’ ]*\d)?/g;
const PLAIN_DECIMAL = /^(\d+)(?:[.,](\d+))?$/;
// Groups of two digits are Indian lakhs and crores. The decimal separator differs from the group separator.
const GROUPED_DECIMAL = /^([1-9]\d{0,2}([.,'’ ])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d+))?$/;
const DOT_AND_THREE_DIGITS = /^[1-9]\d{0,2}\.\d{3}$/;
const COMMA_AND_THREE_DIGITS = /^[1-9]\d{0,2},\d{3}$/;

/**
 * Converts a shop's price to a plain decimal, rounded to `fractionDigits` as the shop displays it.
 * Returns null unless `amount` holds exactly one positive, unambiguous number.
 */
export function parseShopAmount(amount: string | number, fractionDigits: number): string | null {
  const decimalText = typeof amount === "number" ? String(amount) : findDecimalText(amount, fractionDigits);
  const [, integerPart, fractionPart = ""] = PLAIN_DECIMAL.exec(decimalText ?? "") ?? [];
  if (integerPart === undefined) return null;
  const truncatedMinor = Number(
    integerPart + fractionPart.slice(0, fractionDigits).padEnd(fractionDigits, "0"),
  );
  const amountMinor = truncatedMinor + (fractionPart.charAt(fractionDigits) >= "5" ? 1 : 0);
  return amountMinor > 0 && Number.isSafeInteger(amountMinor)
    ? toDecimalText(amountMinor, fractionDigits)
    : null;
}

/** The only number in `amountText`, without group separators. */
function findDecimalText(amountText: string, fractionDigits: number): string | null {
  const text = amountText
    .replace(/\s+/g, " ")
    .replace(/ ?([.,]) ?/g, "$1")
    .trim()
    .replace(/^([$€£]?)\.(?=\d)/, (_match, symbol: string) => `${symbol}0.`);
  if (text.length > MAX_AMOUNT_TEXT_LENGTH || /^[-−]/.test(text)) return null;
  const [numberText, ...otherNumbers] = text.match(NUMBER_PATTERN) ?? [];
  if (numberText === undefined || otherNumbers.length > 0) return null;

  if (fractionDigits === 3 && PLAIN_DECIMAL.test(numberText)) {
    // "25,000" is 25 dinars in Tunisia and 25000 in Iraq.
    return COMMA_AND_THREE_DIGITS.test(numberText) ? null : numberText;
  }
  // "1.299 €" is formatted for display and so is grouped, but a bare "14.990" can be either 14.99 or 14990.
  if (fractionDigits > 0 && DOT_AND_THREE_DIGITS.test(text)) return null;
  const [, integerPart, , fractionPart = "0"] = GROUPED_DECIMAL.exec(numberText) ?? [];
  return integerPart ? `${integerPart.replace(/\D/g, "")}.${fractionPart}` : numberText;
}
