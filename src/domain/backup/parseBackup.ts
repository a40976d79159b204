import * as v from "valibot";
import { ServiceError } from "../ServiceError";
import { assertConsistentRecords } from "./assertConsistentRecords";
import { BACKUP_FORMAT, BACKUP_VERSION, type Backup } from "./backup";
import { BACKUP_HEADER_SCHEMA, BACKUP_SCHEMA } from "./backupSchema";

const IMAGE_FILE_NAME = /^[\w-]+\.[a-z]{3,4}$/;

function parseJson(text: string): unknown {
  // trim() also removes a byte-order mark.
  const trimmedText = text.trim();
  try {
    return JSON.parse(trimmedText);
  } catch (cause) {
    const isDamagedBackup = trimmedText === "" || trimmedText.includes(`"${BACKUP_FORMAT}"`);
    throw new ServiceError(isDamagedBackup ? "backup_corrupt" : "backup_foreign", "text is not valid JSON", {
      cause,
    });
  }
}

function assertSupportedVersion(content: unknown): void {
  if (!v.is(BACKUP_HEADER_SCHEMA, content)) {
    throw new ServiceError("backup_foreign", `format is not ${BACKUP_FORMAT} or version is missing`);
  }
  if (content.version > BACKUP_VERSION) {
    throw new ServiceError("backup_newer_version", `version ${content.version} exceeds ${BACKUP_VERSION}`);
  }
}

function assertImages({ records, images }: Backup): void {
  const fileNames = new Set(images.map((image) => image.fileName));
  const references = [
    ...records.children.map((child) => child.avatarUri),
    ...records.wishItems.map((wishItem) => wishItem.imageUri),
  ].filter((fileName) => fileName !== null);

  const unsafeName = [...fileNames, ...references].find((fileName) => !IMAGE_FILE_NAME.test(fileName));
  if (unsafeName !== undefined) {
    throw new ServiceError("backup_unsafe_image_name", `fileName ${unsafeName} is not a plain file name`);
  }
  const missingName = references.find((fileName) => !fileNames.has(fileName));
  if (missingName !== undefined) {
    throw new ServiceError("backup_inconsistent", `fileName ${missingName} is referenced but not in images`);
  }
}

export function validateBackup(content: unknown): Backup {
  assertSupportedVersion(content);
  const result = v.safeParse(BACKUP_SCHEMA, content, { abortEarly: true });
  if (!result.success) {
    const [issue] = result.issues;
    throw new ServiceError("backup_inconsistent", `${v.getDotPath(issue)}: ${issue.message}`);
  }
  assertImages(result.output);
  assertConsistentRecords(result.output.records);
  return result.output;
}

export function parseBackup(text: string): Backup {
  return validateBackup(parseJson(text));
}
