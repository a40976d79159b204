import { createPlan, type AllowanceRule, type AllowanceTerms } from "../../src/domain/allowanceRule";
import type { Chore } from "../../src/domain/chore";
import { insertAllowanceRule as insertAllowanceRuleRow } from "../../src/repositories/allowanceRules";
import { insertChores } from "../../src/repositories/chores";
import { createChild, type ChildInput } from "../../src/services/children/childCommands";
import { buildOpenChore, type ChoreInput } from "../../src/services/chores/choreSuccessors";
import { createId, getTimestamp, getToday } from "../../src/services/context";
import {
  recordDeduction,
  recordDeposit,
  type TransactionInput,
} from "../../src/services/ledger/ledgerCommands";
import { createSpendRequest, type SpendRequestInput } from "../../src/services/requests/requestCommands";
import { createWishItem, type WishItemInput } from "../../src/services/wishes/wishCommands";
import { getScalar } from "../../src/repositories/sql";
import { createChildContext, type TestContext } from "./contexts";

// Each insert function works in any session and returns the id of its record.

type Overrides<Fields> = Partial<Fields> & { childId: string };

export function buildChildInput(overrides: Partial<ChildInput> = {}): ChildInput {
  return {
    name: "Mia",
    birthYear: null,
    avatarUri: null,
    avatarIcon: "fox",
    color: "violet",
    ageViewOverride: null,
    ...overrides,
  };
}

/** 200 minor units on Mondays from Friday 2027-01-08. */
export function buildAllowanceTerms(overrides: Overrides<AllowanceTerms>): AllowanceTerms {
  const day =
    overrides.frequency === "monthly" ? { weekday: null, dayOfMonth: 1 } : { weekday: 1, dayOfMonth: null };
  return {
    amountMinor: 200,
    frequency: "weekly",
    startDate: "2027-01-08",
    ...day,
    ...overrides,
  } as AllowanceTerms;
}

export function buildChoreInput(overrides: Partial<ChoreInput> = {}): ChoreInput {
  return { title: "Make the bed", icon: "bed", rewardMinor: 100, repeat: "none", ...overrides };
}

export function buildWishItemInput(overrides: Partial<WishItemInput> = {}): WishItemInput {
  return { title: "Toy Robot", priceMinor: 600, url: null, imageUri: null, icon: "gift", ...overrides };
}

export function insertChild(
  context: TestContext,
  { balanceMinor = 0, ...overrides }: Partial<ChildInput> & { balanceMinor?: number } = {},
): string {
  return createChild({ ...context, session: { role: "parent" } }, buildChildInput(overrides), balanceMinor);
}

/** A gift for a positive `amountMinor`, and spending for a negative one. */
export function insertTransaction(
  context: TestContext,
  { amountMinor = 500, ...overrides }: Overrides<TransactionInput>,
): string {
  const recordTransaction = amountMinor > 0 ? recordDeposit : recordDeduction;
  recordTransaction(
    { ...context, session: { role: "parent" } },
    {
      amountMinor: Math.abs(amountMinor),
      category: amountMinor > 0 ? "gift" : "spending",
      note: "",
      ...overrides,
    },
  );
  return getScalar(context.database, "SELECT id FROM transactions ORDER BY sequence DESC LIMIT 1", []);
}

/** Pays nothing until the next catch-up. */
export function insertAllowanceRule(context: TestContext, overrides: Overrides<AllowanceRule>): string {
  const rule = { ...createPlan(buildAllowanceTerms(overrides)), id: createId(context), ...overrides };
  insertAllowanceRuleRow(context.database, rule as AllowanceRule);
  return rule.id;
}

/** Open and available today unless overridden. */
export function insertChore(context: TestContext, overrides: Overrides<Chore>): string {
  const chore = {
    ...buildOpenChore(context, overrides.childId, buildChoreInput(), getToday(context)),
    finishedAt: overrides.status === "finished" ? getTimestamp(context) : null,
    ...overrides,
  };
  insertChores(context.database, [chore]);
  return chore.id;
}

export function insertWishItem(
  context: TestContext,
  { childId, ...overrides }: Overrides<WishItemInput>,
): string {
  return createWishItem(createChildContext(context, childId), childId, buildWishItemInput(overrides)).id;
}

export function insertSpendRequest(context: TestContext, overrides: Overrides<SpendRequestInput>): string {
  const input = { amountMinor: 600, reason: "Comic", wishItemId: null, ...overrides };
  return createSpendRequest(createChildContext(context, overrides.childId), input);
}
