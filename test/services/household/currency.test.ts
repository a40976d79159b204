import { AMOUNT_COLUMNS } from "../../../src/repositories/amountColumns";
import {
  changeCurrency,
  getDisplayCurrency,
  previewCurrencyChange,
} from "../../../src/services/household/currency";
import { saveInterestRule } from "../../../src/services/payments/interestRules";
import { approveSpendRequest } from "../../../src/services/requests/requestDecisions";
import { PARENT_PIN, type TestContext } from "../../support/contexts";
import { createFamily } from "../../support/createFamily";
import {
  insertAllowanceRule,
  insertChore,
  insertSpendRequest,
  insertTransaction,
  insertWishItem,
} from "../../support/factories";
import { dumpDatabase, getBalanceMinor } from "../../support/queries";

let context: TestContext;
let childId: string;

beforeEach(async () => {
  ({ context, childId } = await createFamily({ balanceMinor: 500 }));
});

it("lists every minor-unit column of the schema in AMOUNT_COLUMNS", () => {
  const columns = context.database.getAllSync<{ qualifiedName: string }>(
    `SELECT tables.name || '.' || columns.name AS qualifiedName
     FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type = 'table' AND columns.name LIKE '%Minor' ORDER BY qualifiedName`,
    [],
  );

  expect(AMOUNT_COLUMNS.map((names) => names.join(".")).sort()).toEqual(
    columns.map((column) => column.qualifiedName),
  );
});

it("keeps the face value from EUR to JPY to KWD", async () => {
  await changeCurrency(context, PARENT_PIN, "JPY");
  expect([getBalanceMinor(context, childId), getDisplayCurrency(context).fractionDigits]).toEqual([5, 0]);

  await changeCurrency(context, PARENT_PIN, "KWD");
  expect([getBalanceMinor(context, childId), getDisplayCurrency(context).fractionDigits]).toEqual([5000, 3]);
});

it("rescales every kind of record", async () => {
  insertAllowanceRule(context, { childId, amountMinor: 200 });
  insertChore(context, { childId, rewardMinor: 100 });
  insertWishItem(context, { childId, priceMinor: 600 });
  insertWishItem(context, { childId, priceMinor: null });
  insertSpendRequest(context, { childId, amountMinor: 300 });
  saveInterestRule(context, childId, { rateBasisPoints: 200, capMinor: 400 });

  await changeCurrency(context, PARENT_PIN, "JPY");

  expect(dumpDatabase(context)).toMatchObject({
    allowanceRules: [{ amountMinor: 2 }],
    chores: [{ rewardMinor: 1 }],
    wishItems: [{ priceMinor: 6 }, { priceMinor: null }],
    spendRequests: [{ amountMinor: 3 }],
    interestRules: [{ rateBasisPoints: 200, capMinor: 4 }],
    transactions: [{ amountMinor: 5 }],
  });
});

it.each([
  ["transaction", () => insertTransaction(context, { childId, amountMinor: 250 })],
  ["chore reward", () => insertChore(context, { childId, rewardMinor: 250 })],
])("keeps two digits in JPY when a %s would be rounded", async (_, insertRecord) => {
  insertRecord();

  await changeCurrency(context, PARENT_PIN, "JPY");

  expect(getDisplayCurrency(context)).toEqual({ code: "JPY", fractionDigits: 2 });
});

it("restores a fractional balance when the currency changes back", async () => {
  insertTransaction(context, { childId, amountMinor: -250 });
  const expectedRows = dumpDatabase(context);

  await changeCurrency(context, PARENT_PIN, "JPY");
  await changeCurrency(context, PARENT_PIN, "EUR");

  expect(dumpDatabase(context)).toEqual(expectedRows);
});

it("previews each balance before and after", () => {
  expect(previewCurrencyChange(context, "JPY")).toMatchObject({
    currency: { code: "JPY", fractionDigits: 0 },
    balances: [{ child: { balanceMinor: 500 }, newBalanceMinor: 5 }],
  });
});

it("approves a pending request that the change has rescaled above the entry limit", async () => {
  await changeCurrency(context, PARENT_PIN, "VND");
  insertTransaction(context, { childId, amountMinor: 200_000 });
  const requestId = insertSpendRequest(context, { childId, amountMinor: 200_000 });
  await changeCurrency(context, PARENT_PIN, "IDR");

  expect(approveSpendRequest(context, requestId)).toMatchObject([{ amountMinor: -20_000_000 }]);
});
