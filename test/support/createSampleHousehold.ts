import { createChores } from "../../src/services/chores/choreCommands";
import { finishChore, markChoreDone, rejectChore } from "../../src/services/chores/choreWorkflow";
import { runCatchUp } from "../../src/services/catchUp";
import { createHousehold } from "../../src/services/household/setup";
import { reverseTransaction } from "../../src/services/ledger/ledgerCommands";
import { createAllowanceRule } from "../../src/services/payments/allowanceRules";
import { saveInterestRule } from "../../src/services/payments/interestRules";
import { approveSpendRequest, declineSpendRequest } from "../../src/services/requests/requestDecisions";
import { createChildContext, createTestContext, PARENT_PIN, type TestContext } from "./contexts";
import {
  buildAllowanceTerms,
  buildChoreInput,
  insertChild,
  insertSpendRequest,
  insertTransaction,
  insertWishItem,
} from "./factories";

function addChores(context: TestContext, childId: string): void {
  const [approvedId] = createChores(context, [childId], buildChoreInput({ repeat: "daily" }));
  markChoreDone(context, approvedId!);
  const [rejectedId] = createChores(context, [childId], buildChoreInput({ title: "Wash the car" }));
  finishChore(createChildContext(context, childId), rejectedId!);
  rejectChore(context, rejectedId!, "Still muddy");
  const weeklyInput = buildChoreInput({ title: "Water the plants", repeat: "weekly" });
  const [finishedId] = createChores(context, [childId], weeklyInput);
  finishChore(createChildContext(context, childId), finishedId!);
}

async function addWishItems(context: TestContext, childId: string): Promise<void> {
  const boughtId = insertWishItem(context, { childId, title: "Comic" });
  approveSpendRequest(context, insertSpendRequest(context, { childId, wishItemId: boughtId }));
  declineSpendRequest(context, insertSpendRequest(context, { childId, reason: "Sweets" }), "Not today");
  const imageUri = await context.adapters.imageStorage.importImage("robot");
  const activeId = insertWishItem(context, { childId, imageUri, url: "https://shop.example/robot" });
  insertSpendRequest(context, { childId, reason: "Toy Robot", wishItemId: activeId });
}

/**
 * A household with rows in every table, built through the services from 2026-12-18 to 2027-01-08.
 * Mia ends with 2115 minor units and Zoë with 500.
 */
export async function createSampleHousehold(): Promise<{ context: TestContext; recoveryCode: string }> {
  const emptyContext = createTestContext();
  const { clock, imageStorage } = emptyContext.adapters;
  clock.setDate("2026-12-18");
  const { session, recoveryCode } = await createHousehold(emptyContext, "EUR", PARENT_PIN);
  const context = { ...emptyContext, session };

  const avatarUri = await imageStorage.importImage("avatar");
  const childId = insertChild(context, { birthYear: 2017, avatarUri, balanceMinor: 2000 });
  insertChild(context, { name: "Zoë", color: "teal", balanceMinor: 500 });
  createAllowanceRule(context, buildAllowanceTerms({ childId, startDate: "2026-12-18" }));
  saveInterestRule(context, childId, { rateBasisPoints: 200, capMinor: 500 });
  reverseTransaction(context, insertTransaction(context, { childId, note: "Grand-mère 🎁" }));
  addChores(context, childId);
  await addWishItems(context, childId);

  clock.setDate("2027-01-08");
  runCatchUp(context);
  return { context, recoveryCode };
}
