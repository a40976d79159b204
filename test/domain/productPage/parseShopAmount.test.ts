import { parseAmount } from "../../../src/domain/money";
import { parseShopAmount } from "../../../src/domain/productPage/parseShopAmount";

describe("parseShopAmount", () => {
  it.each([
    ["14,99", 1499],
    ["14.99", 1499],
    [" €14.99 ", 1499],
    ["1,106.18", 110618],
    ["1.106,18", 110618],
    ["1 106,18", 110618],
  ])("reads %j as %i minor units", (text, expectedMinor) => {
    expect(parseAmount(parseShopAmount(text, 2) ?? "", 2)).toBe(expectedMinor);
  });

  it.each([
    ["15", "15.00"],
    ["19,-", "19.00"],
    ["$.99", "0.99"],
    ["0.990", "0.99"],
    ["14.9900", "14.99"],
    ["65.838332", "65.84"],
    ["1,299", "1299.00"],
    ["1.299 €", "1299.00"],
    ["1.299.000", "1299000.00"],
    ["1\u202f106,18\u00a0€", "1106.18"],
    ["CHF 1’299.50", "1299.50"],
    ["Rs. 1,23,456", "123456.00"],
    ["EUR 15 . 49", "15.49"],
    [19.990000000000002, "19.99"],
    [1.299, "1.30"],
  ])("converts %j to %s", (amount, expectedAmount) => {
    expect(parseShopAmount(amount, 2)).toBe(expectedAmount);
  });

  it.each([
    ["14.990", 0, "14990"],
    ["1500.00", 0, "1500"],
    ["14.990", 3, "14.990"],
    ["1,014.990", 3, "1014.990"],
  ])("converts %j with %i fraction digits to %s", (text, fractionDigits, expectedAmount) => {
    expect(parseShopAmount(text, fractionDigits)).toBe(expectedAmount);
  });

  it.each([
    ["14.990", 2],
    ["25,000", 3],
  ])("returns null for %j, which is ambiguous with %i fraction digits", (text, fractionDigits) => {
    expect(parseShopAmount(text, fractionDigits)).toBeNull();
  });

  it.each([
    "",
    "Free",
    "0",
    "0,00 €",
    "-5.00",
    "Was £20, now £15",
    "14 99",
    "1.2.3",
    "9".repeat(20),
    0,
    -5,
    1e21,
  ])("returns null for %j", (amount) => {
    expect(parseShopAmount(amount, 2)).toBeNull();
  });
});
