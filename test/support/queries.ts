import type { Transaction } from "../../src/domain/transaction";
import { getChild } from "../../src/repositories/children";
import { listTransactions } from "../../src/repositories/transactions";
import type { ServiceContext } from "../../src/services/context";

export function getBalanceMinor({ database }: ServiceContext, childId: string): number {
  return getChild(database, childId).balanceMinor;
}

/** In insertion order. */
export function getTransactions({ database }: ServiceContext, childId: string): Transaction[] {
  return listTransactions(database).filter((transaction) => transaction.childId === childId);
}

/** In insertion order. */
export function getTransactionDates(context: ServiceContext, childId: string): string[] {
  return getTransactions(context, childId).map((transaction) => transaction.date);
}

/** The rows of every table, by table name. */
export function dumpDatabase({ database }: ServiceContext): Record<string, unknown[]> {
  const tables = database.getAllSync<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
    [],
  );
  return Object.fromEntries(
    tables.map(({ name }) => [name, database.getAllSync(`SELECT * FROM ${name}`, [])]),
  );
}
