import { createFormatter } from "../../src/text/createFormatter";

const TODAY = "2027-01-08";
const EURO = { code: "EUR", fractionDigits: 2 };
const formatter = createFormatter("en-GB", EURO, TODAY);

it.each([
  ["en-GB", "EUR", 2, 110_618, "€1,106.18"],
  ["de-DE", "EUR", 2, 110_618, "1.106,18\u00a0€"],
  ["en-US", "JPY", 0, 500, "¥500"],
  ["en-US", "JPY", 2, 250, "¥2.50"],
  ["en-GB", "KWD", 3, 5000, "KWD\u00a05.000"],
])(
  "in %s formats %s with %i digits and %i minor units as %s",
  (languageTag, code, fractionDigits, amountMinor, expectedText) => {
    expect(createFormatter(languageTag, { code, fractionDigits }, TODAY).formatMoney(amountMinor)).toBe(
      expectedText,
    );
  },
);

it.each([
  ["formatMoney", -0, "€0.00"],
  ["formatMoney", -500, "−€5.00"],
  ["formatSignedMoney", 500, "+€5.00"],
  ["formatSignedMoney", -500, "−€5.00"],
  ["formatSignedMoney", 0, "€0.00"],
  ["formatShortMoney", 500, "€5"],
  ["formatShortMoney", 550, "€5.50"],
  ["formatPercent", 0.025, "2.5%"],
] as const)("%s(%d) is %s", (methodName, value, expectedText) => {
  expect(formatter[methodName](value)).toBe(expectedText);
});

it.each([
  ["formatDate", "2027-01-05", "5 Jan"],
  ["formatDate", "2026-12-31", "31 Dec 2026"],
  ["formatDateWithYear", "2027-01-05", "5 Jan 2027"],
  ["formatRelativeDate", "2027-01-07", "Yesterday"],
  ["formatRelativeDate", "2027-01-08", "Today"],
  ["formatRelativeDate", "2027-01-09", "Tomorrow"],
  ["formatRelativeDate", "2027-01-10", "10 Jan"],
  ["formatMonth", "2027-01", "January 2027"],
  ["formatShortMonth", "2027-01", "Jan"],
] as const)("%s(%s) is %s", (methodName, value, expectedText) => {
  expect(formatter[methodName](value)).toBe(expectedText);
});

it("formats a date with its weekday", () => {
  // The comma depends on the ICU version.
  expect(formatter.formatDateWithWeekday("2027-01-08")).toMatch(/^Friday,? 8 January$/);
});

it("orders the parts of a date by locale", () => {
  expect(createFormatter("en-US", EURO, TODAY).formatDateWithYear("2027-01-05")).toBe("Jan 5, 2027");
});

it.each([
  ["en-GB", /^17:30$/],
  ["en-US", /^5:30\sPM$/],
])("uses the hour cycle of %s", (languageTag, expectedPattern) => {
  expect(createFormatter(languageTag, EURO, TODAY).formatTime(new Date("2027-01-08T17:30"))).toMatch(
    expectedPattern,
  );
});
