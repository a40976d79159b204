/** @jest-environment ./test/setup/TimeZoneEnvironment.js */
import { shiftDate } from "../../src/domain/localDate";
import { runCatchUp } from "../../src/services/catchUp";
import { getChoreGroups } from "../../src/services/chores/choreQueries";
import { markChoreDone } from "../../src/services/chores/choreWorkflow";
import { getToday } from "../../src/services/context";
import { saveInterestRule } from "../../src/services/payments/interestRules";
import { saveReminderPreferences } from "../../src/services/reminders";
import { createFormatter } from "../../src/text/createFormatter";
import { createParentContext } from "../support/contexts";
import { insertAllowanceRule, insertChild, insertChore, insertTransaction } from "../support/factories";
import { getTransactionDates, getTransactions } from "../support/queries";

declare function setTimeZone(timeZone: string): void;

const HOUR_MS = 60 * 60 * 1000;

async function createFamilyOn(date: string) {
  const context = await createParentContext();
  context.adapters.clock.setDate(date);
  return { context, clock: context.adapters.clock, childId: insertChild(context) };
}

// The dates of a row are consecutive Sundays. Santiago skips midnight itself.
describe.each([
  ["Europe/Berlin", "2027-03-21", "2027-03-28", "2027-04-04", 23],
  ["Europe/Berlin", "2027-10-24", "2027-10-31", "2027-11-07", 25],
  ["Australia/Sydney", "2027-03-28", "2027-04-04", "2027-04-11", 25],
  ["Australia/Sydney", "2027-09-26", "2027-10-03", "2027-10-10", 23],
  ["America/Los_Angeles", "2027-03-07", "2027-03-14", "2027-03-21", 23],
  ["America/Los_Angeles", "2027-10-31", "2027-11-07", "2027-11-14", 25],
  ["America/Santiago", "2024-09-01", "2024-09-08", "2024-09-15", 23],
])("in %s from %s, across the change on %s", (timeZone, startDate, changeDate, endDate, dayLengthHours) => {
  beforeEach(() => setTimeZone(timeZone));

  it(`runs in a zone where that day has ${dayLengthHours} hours`, () => {
    const durationMs = Date.parse(`${changeDate}T12:00`) - Date.parse(`${shiftDate(changeDate, -1)}T12:00`);

    expect(durationMs).toBe(dayLengthHours * HOUR_MS);
  });

  it.each([
    ["weekly", [startDate, changeDate, endDate]],
    ["fortnightly", [startDate, endDate]],
  ] as const)("dates each %s payment of one catch-up on its due date", async (frequency, expectedDates) => {
    const { context, childId } = await createFamilyOn(endDate);
    insertAllowanceRule(context, { childId, frequency, weekday: 0, startDate });

    runCatchUp(context);

    expect(getTransactionDates(context, childId)).toEqual(expectedDates);
  });

  it("pays once when catch-up runs every hour", async () => {
    const { context, clock, childId } = await createFamilyOn(shiftDate(changeDate, -1));
    insertAllowanceRule(context, { childId, weekday: 0, startDate });

    for (let hour = 0; hour < 48; hour += 1) {
      clock.advance(HOUR_MS);
      runCatchUp(context);
    }

    expect(getTransactionDates(context, childId)).toEqual([startDate, changeDate]);
  });

  it.each([
    [-1, 2],
    [0, 3],
  ])(
    "at %i ms from local midnight of the third due date has paid %i times",
    async (offsetMs, expectedCount) => {
      const { context, clock, childId } = await createFamilyOn(startDate);
      insertAllowanceRule(context, { childId, weekday: 0, startDate });

      clock.setTimestamp(Date.parse(`${endDate}T00:00`) + offsetMs);
      runCatchUp(context);

      expect(getTransactions(context, childId)).toHaveLength(expectedCount);
    },
  );

  it("returns a weekly chore on the same weekday", async () => {
    const { context, childId } = await createFamilyOn(changeDate);

    markChoreDone(context, insertChore(context, { childId, repeat: "weekly", availableDate: startDate }));

    expect(getChoreGroups(context, childId, 10).upcoming).toMatchObject([{ availableDate: endDate }]);
  });

  it("schedules a reminder at the chosen local time", async () => {
    const { context, childId } = await createFamilyOn(startDate);
    insertAllowanceRule(context, { childId, weekday: 0, startDate: changeDate });

    await saveReminderPreferences(context, { enabledKinds: ["allowance"], time: { hours: 17, minutes: 30 } });

    expect(context.adapters.notifier.scheduled.get("allowance-0")?.when).toEqual(
      new Date(`${changeDate}T17:30`),
    );
  });

  it("formats the date as a Sunday", () => {
    const formatter = createFormatter("en-GB", { code: "EUR", fractionDigits: 2 }, startDate);

    expect(formatter.formatDateWithWeekday(changeDate)).toMatch(/^Sunday/);
  });
});

it.each(["Europe/Berlin", "Australia/Sydney", "America/Los_Angeles"])(
  "in %s pays whole months of interest for March and April",
  async (timeZone) => {
    setTimeZone(timeZone);
    const { context, clock, childId } = await createFamilyOn("2027-03-01");
    insertTransaction(context, { childId, amountMinor: 10_000 });
    saveInterestRule(context, childId, { rateBasisPoints: 200, capMinor: null });

    clock.setDate("2027-05-01");
    runCatchUp(context);

    expect(getTransactions(context, childId).slice(1)).toMatchObject([
      { date: "2027-04-01", amountMinor: 200 },
      { date: "2027-05-01", amountMinor: 204 },
    ]);
  },
);

it("pays a Monday once when a time zone change repeats it", async () => {
  setTimeZone("Europe/Berlin");
  const { context, clock, childId } = await createFamilyOn("2027-01-08");
  insertAllowanceRule(context, { childId, weekday: 1 });
  clock.setTimestamp(Date.parse("2027-01-11T01:00"));
  runCatchUp(context);

  setTimeZone("America/Los_Angeles");
  expect(getToday(context)).toBe("2027-01-10");
  runCatchUp(context);
  clock.setDate("2027-01-11");
  runCatchUp(context);

  expect(getTransactionDates(context, childId)).toEqual(["2027-01-11"]);
});
