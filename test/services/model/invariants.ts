import type { Database } from "../../../src/adapters/Database";
import type { FamilyRecords } from "../../../src/domain/backup/backup";
import { compareDates } from "../../../src/domain/localDate";
import { sumAmounts } from "../../../src/domain/money";
import { EMPTY_LEDGER_FILTER, type Transaction } from "../../../src/domain/transaction";
import { listLedgerEntries } from "../../../src/repositories/ledgerEntries";

export function expectBalancesToMatchLedgers({ children, transactions }: FamilyRecords): void {
  for (const { id, balanceMinor } of children) {
    expect(balanceMinor).toBe(sumAmounts(transactions.filter(({ childId }) => childId === id)));
    expect(balanceMinor).toBeGreaterThanOrEqual(0);
  }
}

/** The ledger query reads `monthlyTotals`, so this fails when a command leaves that table stale. */
export function expectExactRunningBalances(
  database: Database,
  { children, transactions }: FamilyRecords,
): void {
  for (const child of children) {
    let balanceMinor = 0;
    const expectedBalances = transactions
      .filter(({ childId }) => childId === child.id)
      .sort((first, second) => compareDates(first.date, second.date))
      .map(({ amountMinor }) => (balanceMinor += amountMinor));
    const entries = listLedgerEntries(database, child, EMPTY_LEDGER_FILTER, null, transactions.length);
    expect(entries.map((entry) => entry.balanceAfterMinor).reverse()).toEqual(expectedBalances);
  }
}

/** Built from `date`, so that it does not repeat the database's own constraint on `sourceId`. */
function getPaymentKey({ id, childId, source, sourceId, date }: Transaction): string {
  if (source === "manual") return id;
  if (source === "allowance") return `rule ${sourceId?.split(":")[0]} on ${date}`;
  if (source === "interest") return `interest of ${childId} in ${date.slice(0, 7)}`;
  return `${source} ${sourceId}`;
}

export function expectNoDuplicatePayments({ transactions }: FamilyRecords): void {
  expect(new Set(transactions.map(getPaymentKey)).size).toBe(transactions.length);
}

export function expectPaymentsToMatchApprovals({ transactions, chores, spendRequests }: FamilyRecords): void {
  const paidAmounts = new Map(transactions.map(({ sourceId, amountMinor }) => [sourceId, amountMinor]));
  expect(chores.map(({ id }) => paidAmounts.get(id) ?? 0)).toEqual(
    chores.map(({ status, rewardMinor }) => (status === "approved" ? rewardMinor : 0)),
  );
  expect(spendRequests.map(({ id }) => paidAmounts.get(id) ?? 0)).toEqual(
    spendRequests.map(({ status, amountMinor }) => (status === "approved" ? -amountMinor : 0)),
  );
}

export function expectLedgerOnlyAppended(before: FamilyRecords, after: FamilyRecords): void {
  const retainedTransactions = after.transactions.slice(0, before.transactions.length);
  expect(JSON.stringify(retainedTransactions)).toBe(JSON.stringify(before.transactions));
}
