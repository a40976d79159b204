import { toDate } from "../../../src/domain/localDate";
import { verifyRecoveryCode } from "../../../src/services/auth/recovery";
import { logInAsParent } from "../../../src/services/auth/sessions";
import { createHouseholdFromBackup } from "../../../src/services/backup/restoreBackup";
import { runCatchUp } from "../../../src/services/catchUp";
import { getChildren } from "../../../src/services/children/childQueries";
import { deleteFutureTransactions } from "../../../src/services/payments/futurePayments";
import { findUnseenPayments, markPaymentsSeen } from "../../../src/services/payments/paymentSummary";
import { exportBackupText, readBackupText, restoreOnNewDevice } from "../../support/backups";
import { createChildContext, createParentContext, createTestContext } from "../../support/contexts";
import { createSampleHousehold } from "../../support/createSampleHousehold";
import { insertAllowanceRule, insertChild } from "../../support/factories";
import { matchErrorCode } from "../../support/matchErrorCode";
import { getTransactions } from "../../support/queries";

it("sets the new PIN and issues a new recovery code", async () => {
  const source = await createSampleHousehold();
  const backup = await readBackupText(await exportBackupText(source.context));
  const context = createTestContext();

  const { recoveryCode } = await createHouseholdFromBackup(context, "9753", backup);

  await expect(logInAsParent(context, "9753", false)).resolves.toEqual({ role: "parent" });
  await expect(verifyRecoveryCode(context, recoveryCode)).resolves.toBeUndefined();
  await expect(verifyRecoveryCode(context, source.recoveryCode)).rejects.toThrow(
    matchErrorCode("incorrect_recovery_code"),
  );
});

it("is refused once a household exists, so it cannot replace the PIN", async () => {
  const context = await createParentContext();
  const backup = await readBackupText(await exportBackupText(context));

  await expect(createHouseholdFromBackup(context, "9753", backup)).rejects.toThrow(
    matchErrorCode("unauthorized"),
  );

  await expect(logInAsParent(context, "9753", false)).rejects.toThrow(matchErrorCode("incorrect_pin"));
});

it("catches up allowance and interest once", async () => {
  const text = await exportBackupText((await createSampleHousehold()).context);

  const context = await restoreOnNewDevice(text, toDate("2027-02-02").getTime());
  const childId = getChildren(context)[0]!.id;
  const transactions = getTransactions(context, childId);
  runCatchUp(context);

  expect(transactions.filter(({ date }) => date > "2027-01-08")).toMatchObject([
    { date: "2027-01-11", source: "allowance", amountMinor: 200 },
    { date: "2027-01-18", source: "allowance", amountMinor: 200 },
    { date: "2027-01-25", source: "allowance", amountMinor: 200 },
    { date: "2027-02-01", source: "interest", amountMinor: 47 },
    { date: "2027-02-01", source: "allowance", amountMinor: 200 },
  ]);
  expect(getTransactions(context, childId)).toEqual(transactions);
});

it("announces a new payment to a child whose last seen payments were deleted", async () => {
  const sourceContext = await createParentContext();
  const childId = insertChild(sourceContext);
  insertAllowanceRule(sourceContext, { childId });
  sourceContext.adapters.clock.setDate("2027-06-01");
  runCatchUp(sourceContext);
  markPaymentsSeen(createChildContext(sourceContext, childId));
  sourceContext.adapters.clock.setDate("2027-01-08");
  deleteFutureTransactions(sourceContext);

  const context = await restoreOnNewDevice(
    await exportBackupText(sourceContext),
    toDate("2027-01-11").getTime(),
  );

  expect(findUnseenPayments(createChildContext(context, childId))).toMatchObject({ allowanceCount: 1 });
});
