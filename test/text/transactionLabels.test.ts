import type { Transaction } from "../../src/domain/transaction";
import { getTransactionTitle } from "../../src/text/transactionLabels";

it.each([
  [{ source: "manual", category: "gift", note: "From Grandma" }, "From Grandma"],
  [{ source: "manual", category: "gift", note: "" }, "Gift"],
  [{ source: "reversal", category: "correction", note: "From Grandma" }, "Undo: From Grandma"],
  [{ source: "reversal", category: "correction", note: "" }, "Undo"],
])("gives %j the title %j", (transaction, expectedTitle) => {
  expect(getTransactionTitle(transaction as Transaction)).toBe(expectedTitle);
});
