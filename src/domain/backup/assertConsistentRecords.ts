import { sumAmounts } from "../money";
import { ServiceError } from "../ServiceError";
import { PARENT_PROFILE_ID } from "../session";
import type { FamilyRecords } from "./backup";

function assertCondition(isSatisfied: boolean, message: string): void {
  if (!isSatisfied) throw new ServiceError("backup_inconsistent", message);
}

/** As in SQL, null keys never collide. */
function assertUniqueKeys<Item>(
  keyName: string,
  items: Item[],
  getKey: (item: Item) => string | number | null,
): void {
  const keys = items.map(getKey).filter((key) => key !== null);
  assertCondition(new Set(keys).size === keys.length, `${keyName} is not unique`);
}

function assertUniqueness(records: FamilyRecords): void {
  const { interestRules, ...tablesWithId } = records;
  for (const [table, rows] of Object.entries<{ id: string }[]>(tablesWithId)) {
    assertUniqueKeys(`${table}.id`, rows, (row) => row.id);
  }
  assertUniqueKeys("interestRules.childId", interestRules, (rule) => rule.childId);
  assertUniqueKeys("transactions.sequence", records.transactions, (transaction) => transaction.sequence);
  assertUniqueKeys("transactions.sourceId", records.transactions, ({ source, sourceId }) =>
    sourceId === null ? null : `${source} ${sourceId}`,
  );
  assertUniqueKeys(
    "badgeUnlocks.badgeKey",
    records.badgeUnlocks,
    (unlock) => `${unlock.childId} ${unlock.badgeKey}`,
  );
  assertUniqueKeys("pending spendRequests.wishItemId", records.spendRequests, (request) =>
    request.status === "pending" ? request.wishItemId : null,
  );
}

function assertOwners({ children, ...ownedTables }: FamilyRecords): void {
  const childIds = new Set(children.map((child) => child.id));
  assertCondition(!childIds.has(PARENT_PROFILE_ID), `children.id ${PARENT_PROFILE_ID} is reserved`);
  for (const [table, rows] of Object.entries<{ childId: string }[]>(ownedTables)) {
    const hasOwners = rows.every((row) => childIds.has(row.childId));
    assertCondition(hasOwners, `${table}.childId refers to a missing child`);
  }
  const wishOwnerIds = new Map(ownedTables.wishItems.map((wishItem) => [wishItem.id, wishItem.childId]));
  for (const { id, childId, wishItemId } of ownedTables.spendRequests) {
    const isOwnWishItem = wishItemId === null || wishOwnerIds.get(wishItemId) === childId;
    assertCondition(
      isOwnWishItem,
      `wishItemId of spend request ${id} is not a wish item of childId ${childId}`,
    );
  }
}

function assertBalances({ children, transactions }: FamilyRecords): void {
  for (const { id, balanceMinor } of children) {
    const sumMinor = sumAmounts(transactions.filter((transaction) => transaction.childId === id));
    assertCondition(
      sumMinor === balanceMinor,
      `balanceMinor ${balanceMinor} of childId ${id} is not ${sumMinor}`,
    );
  }
}

function assertReversals({ transactions }: FamilyRecords): void {
  const transactionsById = new Map(transactions.map((transaction) => [transaction.id, transaction]));
  for (const reversal of transactions.filter((transaction) => transaction.source === "reversal")) {
    const original = transactionsById.get(reversal.sourceId ?? "");
    const isOpposite =
      original?.childId === reversal.childId && original.amountMinor === -reversal.amountMinor;
    assertCondition(isOpposite, `reversal ${reversal.id} does not negate sourceId ${reversal.sourceId}`);
  }
}

function assertOnlyApprovedRecordsPaid({ transactions, chores, spendRequests }: FamilyRecords): void {
  const paidIds = new Set(transactions.map((transaction) => transaction.sourceId));
  const paidRecords = [...chores, ...spendRequests].filter((record) => paidIds.has(record.id));
  const unapproved = paidRecords.find((record) => record.status !== "approved");
  assertCondition(
    !unapproved,
    `record ${unapproved?.id} has a transaction but its status is ${unapproved?.status}`,
  );
}

function assertSpendRequestsExist({ transactions, spendRequests }: FamilyRecords): void {
  const ownerIds = new Map<string | null, string>(spendRequests.map(({ id, childId }) => [id, childId]));
  const orphan = transactions.find(
    ({ source, sourceId, childId }) => source === "spend" && ownerIds.get(sourceId) !== childId,
  );
  assertCondition(
    !orphan,
    `sourceId ${orphan?.sourceId} is not a spend request of childId ${orphan?.childId}`,
  );
}

/** Checks the relations between records, so that a restore is refused before it replaces anything. */
export function assertConsistentRecords(records: FamilyRecords): void {
  assertUniqueness(records);
  assertOwners(records);
  assertBalances(records);
  assertReversals(records);
  assertSpendRequestsExist(records);
  assertOnlyApprovedRecordsPaid(records);
}
