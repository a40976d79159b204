import { parse } from "papaparse";
import { reverseTransaction } from "../../../src/services/ledger/ledgerCommands";
import { shareStatement } from "../../../src/services/ledger/statement";
import { createParentContext, type TestContext } from "../../support/contexts";
import { createFamily } from "../../support/createFamily";
import { insertChild, insertTransaction } from "../../support/factories";

async function exportStatement(context: TestContext, childId: string) {
  await shareStatement(context, childId);
  const file = context.adapters.fileTransfer.sharedFiles.at(-1)!;
  const { data: rows } = parse<Record<string, string>>(file.text, { header: true, skipEmptyLines: true });
  return { ...file, lines: file.text.split("\r\n"), rows };
}

it("writes one child's ledger oldest first, as UTF-8 with a byte-order mark", async () => {
  const { context, childId } = await createFamily();
  insertChild(context, { name: "Leo", balanceMinor: 900 });
  insertTransaction(context, { childId, amountMinor: 123_450, note: "Grand-mère" });
  reverseTransaction(context, insertTransaction(context, { childId, amountMinor: -5, note: "Sweet" }));

  expect((await exportStatement(context, childId)).lines).toEqual([
    '\uFEFFDate,Category,"Note",Amount,Balance,Currency,Status',
    '2027-01-08,Gift,"Grand-mère",1234.50,1234.50,EUR,',
    '2027-01-08,Spending,"Sweet",-0.05,1234.45,EUR,Undone',
    '2027-01-08,Correction,"Sweet",0.05,1234.50,EUR,Undo',
  ]);
});

it("uses semicolons and decimal commas in de-DE", async () => {
  const context = await createParentContext();
  Object.assign(context.adapters.locale, { languageTag: "de-DE", decimalSeparator: "," });
  const childId = insertChild(context, { balanceMinor: 123_450 });
  insertTransaction(context, { childId, amountMinor: -250, note: "Süßes; Eis, groß" });

  expect((await exportStatement(context, childId)).lines.at(-1)).toBe(
    '2027-01-08;Spending;"Süßes; Eis, groß";-2,50;1232,00;EUR;',
  );
});

it.each([
  ["JPY", "-250"],
  ["KWD", "-0.250"],
])("writes a deduction in %s as the number %s", async (currencyCode, expectedAmount) => {
  const context = await createParentContext(currencyCode);
  const childId = insertChild(context, { balanceMinor: 500 });
  insertTransaction(context, { childId, amountMinor: -250 });

  expect((await exportStatement(context, childId)).rows.at(-1)?.Amount).toBe(expectedAmount);
});

it.each([
  ["Crème brûlée 李 🎁", '"Crème brûlée 李 🎁"'],
  ["Pens, paper", '"Pens, paper"'],
  ['The "big" one', '"The ""big"" one"'],
  ["=1+1", `"'=1+1"`],
  ["+1+1", `"'+1+1"`],
  ["-1+1", `"'-1+1"`],
  ["@SUM(A1)", `"'@SUM(A1)"`],
  ["a;=1+1", '"a;=1+1"'],
])("writes the note %s as the text cell %s", async (note, expectedCell) => {
  const { context, childId } = await createFamily();
  insertTransaction(context, { childId, note });

  expect((await exportStatement(context, childId)).lines[1]).toBe(
    `2027-01-08,Gift,${expectedCell},5.00,5.00,EUR,`,
  );
});

it.each([0, 75])("writes a row for each of %i entries", async (entryCount) => {
  const { context, childId } = await createFamily();
  for (let index = 0; index < entryCount; index += 1) insertTransaction(context, { childId });

  expect((await exportStatement(context, childId)).rows).toHaveLength(entryCount);
});

it.each([
  ["Zoë", "Oinkpot-Zoë-2027-01-08.csv"],
  ["../A/B: 🐷", "Oinkpot-A-B-2027-01-08.csv"],
])("names the file of %s %s", async (name, expectedFileName) => {
  const context = await createParentContext();

  const statement = await exportStatement(context, insertChild(context, { name }));

  expect(statement).toMatchObject({ fileName: expectedFileName, mimeType: "text/csv" });
});
