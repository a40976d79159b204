import { hasChildPin, storePin } from "../../../src/services/auth/pins";
import { verifyRecoveryCode } from "../../../src/services/auth/recovery";
import { logInAsParent } from "../../../src/services/auth/sessions";
import { restoreBackup } from "../../../src/services/backup/restoreBackup";
import { runCatchUp } from "../../../src/services/catchUp";
import { getLedgerPage } from "../../../src/services/ledger/ledgerQueries";
import { exportBackupText, getFamilySnapshot, readBackupText } from "../../support/backups";
import { createParentContext, PARENT_PIN } from "../../support/contexts";
import { createSampleHousehold } from "../../support/createSampleHousehold";
import { insertChild } from "../../support/factories";
import { matchErrorCode } from "../../support/matchErrorCode";
import { dumpDatabase, getBalanceMinor } from "../../support/queries";

/** A backup of the sample household, and a different household with one image to restore it into. */
async function prepareRestore() {
  const { context: sourceContext } = await createSampleHousehold();
  const backup = await readBackupText(await exportBackupText(sourceContext));
  const context = await createParentContext("JPY");
  const avatarUri = await context.adapters.imageStorage.importImage("current photo");
  const childId = insertChild(context, { name: "Leo", avatarUri, balanceMinor: 900 });
  return { sourceContext, backup, context, childId, avatarUri };
}

it("replaces the currency, every record and every image", async () => {
  const { sourceContext, backup, context } = await prepareRestore();

  await restoreBackup(context, PARENT_PIN, backup);

  expect(getFamilySnapshot(context)).toEqual(getFamilySnapshot(sourceContext));
  expect(context.adapters.imageStorage.listFileNames()).toHaveLength(2);
});

it("makes restored notes searchable", async () => {
  const { backup, context } = await prepareRestore();

  await restoreBackup(context, PARENT_PIN, backup);

  const page = getLedgerPage(
    context,
    backup.records.children[0]!.id,
    { noteQuery: "MERE", category: "gift" },
    null,
  );
  expect(page.entries).toMatchObject([{ note: "Grand-mère 🎁" }]);
});

it("keeps the current parent PIN and recovery code", async () => {
  const { backup } = await prepareRestore();
  const { context, recoveryCode } = await createSampleHousehold();
  await storePin(context, "parent", "9753");

  await restoreBackup(context, "9753", backup);

  await expect(logInAsParent(context, "9753", false)).resolves.toEqual({ role: "parent" });
  await expect(verifyRecoveryCode(context, recoveryCode)).resolves.toBeUndefined();
});

it("keeps a child's PIN only when the child is in the backup", async () => {
  const context = await createParentContext();
  const includedId = insertChild(context);
  const backup = await readBackupText(await exportBackupText(context));
  const excludedId = insertChild(context);
  await storePin(context, includedId, "1111");
  await storePin(context, excludedId, "2222");

  await restoreBackup(context, PARENT_PIN, backup);

  expect([hasChildPin(context, includedId), hasChildPin(context, excludedId)]).toEqual([true, false]);
});

it("does not repeat the payments made since the backup", async () => {
  const { sourceContext: context, backup } = await prepareRestore();
  const childId = backup.records.children[0]!.id;
  context.adapters.clock.setDate("2027-03-02");
  runCatchUp(context);
  const expectedBalanceMinor = getBalanceMinor(context, childId);

  await restoreBackup(context, PARENT_PIN, backup);
  runCatchUp(context);

  expect(getBalanceMinor(context, childId)).toBe(expectedBalanceMinor);
});

describe("changes no record and no image", () => {
  it("for an incorrect PIN", async () => {
    const { backup, context, avatarUri } = await prepareRestore();
    const expectedDump = dumpDatabase(context);

    await expect(restoreBackup(context, "0000", backup)).rejects.toThrow(matchErrorCode("incorrect_pin"));

    expect(dumpDatabase(context)).toEqual(expectedDump);
    expect(context.adapters.imageStorage.listFileNames()).toEqual([avatarUri]);
  });

  it("when the second image cannot be written", async () => {
    const { backup, context, avatarUri } = await prepareRestore();
    const { imageStorage } = context.adapters;
    const expectedDump = dumpDatabase(context);
    const writeImage = imageStorage.writeImageBase64.bind(imageStorage);
    jest
      .spyOn(imageStorage, "writeImageBase64")
      .mockImplementationOnce(writeImage)
      .mockRejectedValueOnce(new Error("disk full"));

    await expect(restoreBackup(context, PARENT_PIN, backup)).rejects.toThrow("disk full");

    expect(dumpDatabase(context)).toEqual(expectedDump);
    expect(imageStorage.listFileNames()).toEqual([avatarUri]);
  });

  it("when the last table cannot be written", async () => {
    const { backup, context, avatarUri } = await prepareRestore();
    const expectedDump = dumpDatabase(context);
    context.database.execSync(
      "CREATE TRIGGER failInsert BEFORE INSERT ON badgeUnlocks BEGIN SELECT RAISE(ABORT, 'disk full'); END",
    );

    await expect(restoreBackup(context, PARENT_PIN, backup)).rejects.toThrow("disk full");

    expect(dumpDatabase(context)).toEqual(expectedDump);
    expect(context.adapters.imageStorage.listFileNames()).toEqual([avatarUri]);
  });
});
