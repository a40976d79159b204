import type { AllowanceRule } from "../allowanceRule";
import type { BadgeUnlock } from "../badge";
import type { Child } from "../child";
import type { Chore } from "../chore";
import type { Household } from "../household";
import type { InterestRule } from "../interest";
import { ServiceError } from "../ServiceError";
import type { SpendRequest } from "../spendRequest";
import type { Transaction } from "../transaction";
import type { WishItem } from "../wishItem";

export const BACKUP_FORMAT = "oinkpot-backup";
export const BACKUP_VERSION = 1;

const MAX_BACKUP_BYTES = 100_000_000;

/** Every record that belongs to a child. */
export interface FamilyRecords {
  children: Child[];
  transactions: Transaction[];
  allowanceRules: AllowanceRule[];
  interestRules: InterestRule[];
  chores: Chore[];
  wishItems: WishItem[];
  spendRequests: SpendRequest[];
  badgeUnlocks: BadgeUnlock[];
}

export interface BackupImage {
  fileName: string;
  base64: string;
}

export interface Backup {
  format: typeof BACKUP_FORMAT;
  version: typeof BACKUP_VERSION;
  createdAt: number;
  household: Pick<Household, "currency" | "fractionDigits" | "createdAt">;
  records: FamilyRecords;
  images: BackupImage[];
}

export function assertBackupSize(sizeBytes: number): void {
  if (sizeBytes > MAX_BACKUP_BYTES) {
    throw new ServiceError("backup_too_large", `sizeBytes ${sizeBytes} exceeds ${MAX_BACKUP_BYTES}`);
  }
}

/** A reference that `newFileNames` does not hold becomes null. */
export function renameImageReferences(
  records: FamilyRecords,
  newFileNames: Map<string | null, string>,
): FamilyRecords {
  return {
    ...records,
    children: records.children.map((child) => ({
      ...child,
      avatarUri: newFileNames.get(child.avatarUri) ?? null,
    })),
    wishItems: records.wishItems.map((item) => ({
      ...item,
      imageUri: newFileNames.get(item.imageUri) ?? null,
    })),
  };
}
