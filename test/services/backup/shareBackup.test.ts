import { getHousehold } from "../../../src/repositories/households";
import { storePin } from "../../../src/services/auth/pins";
import { getLastBackupTimestamp, shareBackup } from "../../../src/services/backup/shareBackup";
import { getTimestamp } from "../../../src/services/context";
import { changeCurrency } from "../../../src/services/household/currency";
import { createAllowanceRule } from "../../../src/services/payments/allowanceRules";
import {
  exportBackupText,
  getFamilySnapshot,
  readBackupText,
  restoreOnNewDevice,
} from "../../support/backups";
import { createParentContext, PARENT_PIN, type TestContext } from "../../support/contexts";
import { createFamily } from "../../support/createFamily";
import { createSampleHousehold } from "../../support/createSampleHousehold";
import { buildAllowanceTerms, insertChild, insertTransaction } from "../../support/factories";
import { matchErrorCode } from "../../support/matchErrorCode";

it("shares one JSON file named by the date", async () => {
  const context = await createParentContext();

  await shareBackup(context, PARENT_PIN);

  expect(context.adapters.fileTransfer.sharedFiles).toMatchObject([
    { fileName: "Oinkpot-backup-2027-01-08.json", mimeType: "application/json" },
  ]);
});

it("records the time", async () => {
  const context = await createParentContext();

  await shareBackup(context, PARENT_PIN);

  expect(getLastBackupTimestamp(context)).toBe(getTimestamp(context));
});

it("shares nothing for an incorrect PIN", async () => {
  const context = await createParentContext();

  await expect(shareBackup(context, "0000")).rejects.toThrow(matchErrorCode("incorrect_pin"));

  expect(context.adapters.fileTransfer.sharedFiles).toEqual([]);
});

it("records no time when sharing fails", async () => {
  const context = await createParentContext();
  context.adapters.fileTransfer.isFailing = true;

  await expect(shareBackup(context, PARENT_PIN)).rejects.toThrow("isFailing");

  expect(getLastBackupTimestamp(context)).toBeNull();
});

it("holds no PIN hash, recovery hash, salt or session", async () => {
  const { context, childId } = await createFamily();
  await storePin(context, childId, "1357");
  const { recoveryCodeHash, recoveryCodeSalt, sessionId } = getHousehold(context.database);
  const pinSecrets = ["parent", childId]
    .map((profileId) => JSON.parse(context.adapters.secureStorage.getItem(`pin.${profileId}`)!))
    .flatMap(({ hash, salt }) => [hash, salt]);

  const text = await exportBackupText(context);

  for (const secret of [recoveryCodeHash, recoveryCodeSalt, sessionId, ...pinSecrets]) {
    expect(text).not.toContain(secret);
  }
  expect(text).not.toMatch(/hash|salt|session|keepLoggedIn/i);
});

it("excludes an image whose file is missing", async () => {
  const context = await createParentContext();
  insertChild(context, { avatarUri: "missing.webp" });

  const backup = await readBackupText(await exportBackupText(context));

  expect(backup).toMatchObject({ records: { children: [{ avatarUri: null }] }, images: [] });
});

describe("an unusual household still backs up and restores", () => {
  it.each<[string, (context: TestContext) => unknown]>([
    ["no children", () => {}],
    ["a name of 30 emoji", (context) => insertChild(context, { name: "🐷".repeat(30) })],
    [
      "a full-length note that ends in half an emoji",
      (context) =>
        insertTransaction(context, { childId: insertChild(context), note: `${"a".repeat(79)}\ud83d` }),
    ],
    [
      "payments made under a clock that reset to 1970",
      (context) => {
        context.adapters.clock.setTimestamp(0);
        createAllowanceRule(
          context,
          buildAllowanceTerms({ childId: insertChild(context), startDate: "1969-12-01" }),
        );
      },
    ],
    [
      "a deduction dated before its deposit",
      (context) => {
        const childId = insertChild(context, { balanceMinor: 500 });
        context.adapters.clock.setDate("2026-01-01");
        insertTransaction(context, { childId, amountMinor: -500 });
      },
    ],
    [
      "yen with two fraction digits",
      async (context) => {
        insertChild(context, { balanceMinor: 250 });
        await changeCurrency(context, PARENT_PIN, "JPY");
      },
    ],
    [
      "an amount rescaled above the entry limit",
      async (context) => {
        await changeCurrency(context, PARENT_PIN, "JPY");
        insertChild(context, { balanceMinor: 9_999_999 });
        await changeCurrency(context, PARENT_PIN, "KWD");
      },
    ],
  ])("with %s", async (_description, arrangeHousehold) => {
    const context = await createParentContext();
    await arrangeHousehold(context);

    const restoredContext = await restoreOnNewDevice(await exportBackupText(context), getTimestamp(context));

    expect(getFamilySnapshot(restoredContext)).toEqual(getFamilySnapshot(context));
  });
});

describe("a backup that a restore would refuse is not shared", () => {
  it("when a balance differs from its ledger", async () => {
    const { context } = await createSampleHousehold();
    context.database.execSync("UPDATE children SET balanceMinor = 1");

    await expect(shareBackup(context, PARENT_PIN)).rejects.toThrow(matchErrorCode("backup_inconsistent"));

    expect(context.adapters.fileTransfer.sharedFiles).toEqual([]);
  });

  it("when its images exceed 100 MB", async () => {
    const context = await createParentContext();
    await context.adapters.imageStorage.writeImageBase64("large.webp", "A".repeat(100_000_004));
    insertChild(context, { avatarUri: "large.webp" });

    await expect(shareBackup(context, PARENT_PIN)).rejects.toThrow(matchErrorCode("backup_too_large"));

    expect(context.adapters.fileTransfer.sharedFiles).toEqual([]);
  });
});
