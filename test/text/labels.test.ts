import { describeBadge, describeBadgeProgress, describeNextStep } from "../../src/text/badgeLabels";
import { describeChoreDate, describeReward } from "../../src/text/choreLabels";
import { createFormatter } from "../../src/text/createFormatter";
import {
  describeBalanceAfterSpending,
  describeBalanceChanges,
  describePaymentSummary,
} from "../../src/text/paymentLabels";
import { roundToPercent } from "../../src/text/roundToPercent";
import { describePayment, describeSchedule } from "../../src/text/scheduleLabels";
import { describeDueDateCount, describeRemainder, describeTradeOff } from "../../src/text/wishLabels";

const formatter = createFormatter("en-GB", { code: "EUR", fractionDigits: 2 }, "2027-01-08");

describe("schedule labels", () => {
  it.each([
    [1, "1st"],
    [2, "2nd"],
    [3, "3rd"],
    [11, "11th"],
    [12, "12th"],
    [13, "13th"],
    [21, "21st"],
    [28, "28th"],
  ])("formats day %i as %s", (dayOfMonth, expectedText) => {
    expect(describeSchedule({ frequency: "monthly", dayOfMonth })).toBe(`monthly, on the ${expectedText}`);
  });

  it.each([
    [{ frequency: "weekly", weekday: 0 }, "every Sunday"],
    [{ frequency: "fortnightly", weekday: 6 }, "every other Saturday"],
    [{ frequency: "monthly", dayOfMonth: 22 }, "monthly, on the 22nd"],
  ])("describes %j as %j", (schedule, expectedText) => {
    expect(describeSchedule(schedule)).toBe(expectedText);
  });

  it.each([
    ["2027-01-08", "€4.00 today"],
    ["2027-01-09", "€4.00 tomorrow"],
    ["2027-01-14", "€4.00 on Thursday"],
    ["2027-01-15", "€4.00 on 15 Jan"],
  ])("describes a payment on %s as %j", (dueDate, expectedText) => {
    expect(describePayment({ amountMinor: 400, dueDate }, formatter)).toBe(expectedText);
  });
});

describe("payment labels", () => {
  it.each([
    [1, 0, "1 allowance arrived: €6.00"],
    [3, 0, "3 allowances arrived: €6.00"],
    [0, 2, "Interest arrived: €6.00"],
    [2, 1, "2 allowances and interest arrived: €6.00"],
  ])(
    "describes %i allowance and %i interest payments as %j",
    (allowanceCount, interestCount, expectedText) => {
      const summary = { allowanceCount, interestCount, amountMinor: 600, skippedCount: 0 };

      expect(describePaymentSummary(summary, formatter)).toBe(expectedText);
    },
  );

  it("names the skipped due dates and the limit", () => {
    const summary = { allowanceCount: 52, interestCount: 0, amountMinor: 5200, skippedCount: 9 };

    expect(describePaymentSummary(summary, formatter)).toMatch(/skipped 9 older paydays.* 52 at most/);
  });

  it.each([
    [["Mia", "Mia"], "Mia now has €2.00"],
    [["Mia", "Leo"], "Mia now has €1.00\nLeo now has €2.00"],
    [["Mia", "Leo", "Zara"], "Paid to 3 children"],
  ])("describes balance changes for %j as %j", (names, expectedText) => {
    const changes = names.map((name, index) => ({
      childId: name,
      childName: name,
      balanceAfterMinor: (index + 1) * 100,
    }));

    expect(describeBalanceChanges(changes, formatter)).toBe(expectedText);
  });

  it.each([
    [1000, "Leaves €0.00 in the pot"],
    [1001, "The pot is €0.01 short"],
  ])("describes spending %i of 1000 as %j", (amountMinor, expectedText) => {
    expect(describeBalanceAfterSpending(1000, amountMinor, formatter)).toBe(expectedText);
  });
});

describe("chore labels", () => {
  it.each([
    ["none", "€1.00"],
    ["weekly", "€1.00 weekly"],
  ])("describes the reward with repeat %s as %j", (repeat, expectedText) => {
    expect(describeReward({ rewardMinor: 100, repeat }, formatter)).toBe(expectedText);
  });

  const finishedAt = Date.parse("2027-01-07T18:00");
  const decidedAt = Date.parse("2027-01-08T09:00");

  it.each([
    ["open", { finishedAt: null, decidedAt: null }, "4 Jan"],
    ["finished", { finishedAt, decidedAt: null }, "Yesterday"],
    ["approved", { finishedAt, decidedAt }, "Today"],
  ])("dates status %s by its latest change", (_status, timestamps, expectedText) => {
    expect(describeChoreDate({ availableDate: "2027-01-04", ...timestamps }, formatter)).toBe(expectedText);
  });
});

describe("wish labels", () => {
  it.each([
    [null, "€11.50 to go"],
    [{ date: "2028-01-25" }, "€11.50 to go · by 25 Jan 2028"],
  ])("describes the remainder with forecast %j as %j", (forecast, expectedText) => {
    expect(describeRemainder(1150, forecast, formatter)).toBe(expectedText);
  });

  it("uses the singular for one due date", () => {
    expect(describeDueDateCount({ dueDateCount: 1 })).toBe("1 more payday");
  });

  it.each([
    ["Kite", null, "You would need €3.00 more for your kite"],
    ["Kite", 0, "Your kite would still be on time"],
    ["Kite", 3, "Your kite would be 3 days later"],
    ["Kite", 14, "Your kite would be 2 weeks later"],
    ["LEGO Castle", 31, "Your LEGO Castle would be 1 month later"],
  ])("describes %s with delayDays %s as %j", (title, delayDays, expectedText) => {
    expect(describeTradeOff({ wishItem: { title }, remainingMinor: 300, delayDays }, formatter)).toBe(
      expectedText,
    );
  });
});

describe("badge labels", () => {
  it("states a balance goal in whole units of the currency", () => {
    const yenFormatter = createFormatter("en-US", { code: "JPY", fractionDigits: 0 }, "2027-01-08");

    expect(describeBadge("saver_50", formatter).goal).toBe("Save up €50.");
    expect(describeBadge("saver_50", yenFormatter).goal).toBe("Save up ¥50.");
  });

  it.each([
    [{ unit: "minorUnits", current: 4250, target: 5000 }, "€42.50 of €50"],
    [{ unit: "days", current: 29, target: 30 }, "29 of 30 days"],
    [{ unit: "count", current: 2, target: 3 }, "2 of 3"],
  ])("describes the progress %j as %j", (progress, expectedText) => {
    expect(describeBadgeProgress(progress, formatter)).toBe(expectedText);
  });

  it.each([
    [{ unit: "minorUnits", current: 4250, target: 5000 }, "Just €7.50 more to save"],
    [{ unit: "days", current: 29, target: 30 }, "1 more day without spending"],
    [{ unit: "count", current: 2, target: 3 }, "Ask before you spend, and get a yes 3 times."],
  ])("describes the next step from %j as %j", (progress, expectedText) => {
    expect(describeNextStep({ badgeKey: "thoughtful", progress }, formatter)).toBe(expectedText);
  });
});

describe("roundToPercent", () => {
  it.each([
    [0.784, 0.78],
    [0.999, 0.99],
    [1, 1],
    [1.5, 1],
  ])("rounds %d to %d", (ratio, expectedRatio) => {
    expect(roundToPercent(ratio)).toBe(expectedRatio);
  });
});
