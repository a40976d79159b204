import { truncateText, validateText } from "../../src/domain/text";
import { matchErrorCode } from "../support/matchErrorCode";

describe("validateText", () => {
  it("counts code points after trimming", () => {
    expect(validateText("name", `  ${"🐷".repeat(30)}  `)).toBe("🐷".repeat(30));
  });

  it("joins pasted lines with a space", () => {
    expect(validateText("note", "From\r\nGrandma\n")).toBe("From Grandma");
  });

  it.each([0, 80])("accepts a note of %i characters", (length) => {
    expect(validateText("note", "a".repeat(length))).toHaveLength(length);
  });

  it.each([
    ["name", 0, "name_required"],
    ["name", 31, "name_too_long"],
    ["title", 0, "title_required"],
    ["title", 81, "title_too_long"],
    ["reason", 0, "reason_required"],
    ["reason", 81, "reason_too_long"],
    ["declineReason", 81, "reason_too_long"],
    ["note", 81, "note_too_long"],
  ] as const)("rejects a %s of %i characters as %s", (field, length, code) => {
    expect(() => validateText(field, ` ${"a".repeat(length)} `)).toThrow(matchErrorCode(code));
  });
});

describe("truncateText", () => {
  it.each([
    ["Robot", "Robot"],
    ["Toy Robot", "Toy…"],
    ["🐷🐷🐷🐷🐷🐷", "🐷🐷🐷🐷…"],
  ])("limits %s to five code points as %s", (text, expectedText) => {
    expect(truncateText(text, 5)).toBe(expectedText);
  });
});
