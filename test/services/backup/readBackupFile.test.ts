import type { Backup } from "../../../src/domain/backup/backup";
import { readBackupFile } from "../../../src/services/backup/restoreBackup";
import { exportBackupText, readBackupText } from "../../support/backups";
import { createSampleHousehold } from "../../support/createSampleHousehold";
import { matchErrorCode } from "../../support/matchErrorCode";

// readBackupFile receives no context, so a refusal cannot change the device.

type BackupEdit = (backup: Backup) => unknown;

let validText: string;

beforeAll(async () => {
  validText = await exportBackupText((await createSampleHousehold()).context);
});

function readEditedBackup(editBackup: BackupEdit) {
  const backup = JSON.parse(validText);
  editBackup(backup);
  return readBackupText(JSON.stringify(backup));
}

function editFirstRow(table: keyof Backup["records"], changes: object): BackupEdit {
  return ({ records }) => Object.assign(records[table][0]!, changes);
}

it("accepts a file that an editor saved with a byte-order mark, indentation and CRLF", async () => {
  const text = `\uFEFF${JSON.stringify(JSON.parse(validText), null, 2).replaceAll("\n", "\r\n")}\r\n`;

  expect(await readBackupText(text)).toEqual(JSON.parse(validText));
});

it("drops unknown keys, which would otherwise become column names", async () => {
  const backup = await readEditedBackup(editFirstRow("children", { "name) SELECT 1; --": 1 }));

  expect(backup).toEqual(JSON.parse(validText));
});

it("refuses a file over 100 MB without reading it", async () => {
  const readText = jest.fn();

  await expect(readBackupFile({ sizeBytes: 100_000_001, readText })).rejects.toThrow(
    matchErrorCode("backup_too_large"),
  );

  expect(readText).not.toHaveBeenCalled();
});

it.each([0, 30, 2000, -1])("refuses a file truncated at index %i as corrupt", async (endIndex) => {
  await expect(readBackupText(validText.slice(0, endIndex))).rejects.toThrow(
    matchErrorCode("backup_corrupt"),
  );
});

it.each(["Date,Category,Note", "%PDF-1.7", "null", "[]", '{"format":"other-app","version":1}'])(
  "refuses %s as foreign",
  async (text) => {
    await expect(readBackupText(text)).rejects.toThrow(matchErrorCode("backup_foreign"));
  },
);

it("refuses a newer version, whatever its structure", async () => {
  await expect(readBackupText('{"format":"oinkpot-backup","version":2}')).rejects.toThrow(
    matchErrorCode("backup_newer_version"),
  );
});

describe.each(["../oinkpot.db", "/tmp/a.jpg", "images/a.jpg", "..\\a.jpg", "%2e%2e%2fa.jpg", "a.jpg\n", ""])(
  "the image name %j",
  (fileName) => {
    it("is refused in images", async () => {
      const result = readEditedBackup(({ images }) => images.push({ fileName, base64: "AAAA" }));

      await expect(result).rejects.toThrow(matchErrorCode("backup_unsafe_image_name"));
    });

    it("is refused in a record", async () => {
      const result = readEditedBackup(editFirstRow("children", { avatarUri: fileName }));

      await expect(result).rejects.toThrow(matchErrorCode("backup_unsafe_image_name"));
    });
  },
);

it.each<[string, BackupEdit]>([
  ["balanceMinor 1 of childId", editFirstRow("children", { balanceMinor: 1 })],
  ["children.0.balanceMinor", editFirstRow("children", { balanceMinor: -1 })],
  ["children.0.name", editFirstRow("children", { name: "" })],
  ["children.id parent is reserved", editFirstRow("children", { id: "parent" })],
  ["transactions.0.amountMinor", editFirstRow("transactions", { amountMinor: 20.5 })],
  ["transactions.0.date", editFirstRow("transactions", { date: "2027-02-30" })],
  ["transactions.0.note", editFirstRow("transactions", { note: "a".repeat(1001) })],
  ["transactions.sequence is not unique", editFirstRow("transactions", { sequence: 2 })],
  ["does not negate sourceId", editFirstRow("transactions", { source: "reversal", sourceId: "unknown" })],
  ["is not a spend request", ({ records }) => records.spendRequests.shift()],
  ["allowanceRules.0.weekday", editFirstRow("allowanceRules", { weekday: 7 })],
  ["chores.id is not unique", ({ records }) => records.chores.push(records.chores[0]!)],
  ["chores.childId refers to a missing child", editFirstRow("chores", { childId: "unknown" })],
  ["has a transaction but its status is finished", editFirstRow("chores", { status: "finished" })],
  ["wishItems.0.url", editFirstRow("wishItems", { url: "javascript:alert(1)" })],
  ["is not a wish item of childId", editFirstRow("spendRequests", { wishItemId: "unknown" })],
  ["is referenced but not in images", ({ images }) => images.pop()],
  ["images.2.base64", ({ images }) => images.push({ fileName: "a.jpg", base64: "not base64!!" })],
])("refuses an inconsistent file with the cause: %s", async (cause, editBackup) => {
  await expect(readEditedBackup(editBackup)).rejects.toMatchObject({
    code: "backup_inconsistent",
    message: expect.stringContaining(cause),
  });
});
