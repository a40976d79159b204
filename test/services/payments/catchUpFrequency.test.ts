import * as fc from "fast-check";
import type { AllowanceTerms } from "../../../src/domain/allowanceRule";
import type { InterestTerms } from "../../../src/domain/interest";
import { shiftDate } from "../../../src/domain/localDate";
import { createAllowanceRule } from "../../../src/services/payments/allowanceRules";
import { saveInterestRule } from "../../../src/services/payments/interestRules";
import { createFamily } from "../../support/createFamily";
import { buildAllowanceTerms } from "../../support/factories";
import { getTransactions } from "../../support/queries";
import { runCatchUpOn } from "../../support/runCatchUpOn";

interface Scenario {
  balanceMinor: number;
  allowances: Partial<AllowanceTerms>[];
  interest: InterestTerms;
}

const SIX_MONTHS_OF_DATES = Array.from({ length: 182 }, (_, offset) => shiftDate("2027-01-08", offset));

const amountArbitrary = fc.integer({ min: 1, max: 5000 });
const startDateArbitrary = fc.integer({ min: -60, max: 60 }).map((offset) => shiftDate("2027-01-08", offset));
const allowanceArbitrary = fc.oneof(
  fc.record({
    amountMinor: amountArbitrary,
    startDate: startDateArbitrary,
    frequency: fc.constantFrom("weekly", "fortnightly"),
    weekday: fc.integer({ min: 0, max: 6 }),
  }),
  fc.record({
    amountMinor: amountArbitrary,
    startDate: startDateArbitrary,
    frequency: fc.constant("monthly"),
    dayOfMonth: fc.constantFrom(1, 15, 28),
  }),
);
const scenarioArbitrary = fc.record({
  balanceMinor: fc.nat(100_000),
  allowances: fc.array(allowanceArbitrary, { minLength: 1, maxLength: 3 }),
  interest: fc.record({
    rateBasisPoints: fc.integer({ min: 1, max: 2000 }),
    capMinor: fc.option(amountArbitrary),
  }),
});

async function simulateLedger({ balanceMinor, allowances, interest }: Scenario, catchUpDates: string[]) {
  const { context, childId } = await createFamily({ balanceMinor });
  for (const terms of allowances) createAllowanceRule(context, buildAllowanceTerms({ ...terms, childId }));
  saveInterestRule(context, childId, interest);
  for (const date of catchUpDates) runCatchUpOn(context, date);
  return getTransactions(context, childId).map(({ date, source, amountMinor }) => ({
    date,
    source,
    amountMinor,
  }));
}

it("gives the same ledger whether the app opens daily or once after six months", async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const dailyLedger = await simulateLedger(scenario, SIX_MONTHS_OF_DATES);

    expect(dailyLedger.length).toBeGreaterThan(0);
    expect(await simulateLedger(scenario, SIX_MONTHS_OF_DATES.slice(-1))).toEqual(dailyLedger);
  });

  await fc.assert(property, { numRuns: 20, seed: 20270108 });
});
