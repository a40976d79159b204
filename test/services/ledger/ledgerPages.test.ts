import { shiftDate } from "../../../src/domain/localDate";
import type { LedgerFilter } from "../../../src/domain/transaction";
import { getLedgerPage } from "../../../src/services/ledger/ledgerQueries";
import { createAllowanceRule } from "../../../src/services/payments/allowanceRules";
import { type TestContext } from "../../support/contexts";
import { createFamily } from "../../support/createFamily";
import { buildAllowanceTerms, insertChild, insertTransaction } from "../../support/factories";
import { getBalanceMinor } from "../../support/queries";

let context: TestContext;
let childId: string;

beforeEach(async () => {
  ({ context, childId } = await createFamily());
});

function getAllPages(overrides: Partial<LedgerFilter> = {}) {
  const filter = { noteQuery: "", category: null, ...overrides };
  let page = getLedgerPage(context, childId, filter, null);
  const pages = [page.entries];
  while (page.nextCursor !== null) {
    page = getLedgerPage(context, childId, filter, page.nextCursor);
    pages.push(page.entries);
  }
  return pages;
}

function getRunningBalances(filter: Partial<LedgerFilter> = {}) {
  return getAllPages(filter)
    .flat()
    .map((entry) => entry.balanceAfterMinor);
}

it("orders by date, then insertion order, newest first", () => {
  insertTransaction(context, { childId, amountMinor: 500 });
  insertTransaction(context, { childId, amountMinor: -100 });
  createAllowanceRule(context, buildAllowanceTerms({ childId, amountMinor: 200, startDate: "2027-01-04" }));

  expect(getAllPages().flat()).toMatchObject([
    { date: "2027-01-08", amountMinor: -100, balanceAfterMinor: 600 },
    { date: "2027-01-08", amountMinor: 500, balanceAfterMinor: 700 },
    { date: "2027-01-04", amountMinor: 200, balanceAfterMinor: 200 },
  ]);
});

it("excludes a sibling's entries", () => {
  insertTransaction(context, { childId, amountMinor: 500 });
  insertChild(context, { name: "Leo", balanceMinor: 900 });

  expect(getRunningBalances()).toEqual([500]);
});

it.each([
  [0, [0]],
  [30, [30]],
  [31, [30, 1]],
  [60, [30, 30]],
])("splits %i entries into pages of %j", (entryCount, expectedLengths) => {
  for (let index = 0; index < entryCount; index += 1) insertTransaction(context, { childId });

  expect(getAllPages().map((entries) => entries.length)).toEqual(expectedLengths);
});

it("counts the entries that a filter hides in the running balance of every page", () => {
  const expectedBalances = [];
  for (let index = 0; index < 35; index += 1) {
    insertTransaction(context, { childId, amountMinor: 100 + index, category: "gift" });
    expectedBalances.unshift(getBalanceMinor(context, childId));
    insertTransaction(context, { childId, amountMinor: -30, category: "spending" });
  }

  expect(getRunningBalances({ category: "gift" })).toEqual(expectedBalances);
});

it("counts the months that a search skips in the running balance", () => {
  for (const [date, note] of [
    ["2027-01-31", "Bike fund"],
    ["2027-02-01", "Other"],
    ["2027-03-31", "Bike bell"],
    ["2028-01-01", "Other"],
  ]) {
    context.adapters.clock.setDate(date);
    insertTransaction(context, { childId, amountMinor: 100, note });
  }

  expect(getRunningBalances({ noteQuery: "bike" })).toEqual([300, 100]);
});

it("continues a page that ends in the middle of a month", () => {
  for (let index = 0; index < 70; index += 1) {
    context.adapters.clock.setDate(shiftDate("2027-01-08", index));
    insertTransaction(context, { childId, amountMinor: 1 });
  }

  expect(getRunningBalances()).toEqual(Array.from({ length: 70 }, (_, index) => 70 - index));
});

it.each<[Partial<LedgerFilter>, string[]]>([
  [{ noteQuery: " CAFE " }, ["Café"]],
  [{ noteQuery: "grandma’s" }, ["Grandma's gift"]],
  [{ noteQuery: "книга" }, ["Книга"]],
  [{ noteQuery: "%" }, ["50% off"]],
  [{ noteQuery: "_" }, []],
  [{ noteQuery: "," }, []],
  [{ noteQuery: "café", category: "chore" }, []],
])("with the filter %j finds %j", (filter, expectedNotes) => {
  for (const note of ["Café", "Grandma's gift", "Книга", "50% off", ""]) {
    insertTransaction(context, { childId, category: "gift", note });
  }

  expect(
    getAllPages(filter)
      .flat()
      .map((entry) => entry.note),
  ).toEqual(expectedNotes);
});
