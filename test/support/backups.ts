import { renameImageReferences } from "../../src/domain/backup/backup";
import { readFamilyRecords } from "../../src/repositories/familyRecords";
import { getHousehold } from "../../src/repositories/households";
import { createHouseholdFromBackup, readBackupFile } from "../../src/services/backup/restoreBackup";
import { shareBackup } from "../../src/services/backup/shareBackup";
import { createTestContext, PARENT_PIN, type TestContext } from "./contexts";

export async function exportBackupText(context: TestContext): Promise<string> {
  await shareBackup(context, PARENT_PIN);
  return context.adapters.fileTransfer.sharedFiles.at(-1)!.text;
}

export function readBackupText(text: string) {
  return readBackupFile({ sizeBytes: Buffer.byteLength(text), readText: async () => text });
}

/** Restores at first run on a device whose clock shows `timestamp`. */
export async function restoreOnNewDevice(text: string, timestamp: number): Promise<TestContext> {
  const context = createTestContext();
  context.adapters.clock.setTimestamp(timestamp);
  const { session } = await createHouseholdFromBackup(context, PARENT_PIN, await readBackupText(text));
  return { ...context, session };
}

/** Everything that a backup preserves. A restore renames images, so their content replaces their names. */
export function getFamilySnapshot({ database, adapters }: TestContext) {
  const { currency, fractionDigits, createdAt } = getHousehold(database);
  const records = renameImageReferences(readFamilyRecords(database), adapters.imageStorage.base64ByFileName);
  return { currency, fractionDigits, createdAt, ...records };
}
