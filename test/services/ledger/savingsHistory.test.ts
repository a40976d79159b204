import { getSavingsHistory } from "../../../src/services/ledger/ledgerQueries";
import { type TestContext } from "../../support/contexts";
import { createFamily } from "../../support/createFamily";
import { insertTransaction } from "../../support/factories";

let context: TestContext;
let childId: string;

beforeEach(async () => {
  ({ context, childId } = await createFamily());
});

function insertTransactionOn(date: string, amountMinor: number) {
  context.adapters.clock.setDate(date);
  insertTransaction(context, { childId, amountMinor });
}

it("is empty for an empty ledger", () => {
  expect(getSavingsHistory(context, childId, "all")).toEqual([]);
});

it("gives the closing balance of each day, from the day before the first entry", () => {
  insertTransactionOn("2027-01-02", 500);
  insertTransactionOn("2027-01-05", 300);
  insertTransactionOn("2027-01-05", -100);
  insertTransactionOn("2027-01-08", -700);

  const balances = getSavingsHistory(context, childId, "month").map((point) => point.balanceMinor);

  expect(balances).toEqual([0, 500, 500, 500, 700, 700, 700, 0]);
});

it.each([
  ["month", "2026-12-08", 500, 32],
  ["quarter", "2026-10-08", 500, 93],
  ["year", "2026-01-08", 500, 93],
  ["all", "2022-02-28", 0, 93],
] as const)("starts the range %s on %s at %i and has %i points", (range, date, balanceMinor, pointCount) => {
  insertTransactionOn("2022-03-01", 500);
  insertTransactionOn("2027-01-08", 100);

  const points = getSavingsHistory(context, childId, range);

  expect(points).toHaveLength(pointCount);
  expect([points[0], points.at(-1)]).toEqual([
    { date, balanceMinor },
    { date: "2027-01-08", balanceMinor: 600 },
  ]);
});
