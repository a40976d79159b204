import { isNameConfirmed, suggestAgeView, validateBirthYear } from "../../src/domain/child";
import { matchErrorCode } from "../support/matchErrorCode";

const TODAY = "2027-01-08";

it.each([
  [2020, "young"],
  [2019, "standard"],
  [2015, "standard"],
  [2014, "teen"],
  [null, "standard"],
])("in 2027 gives the birth year %s the %s view", (birthYear, expectedView) => {
  expect(suggestAgeView(birthYear, TODAY)).toBe(expectedView);
});

it.each([null, 1997, 2027])("accepts the birth year %s", (birthYear) => {
  expect(validateBirthYear(birthYear, TODAY)).toBe(birthYear);
});

it.each([19, 1996, 2028, NaN])("rejects the birth year %d", (birthYear) => {
  expect(() => validateBirthYear(birthYear, TODAY)).toThrow(matchErrorCode("invalid_birth_year"));
});

it.each([
  [" zoË ", true],
  ["Zoe\u0308", true],
  ["Zo", false],
  ["", false],
])("compares the typed name %j with Zoë as %s", (typedName, isExpectedMatch) => {
  expect(isNameConfirmed("Zoë", typedName)).toBe(isExpectedMatch);
});
