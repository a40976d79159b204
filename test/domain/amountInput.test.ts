import {
  applyAmountKey,
  countUntypedCharacters,
  createAmountInput,
  getInputAmountMinor,
} from "../../src/domain/amountInput";

const KEY_BY_CHARACTER = { ".": "decimal", "<": "delete" };

/** Presses one key per character: `.` is the decimal key and `<` the delete key. */
function typeKeys(characters, { fractionDigits = 2, initialAmountMinor = null } = {}) {
  return [...characters].reduce(
    (input, character) => applyAmountKey(input, KEY_BY_CHARACTER[character] ?? character, fractionDigits),
    createAmountInput(initialAmountMinor, fractionDigits),
  );
}

describe("applyAmountKey", () => {
  it.each([
    ["appends digits", "125", "125"],
    ["drops leading zeros", "007", "7"],
    ["prefixes a leading separator with zero", ".5", "0.5"],
    ["ignores a second separator", "1.2.3", "1.23"],
    ["ignores a third fraction digit", "1.230", "1.23"],
    ["accepts the maximum amount", "99999.99", "99999.99"],
    ["ignores a digit that exceeds the maximum amount", "123456", "12345"],
    ["deletes the last character", "1.5<<", "1"],
    ["ignores delete on an empty input", "<", ""],
  ])("%s", (_title, characters, expectedText) => {
    expect(typeKeys(characters).text).toBe(expectedText);
  });

  it("ignores the separator in a currency without fraction digits", () => {
    expect(typeKeys("5.", { fractionDigits: 0 }).text).toBe("5");
  });

  it("accepts seven digits in a currency without fraction digits", () => {
    expect(typeKeys("12345678", { fractionDigits: 0 }).text).toBe("1234567");
  });

  it("replaces a prefilled amount from the first digit", () => {
    expect(typeKeys("73", { initialAmountMinor: 1050 }).text).toBe("73");
  });

  it("edits a prefilled amount after delete", () => {
    expect(typeKeys("<5", { initialAmountMinor: 1050 }).text).toBe("10.55");
  });
});

describe("getInputAmountMinor", () => {
  it.each([
    ["", null],
    ["0", 0],
    [".5", 50],
    ["5.", 500],
    ["19.99", 1999],
  ])("converts %j to %j", (characters, expectedAmountMinor) => {
    expect(getInputAmountMinor(typeKeys(characters), 2)).toBe(expectedAmountMinor);
  });

  it.each([
    [1000, 0],
    [1000, 2],
    [1005, 2],
    [1050, 3],
  ])("preserves a prefilled amountMinor of %i with %i fraction digits", (amountMinor, fractionDigits) => {
    expect(getInputAmountMinor(createAmountInput(amountMinor, fractionDigits), fractionDigits)).toBe(
      amountMinor,
    );
  });
});

describe("countUntypedCharacters", () => {
  it.each([
    ["10", 2, 3],
    ["10.", 2, 2],
    ["10.5", 2, 1],
    ["10.50", 2, 0],
    ["10", 0, 0],
  ])("for %j with %i fraction digits is %i", (characters, fractionDigits, expectedCount) => {
    expect(countUntypedCharacters(typeKeys(characters, { fractionDigits }), fractionDigits)).toBe(
      expectedCount,
    );
  });
});
