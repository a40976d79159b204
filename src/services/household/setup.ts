import { getCurrency, type Currency } from "../../domain/currency";
import { ServiceError } from "../../domain/ServiceError";
import { PARENT_PROFILE_ID } from "../../domain/session";
import { findHousehold, insertHousehold } from "../../repositories/households";
import { storePin } from "../auth/pins";
import { generateRecoveryCode, type ParentCredentials } from "../auth/recovery";
import { startSession } from "../auth/sessions";
import { createId, getTimestamp, runInTransaction, type ServiceContext } from "../context";

export function hasHousehold(context: ServiceContext): boolean {
  return findHousehold(context.database) !== null;
}

export function assertNoHousehold(context: ServiceContext): void {
  if (hasHousehold(context)) {
    throw new ServiceError("unauthorized", "setup is not allowed once a household exists");
  }
}

/** `insertRecords` runs in the transaction that inserts the household. */
export async function initializeHousehold(
  context: ServiceContext,
  currency: Currency,
  pin: string,
  insertRecords?: () => void,
): Promise<ParentCredentials> {
  assertNoHousehold(context);
  await storePin(context, PARENT_PROFILE_ID, pin);
  const { recoveryCode, hashColumns } = await generateRecoveryCode(context);
  return runInTransaction(context, () => {
    insertHousehold(context.database, {
      id: createId(context),
      currency: currency.code,
      fractionDigits: currency.fractionDigits,
      keepLoggedIn: false,
      sessionId: null,
      ...hashColumns,
      seenSequence: 0,
      skippedPaymentCount: 0,
      lastBackupAt: null,
      createdAt: getTimestamp(context),
    });
    insertRecords?.();
    return { session: startSession(context, { role: "parent" }), recoveryCode };
  });
}

export async function createHousehold(
  context: ServiceContext,
  currencyCode: string,
  pin: string,
): Promise<ParentCredentials> {
  return initializeHousehold(context, getCurrency(currencyCode), pin);
}
