import { parseAmount, toDecimalText, validateAmount } from "../../src/domain/money";
import { matchErrorCode } from "../support/matchErrorCode";

describe("parseAmount", () => {
  it.each([
    ["80.60", 2, 8060],
    ["19.99", 2, 1999],
    ["1.15", 2, 115],
    ["0.29", 2, 29],
    [".5", 2, 50],
    ["5.", 2, 500],
    [" 14,99 ", 2, 1499],
    ["500", 0, 500],
    ["500.00", 0, 500],
    ["1.25", 3, 1250],
  ])("converts %j with %i fraction digits to %i", (text, fractionDigits, expectedMinor) => {
    expect(parseAmount(text, fractionDigits)).toBe(expectedMinor);
  });

  it.each(["", ".", "-5", "1e3", "1.2.3", "1.005", "99999999999999999999"])("returns null for %j", (text) => {
    expect(parseAmount(text, 2)).toBeNull();
  });
});

describe("validateAmount", () => {
  it.each([
    [1, 2],
    [9_999_999, 2],
    [1, 0],
    [200_000, 0],
    [9_999_999, 0],
    [10, 3],
    [99_999_990, 3],
  ])("accepts %i with %i fraction digits", (amountMinor, fractionDigits) => {
    expect(validateAmount(amountMinor, fractionDigits)).toBe(amountMinor);
  });

  it.each([
    [0, 2, "amount_required"],
    [-100, 2, "amount_required"],
    [1.5, 2, "amount_required"],
    [NaN, 2, "amount_required"],
    [9, 3, "amount_too_small"],
    [10_000_000, 2, "amount_too_large"],
    [10_000_000, 0, "amount_too_large"],
    [99_999_991, 3, "amount_too_large"],
  ] as const)("rejects %d with %i fraction digits as %s", (amountMinor, fractionDigits, code) => {
    expect(() => validateAmount(amountMinor, fractionDigits)).toThrow(matchErrorCode(code));
  });
});

describe("toDecimalText", () => {
  it.each([
    [1250, 2, "12.50"],
    [-5, 2, "-0.05"],
    [0, 2, "0.00"],
    [500, 0, "500"],
    [5000, 3, "5.000"],
  ])("writes %i with %i fraction digits as %s", (amountMinor, fractionDigits, expectedText) => {
    expect(toDecimalText(amountMinor, fractionDigits)).toBe(expectedText);
  });
});
