import { migrateDatabase } from "../../src/repositories/migrateDatabase";
import type { ServiceContext } from "../../src/services/context";
import { createHousehold } from "../../src/services/household/setup";
import { openServiceContext } from "../../src/services/household/startup";
import { createFakeAdapters, type FakeAdapters } from "../fakes/createFakeAdapters";

export const PARENT_PIN = "2468";

export interface TestContext extends ServiceContext {
  adapters: FakeAdapters;
}

/** A migrated database with no household. */
export function createTestContext(): TestContext {
  const adapters = createFakeAdapters();
  const database = adapters.databaseFile.openDatabase();
  migrateDatabase(database);
  return { adapters, database, session: null };
}

export async function createParentContext(currencyCode = "EUR"): Promise<TestContext> {
  const context = createTestContext();
  const { session } = await createHousehold(context, currencyCode, PARENT_PIN);
  return { ...context, session };
}

/** Shares the device of `context`, and leaves its stored session unchanged. */
export function createChildContext(context: TestContext, childId: string): TestContext {
  return { ...context, session: { role: "child", childId } };
}

/** Shares the device of `context`, and leaves its stored session unchanged. */
export function createLoggedOutContext(context: TestContext): TestContext {
  return { ...context, session: null };
}

/** A cold start on the same device, before catch-up. */
export async function restartApp({ adapters }: TestContext): Promise<TestContext> {
  return { ...(await openServiceContext(adapters)), adapters };
}
