import type { PickedFile } from "../../adapters/FileTransfer";
import {
  assertBackupSize,
  renameImageReferences,
  type Backup,
  type FamilyRecords,
} from "../../domain/backup/backup";
import { parseBackup } from "../../domain/backup/parseBackup";
import type { ProgressListener } from "../../domain/progress";
import { listChildren } from "../../repositories/children";
import { replaceFamilyRecords } from "../../repositories/familyRecords";
import { updateHousehold } from "../../repositories/households";
import { getLatestSequence } from "../../repositories/transactions";
import { deletePin, reauthenticateParent } from "../auth/pins";
import type { ParentCredentials } from "../auth/recovery";
import { applyCatchUp } from "../catchUp";
import { createId, createPhaseListener, runInTransaction, type ServiceContext } from "../context";
import { assertNoHousehold, initializeHousehold } from "../household/setup";
import { deleteUnreferencedImages } from "../images";

/** The rest of a restore is one database transaction, which cannot yield. */
const IMAGES_PROGRESS_RATIO = 0.5;

/** Validates the whole file and changes nothing. */
export async function readBackupFile(
  file: PickedFile,
  onProgress: ProgressListener = async () => undefined,
): Promise<Backup> {
  assertBackupSize(file.sizeBytes);
  return parseBackup(await file.readText(), onProgress);
}

/**
 * Writes the images under new names and returns the records that refer to them. The current images stay intact,
 * and whichever set is unreferenced after the database transaction is deleted.
 */
async function stageImages(context: ServiceContext, backup: Backup): Promise<FamilyRecords> {
  const newFileNames = new Map<string, string>();
  const onProgress = createPhaseListener(context, 0, IMAGES_PROGRESS_RATIO);
  for (const { fileName, base64 } of backup.images) {
    const newFileName = fileName.replace(/^[^.]+/, createId(context));
    await context.adapters.imageStorage.writeImageBase64(newFileName, base64);
    newFileNames.set(fileName, newFileName);
    await onProgress(newFileNames.size / backup.images.length);
  }
  return renameImageReferences(backup.records, newFileNames);
}

function replaceRecords(context: ServiceContext, backup: Backup, records: FamilyRecords): void {
  replaceFamilyRecords(context.database, records);
  updateHousehold(context.database, {
    ...backup.household,
    seenSequence: getLatestSequence(context.database),
    skippedPaymentCount: 0,
    lastBackupAt: backup.createdAt,
  });
  applyCatchUp(context);
}

/** Keeps the parent PIN, the recovery code, and the PINs of the children who are in the backup. */
export async function restoreBackup(context: ServiceContext, pin: string, backup: Backup): Promise<void> {
  await reauthenticateParent(context, pin);
  const restoredIds = backup.records.children.map((child) => child.id);
  const removedChildren = listChildren(context.database).filter((child) => !restoredIds.includes(child.id));
  try {
    const records = await stageImages(context, backup);
    runInTransaction(context, () => replaceRecords(context, backup, records));
  } finally {
    deleteUnreferencedImages(context);
  }
  await Promise.allSettled(removedChildren.map((child) => deletePin(context, child.id)));
}

export async function createHouseholdFromBackup(
  context: ServiceContext,
  newPin: string,
  backup: Backup,
): Promise<ParentCredentials> {
  assertNoHousehold(context);
  const currency = { code: backup.household.currency, fractionDigits: backup.household.fractionDigits };
  try {
    const records = await stageImages(context, backup);
    return await initializeHousehold(context, currency, newPin, () =>
      replaceRecords(context, backup, records),
    );
  } finally {
    deleteUnreferencedImages(context);
  }
}
