import { getNextOccurrenceDate } from "../../src/domain/chore";
import { toDate } from "../../src/domain/localDate";

it.each([
  ["daily", "2027-01-08", "2027-01-08", "2027-01-09"],
  ["daily", "2026-12-29", "2027-01-08", "2027-01-09"],
  ["daily", "2027-01-08", "2027-01-07", "2027-01-09"],
  ["weekly", "2027-01-04", "2027-01-04", "2027-01-11"],
  ["weekly", "2027-01-04", "2027-01-08", "2027-01-11"],
  ["weekly", "2027-01-04", "2027-01-11", "2027-01-18"],
  ["none", "2027-01-08", "2027-01-08", null],
] as const)(
  "with repeat %s, available %s and finished %s, the next date is %s",
  (repeat, availableDate, finishDate, expectedDate) => {
    const finishedAt = toDate(finishDate).getTime();

    expect(getNextOccurrenceDate({ repeat, availableDate, finishedAt })).toBe(expectedDate);
  },
);
