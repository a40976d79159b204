import { createChild } from "../../../src/services/children/childCommands";
import { reverseTransaction } from "../../../src/services/ledger/ledgerCommands";
import {
  findFirstLedgerMonth,
  getMonthlySummaries,
  getMonthlySummary,
} from "../../../src/services/ledger/ledgerQueries";
import { type TestContext } from "../../support/contexts";
import { createFamily } from "../../support/createFamily";
import { buildChildInput, insertTransaction } from "../../support/factories";

let context: TestContext;
let childId: string;

beforeEach(async () => {
  ({ context, childId } = await createFamily());
});

it("sums income by category, spending and the share saved", () => {
  insertTransaction(context, { childId, category: "allowance", amountMinor: 200 });
  insertTransaction(context, { childId, category: "allowance", amountMinor: 200 });
  insertTransaction(context, { childId, category: "gift", amountMinor: 600 });
  insertTransaction(context, { childId, category: "spending", amountMinor: -250 });

  expect(getMonthlySummary(context, childId, "2027-01")).toEqual({
    month: "2027-01",
    incomeByCategory: [
      { category: "gift", amountMinor: 600 },
      { category: "allowance", amountMinor: 400 },
    ],
    incomeMinor: 1000,
    spentMinor: 250,
    savedRatio: 0.75,
  });
});

it("does not count a starting balance as income", () => {
  const newChildId = createChild(context, buildChildInput(), 8525);

  expect(getMonthlySummary(context, newChildId, "2027-01").incomeMinor).toBe(0);
});

it("excludes a reversed transaction and its reversal in a later month", () => {
  const transactionId = insertTransaction(context, { childId, amountMinor: 5000 });
  context.adapters.clock.setDate("2027-02-01");

  reverseTransaction(context, transactionId);

  expect(getMonthlySummaries(context, childId, ["2027-02", "2027-01"])).toMatchObject([
    { month: "2027-02", incomeMinor: 0, spentMinor: 0, savedRatio: null },
    { month: "2027-01", incomeMinor: 0, spentMinor: 0, savedRatio: null },
  ]);
});

it("counts a negative correction as less income, not as spending", () => {
  insertTransaction(context, { childId, category: "gift", amountMinor: 500 });
  insertTransaction(context, { childId, category: "correction", amountMinor: -200 });

  expect(getMonthlySummary(context, childId, "2027-01")).toMatchObject({ incomeMinor: 300, spentMinor: 0 });
});

it("reports a share of zero when spending exceeds the month's income", () => {
  context.adapters.clock.setDate("2027-01-31");
  insertTransaction(context, { childId, amountMinor: 1000 });
  context.adapters.clock.setDate("2027-02-01");
  insertTransaction(context, { childId, amountMinor: 100 });
  insertTransaction(context, { childId, amountMinor: -900 });

  expect(getMonthlySummary(context, childId, "2027-02")).toMatchObject({ incomeMinor: 100, savedRatio: 0 });
});

it("finds the month of the first transaction", () => {
  context.adapters.clock.setDate("2026-03-01");
  insertTransaction(context, { childId });
  context.adapters.clock.setDate("2027-01-31");

  expect(findFirstLedgerMonth(context, childId)).toBe("2026-03");
});
