import type { Database } from "../adapters/Database";
import type { FamilyRecords } from "../domain/backup/backup";
import { listAllowanceRules } from "./allowanceRules";
import { insertRows, listRows, listRowsInBulk } from "./sql";
import { insertTransactions, listTransactions } from "./transactions";

export function readFamilyRecords(database: Database): FamilyRecords {
  return {
    children: listRows(database, "children"),
    transactions: listTransactions(database),
    allowanceRules: listAllowanceRules(database),
    interestRules: listRows(database, "interestRules"),
    chores: listRowsInBulk(database, "chores"),
    wishItems: listRows(database, "wishItems"),
    spendRequests: listRows(database, "spendRequests"),
    badgeUnlocks: listRows(database, "badgeUnlocks"),
  };
}

/** A `seenSequence` can refer to a deleted transaction, and new transactions must be numbered above it. */
function reserveSeenSequences(database: Database): void {
  database.execSync(
    `DELETE FROM sqlite_sequence WHERE name = 'transactions';
     INSERT INTO sqlite_sequence SELECT 'transactions', COALESCE(MAX(seenSequence), 0) FROM children`,
  );
}

/** Several statements: the caller holds a transaction. */
export function replaceFamilyRecords(database: Database, records: FamilyRecords): void {
  database.runSync("DELETE FROM children", []);
  insertRows(database, "children", records.children);
  reserveSeenSequences(database);
  insertTransactions(database, records.transactions);
  insertRows(database, "allowanceRules", records.allowanceRules);
  insertRows(database, "interestRules", records.interestRules);
  insertRows(database, "chores", records.chores);
  insertRows(database, "wishItems", records.wishItems);
  insertRows(database, "spendRequests", records.spendRequests);
  insertRows(database, "badgeUnlocks", records.badgeUnlocks);
}
