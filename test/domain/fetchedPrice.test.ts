import { resolveFetchedPrice } from "../../src/domain/fetchedPrice";

it.each([
  ["14.99", "EUR", { status: "found", priceMinor: 1499 }],
  ["14.99", null, { status: "found", priceMinor: 1499 }],
  ["14.99", "USD", { status: "foreign", amount: "14.99", currencyCode: "USD" }],
  ["0.00", "EUR", { status: "missing" }],
  ["100000", "EUR", { status: "missing" }],
])("in a EUR household resolves %s with the currency %s to %j", (amount, currency, expectedPrice) => {
  expect(resolveFetchedPrice({ amount, currency }, { code: "EUR", fractionDigits: 2 })).toEqual(
    expectedPrice,
  );
});
