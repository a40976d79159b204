import { readBackupFile, restoreBackup } from "../../../src/services/backup/restoreBackup";
import { shareBackup } from "../../../src/services/backup/shareBackup";
import { exportBackupText, readBackupText } from "../../support/backups";
import { PARENT_PIN } from "../../support/contexts";
import { createFamily } from "../../support/createFamily";
import { createSampleHousehold } from "../../support/createSampleHousehold";
import { insertTransaction } from "../../support/factories";

let ratios: number[];

beforeEach(() => {
  ratios = [];
});

async function onProgress(ratio: number) {
  ratios.push(Number(ratio.toFixed(2)));
}

/** A child, a badge and 98 transactions. */
async function createHundredRowFamily() {
  const { context, childId } = await createFamily();
  for (let index = 0; index < 98; index += 1) insertTransaction(context, { childId, amountMinor: 1 });
  return { context, childId };
}

it("reports the progress of a backup, short of writing the file", async () => {
  const { context } = await createHundredRowFamily();

  await shareBackup({ ...context, onProgress }, PARENT_PIN);

  expect(ratios).toEqual([0.6, 0.9]);
});

it("leaves out of a backup a deposit that is recorded while it yields", async () => {
  const { context, childId } = await createHundredRowFamily();
  const recordDeposit = async () => void insertTransaction(context, { childId, amountMinor: 500 });

  const text = await exportBackupText({ ...context, onProgress: recordDeposit });

  expect((await readBackupText(text)).records.children).toMatchObject([{ balanceMinor: 98 }]);
});

it("reports the progress of checking a file", async () => {
  const text = await exportBackupText((await createHundredRowFamily()).context);

  await readBackupFile({ sizeBytes: text.length, readText: async () => text }, onProgress);

  expect(ratios).toEqual([0.5, 1]);
});

it("reports each image of a restore", async () => {
  const { context } = await createSampleHousehold();
  const backup = await readBackupText(await exportBackupText(context));

  await restoreBackup({ ...context, onProgress }, PARENT_PIN, backup);

  expect(ratios).toEqual([0.25, 0.5]);
});
