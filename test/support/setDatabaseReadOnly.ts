import type { TestContext } from "./contexts";

/** While `isReadOnly` is true, every write fails as it would with full storage. */
export function setDatabaseReadOnly({ database }: TestContext, isReadOnly: boolean): void {
  database.execSync(`PRAGMA query_only = ${isReadOnly}`);
}
