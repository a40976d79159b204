import * as v from "valibot";
import type { ProgressListener } from "../progress";
import { ServiceError } from "../ServiceError";
import { assertConsistentRecords } from "./assertConsistentRecords";
import { BACKUP_FORMAT, BACKUP_VERSION, type Backup } from "./backup";
import { BACKUP_HEADER_SCHEMA, BACKUP_TOP_LEVEL_SCHEMA, ROW_SCHEMAS } from "./backupSchema";

const IMAGE_FILE_NAME = /^[\w-]+\.[a-z]{3,4}$/;
const ROWS_PER_PROGRESS_REPORT = 50;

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

/** `path` locates `value` in the file, for the error message. */
function parseValue<Output>(schema: v.GenericSchema<Output>, value: unknown, path: string): Output {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  const issuePath = [path, v.getDotPath(issue)].filter(Boolean).join(".");
  throw new ServiceError("backup_inconsistent", `${issuePath}: ${issue.message}`);
}

async function parseFields(content: unknown, onProgress: ProgressListener): Promise<Backup> {
  const { records, images, ...header } = parseValue(BACKUP_TOP_LEVEL_SCHEMA, content, "backup");
  const tables = { ...records, images };
  const rowCount = Object.values(tables).reduce((count, rows) => count + rows.length, 0);
  let parsedCount = 0;

  async function parseRows<Row>(table: keyof typeof tables, schema: v.GenericSchema<Row>): Promise<Row[]> {
    const rows: Row[] = [];
    for (const row of tables[table]) {
      rows.push(parseValue(schema, row, `${table}.${rows.length}`));
      parsedCount += 1;
      if (parsedCount % ROWS_PER_PROGRESS_REPORT === 0) await onProgress(parsedCount / rowCount);
    }
    return rows;
  }

  return {
    ...header,
    records: {
      children: await parseRows("children", ROW_SCHEMAS.child),
      transactions: await parseRows("transactions", ROW_SCHEMAS.transaction),
      allowanceRules: await parseRows("allowanceRules", ROW_SCHEMAS.allowanceRule),
      interestRules: await parseRows("interestRules", ROW_SCHEMAS.interestRule),
      chores: await parseRows("chores", ROW_SCHEMAS.chore),
      wishItems: await parseRows("wishItems", ROW_SCHEMAS.wishItem),
      spendRequests: await parseRows("spendRequests", ROW_SCHEMAS.spendRequest),
      badgeUnlocks: await parseRows("badgeUnlocks", ROW_SCHEMAS.badgeUnlock),
    },
    images: await parseRows("images", ROW_SCHEMAS.image),
  };
}

export async function validateBackup(content: unknown, onProgress: ProgressListener): Promise<Backup> {
  assertSupportedVersion(content);
  const backup = await parseFields(content, onProgress);
  assertImages(backup);
  assertConsistentRecords(backup.records);
  return backup;
}

export async function parseBackup(text: string, onProgress: ProgressListener): Promise<Backup> {
  return validateBackup(parseJson(text), onProgress);
}
