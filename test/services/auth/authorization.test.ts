import type { Backup } from "../../../src/domain/backup/backup";
import { DEFAULT_REMINDER_SETTINGS } from "../../../src/domain/reminderSettings";
import { EMPTY_LEDGER_FILTER } from "../../../src/domain/transaction";
import { changeChildPin, changeParentPin, clearChildPin } from "../../../src/services/auth/pins";
import { replaceRecoveryCode } from "../../../src/services/auth/recovery";
import { switchToChildSession } from "../../../src/services/auth/sessions";
import { restoreBackup } from "../../../src/services/backup/restoreBackup";
import { getLastBackupTimestamp, shareBackup } from "../../../src/services/backup/shareBackup";
import { findUnseenBadge, getBadges, markBadgeSeen } from "../../../src/services/badges/badges";
import { createChild, editChild, removeChild } from "../../../src/services/children/childCommands";
import {
  getChildOverview,
  getChildOverviews,
  getChildren,
} from "../../../src/services/children/childQueries";
import {
  createChores,
  editChore,
  removeChore,
  reopenChore,
} from "../../../src/services/chores/choreCommands";
import { getChoreGroups } from "../../../src/services/chores/choreQueries";
import {
  approveChores,
  finishChore,
  markChoreDone,
  rejectChore,
  revertFinishedChore,
} from "../../../src/services/chores/choreWorkflow";
import { changeCurrency, previewCurrencyChange } from "../../../src/services/household/currency";
import { eraseAllData } from "../../../src/services/household/erase";
import {
  recordDeduction,
  recordDeposit,
  reverseTransaction,
} from "../../../src/services/ledger/ledgerCommands";
import {
  findFirstLedgerMonth,
  getLedgerPage,
  getMonthlySummaries,
  getMonthlySummary,
  getRecentEntries,
  getSavingsHistory,
} from "../../../src/services/ledger/ledgerQueries";
import { shareStatement } from "../../../src/services/ledger/statement";
import {
  createAllowanceRule,
  editAllowanceRule,
  getPaymentRules,
  removeAllowanceRule,
  setAllowanceRuleActive,
} from "../../../src/services/payments/allowanceRules";
import { deleteFutureTransactions, getFuturePayments } from "../../../src/services/payments/futurePayments";
import { removeInterestRule, saveInterestRule } from "../../../src/services/payments/interestRules";
import { findUnseenPayments, markPaymentsSeen } from "../../../src/services/payments/paymentSummary";
import { getReminderSettings, saveReminderPreferences } from "../../../src/services/reminders";
import { cancelSpendRequest, createSpendRequest } from "../../../src/services/requests/requestCommands";
import {
  approveRequestWithPin,
  approveSpendRequest,
  buyWishItem,
  declineRequestWithPin,
  declineSpendRequest,
} from "../../../src/services/requests/requestDecisions";
import { countInboxItems, getChildRequests, getInbox } from "../../../src/services/requests/requestQueries";
import { createWishItemFromLink } from "../../../src/services/wishes/createWishItemFromLink";
import { createWishItem, editWishItem, removeWishItem } from "../../../src/services/wishes/wishCommands";
import {
  findSavingsProjection,
  findSpendTradeOff,
  getActiveWishes,
  getBoughtWishItems,
} from "../../../src/services/wishes/wishQueries";
import { exportBackupText, readBackupText } from "../../support/backups";
import {
  createChildContext,
  createLoggedOutContext,
  PARENT_PIN,
  type TestContext,
} from "../../support/contexts";
import { createFamily } from "../../support/createFamily";
import {
  buildAllowanceTerms,
  buildChildInput,
  buildChoreInput,
  buildWishItemInput,
  insertAllowanceRule,
  insertChild,
  insertChore,
  insertSpendRequest,
  insertTransaction,
  insertWishItem,
} from "../../support/factories";
import { matchErrorCode } from "../../support/matchErrorCode";
import { dumpDatabase } from "../../support/queries";

type Operations = Record<string, (context: TestContext) => unknown>;

let parentContext: TestContext;
let childId: string;
let siblingId: string;
let transactionId: string;
let ruleId: string;
let choreId: string;
let wishItemId: string;
let requestId: string;
let unlockId: string;
let backup: Backup;

beforeEach(async () => {
  ({ context: parentContext, childId } = await createFamily());
  siblingId = insertChild(parentContext, { name: "Leo" });
  transactionId = insertTransaction(parentContext, { childId, amountMinor: 900 });
  ruleId = insertAllowanceRule(parentContext, { childId });
  choreId = insertChore(parentContext, { childId, status: "finished" });
  wishItemId = insertWishItem(parentContext, { childId });
  requestId = insertSpendRequest(parentContext, { childId });
  unlockId = getBadges(parentContext, childId).unlocked[0]!.id;
  backup = await readBackupText(await exportBackupText(parentContext));
});

const PARENT_OPERATIONS: Operations = {
  approveChores: (context) => approveChores(context, [choreId]),
  approveSpendRequest: (context) => approveSpendRequest(context, requestId),
  buyWishItem: (context) => buyWishItem(context, wishItemId),
  changeCurrency: (context) => changeCurrency(context, PARENT_PIN, "GBP"),
  changeParentPin: (context) => changeParentPin(context, PARENT_PIN, "1111"),
  clearChildPin: (context) => clearChildPin(context, childId),
  countInboxItems,
  createAllowanceRule: (context) => createAllowanceRule(context, buildAllowanceTerms({ childId })),
  createChild: (context) => createChild(context, buildChildInput(), 0),
  createChores: (context) => createChores(context, [childId], buildChoreInput()),
  declineSpendRequest: (context) => declineSpendRequest(context, requestId, ""),
  deleteFutureTransactions,
  editAllowanceRule: (context) => editAllowanceRule(context, ruleId, buildAllowanceTerms({ childId })),
  editChild: (context) => editChild(context, childId, buildChildInput({ name: "Zoë" })),
  editChore: (context) => editChore(context, choreId, buildChoreInput()),
  eraseAllData: (context) => eraseAllData(context, PARENT_PIN),
  getChildOverviews,
  getChildren,
  getChoreGroups: (context) => getChoreGroups(context, null, 10),
  getFuturePayments,
  getInbox,
  getLastBackupTimestamp,
  getPaymentRules,
  getReminderSettings,
  markChoreDone: (context) => markChoreDone(context, choreId),
  previewCurrencyChange: (context) => previewCurrencyChange(context, "GBP"),
  recordDeduction: (context) =>
    recordDeduction(context, { childId, amountMinor: 1, category: "other", note: "" }),
  recordDeposit: (context) => recordDeposit(context, { childId, amountMinor: 1, category: "gift", note: "" }),
  rejectChore: (context) => rejectChore(context, choreId, ""),
  removeAllowanceRule: (context) => removeAllowanceRule(context, ruleId),
  removeChild: (context) => removeChild(context, childId, "Mia"),
  removeChore: (context) => removeChore(context, choreId),
  removeInterestRule: (context) => removeInterestRule(context, childId),
  reopenChore: (context) => reopenChore(context, choreId),
  replaceRecoveryCode: (context) => replaceRecoveryCode(context, PARENT_PIN),
  restoreBackup: (context) => restoreBackup(context, PARENT_PIN, backup),
  reverseTransaction: (context) => reverseTransaction(context, transactionId),
  saveInterestRule: (context) => saveInterestRule(context, childId, { rateBasisPoints: 200, capMinor: null }),
  saveReminderPreferences: (context) => saveReminderPreferences(context, DEFAULT_REMINDER_SETTINGS),
  setAllowanceRuleActive: (context) => setAllowanceRuleActive(context, ruleId, false),
  shareBackup: (context) => shareBackup(context, PARENT_PIN),
  shareStatement: (context) => shareStatement(context, childId),
  switchToChildSession: (context) => switchToChildSession(context, siblingId),
};

const OWNER_OPERATIONS: Operations = {
  createWishItem: (context) => createWishItem(context, childId, buildWishItemInput()),
  createWishItemFromLink: (context) =>
    createWishItemFromLink(context, childId, "https://shop.example/toy-robot", new AbortController().signal),
  editWishItem: (context) => editWishItem(context, wishItemId, buildWishItemInput({ title: "Kite" })),
  findSavingsProjection: (context) => findSavingsProjection(context, childId),
  findSpendTradeOff: (context) => findSpendTradeOff(context, childId, 100, null),
  getActiveWishes: (context) => getActiveWishes(context, childId),
  getBadges: (context) => getBadges(context, childId),
  getBoughtWishItems: (context) => getBoughtWishItems(context, childId),
  getChildOverview: (context) => getChildOverview(context, childId),
  getChoreGroups: (context) => getChoreGroups(context, childId, 10),
  getLedgerPage: (context) => getLedgerPage(context, childId, EMPTY_LEDGER_FILTER, null),
  getMonthlySummaries: (context) => getMonthlySummaries(context, childId, ["2027-01"]),
  findFirstLedgerMonth: (context) => findFirstLedgerMonth(context, childId),
  getMonthlySummary: (context) => getMonthlySummary(context, childId, "2027-01"),
  getRecentEntries: (context) => getRecentEntries(context, childId),
  getSavingsHistory: (context) => getSavingsHistory(context, childId, "all"),
  removeWishItem: (context) => removeWishItem(context, wishItemId),
  approveRequestWithPin: (context) => approveRequestWithPin(context, PARENT_PIN, requestId, 100),
  cancelSpendRequest: (context) => cancelSpendRequest(context, requestId),
  changeChildPin: (context) => changeChildPin(context, childId, { currentPin: "", newPin: "1111" }),
  createSpendRequest: (context) =>
    createSpendRequest(context, { childId, amountMinor: 100, reason: "Comic", wishItemId: null }),
  declineRequestWithPin: (context) => declineRequestWithPin(context, PARENT_PIN, requestId, ""),
  findUnseenBadge: (context) => findUnseenBadge(context, childId),
  finishChore: (context) => finishChore(context, choreId),
  getChildRequests: (context) => getChildRequests(context, childId, 10),
  markBadgeSeen: (context) => markBadgeSeen(context, unlockId),
  revertFinishedChore: (context) => revertFinishedChore(context, choreId),
};

function dumpDeviceState(context: TestContext) {
  const { secureStorage, keyValueStorage, fileTransfer, pageFetcher } = context.adapters;
  return {
    database: dumpDatabase(context),
    secureItems: [...secureStorage.items],
    keyValueItems: [...keyValueStorage.items],
    sharedFileCount: fileTransfer.sharedFiles.length,
    requestCount: pageFetcher.requestedUrls.length,
  };
}

async function expectUnauthorized(runOperation: Operations[string], context: TestContext) {
  const expectedState = dumpDeviceState(context);

  await expect(async () => runOperation(context)).rejects.toThrow(matchErrorCode("unauthorized"));

  expect(dumpDeviceState(context)).toEqual(expectedState);
}

describe.each(Object.entries(PARENT_OPERATIONS))("the parent operation %s", (_, runOperation) => {
  it("refuses a child", () => expectUnauthorized(runOperation, createChildContext(parentContext, childId)));

  it("refuses a logged-out user", () =>
    expectUnauthorized(runOperation, createLoggedOutContext(parentContext)));
});

describe.each(Object.entries(OWNER_OPERATIONS))("the child-scoped operation %s", (_, runOperation) => {
  it("refuses a sibling", () =>
    expectUnauthorized(runOperation, createChildContext(parentContext, siblingId)));

  it("refuses a logged-out user", () =>
    expectUnauthorized(runOperation, createLoggedOutContext(parentContext)));

  it("allows the owner", async () => {
    const results = await Promise.allSettled([runOperation(createChildContext(parentContext, childId))]);

    expect(results).toMatchObject([{ status: "fulfilled" }]);
  });
});

it.each(Object.entries({ findUnseenPayments, markPaymentsSeen }))(
  "%s refuses a logged-out user",
  (_, runOperation) => expectUnauthorized(runOperation, createLoggedOutContext(parentContext)),
);
