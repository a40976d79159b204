import { getCurrency, getSuggestedCurrency } from "../../src/domain/currency";
import { searchCurrencies } from "../../src/domain/currencySearch";
import { matchErrorCode } from "../support/matchErrorCode";

it.each([
  ["JPY", 0],
  ["VND", 0],
  ["EUR", 2],
  ["KWD", 3],
])("gives %s %i fraction digits", (code, expectedDigits) => {
  expect(getCurrency(code).fractionDigits).toBe(expectedDigits);
});

it.each(["XAU", "XXX", "ZZZ"])("rejects the non-circulating code %s", (code) => {
  expect(() => getCurrency(code)).toThrow(matchErrorCode("unknown_currency"));
});

it.each([
  ["GBP", "GBP"],
  ["XXX", "EUR"],
  [null, "EUR"],
])("for the device currency %s suggests %s", (deviceCode, expectedCode) => {
  expect(getSuggestedCurrency(deviceCode).code).toBe(expectedCode);
});

it.each([
  [" yen ", "JPY"],
  ["germany", "EUR"],
  ["cote d’ivoire", "XOF"],
  ["ron", "RON"],
  ["UK", "GBP"],
  ["£", "GBP"],
  ["dollars", "USD"],
])("for the query %j lists %s first", (query, expectedCode) => {
  expect(searchCurrencies(query)[0]?.code).toBe(expectedCode);
});
