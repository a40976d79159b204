import type { Household } from "../../domain/household";
import { encodeRecoveryCode, normalizeRecoveryCode, RECOVERY_CODE_LENGTH } from "../../domain/recoveryCode";
import { PARENT_PROFILE_ID, type Session } from "../../domain/session";
import { getHousehold, updateHousehold } from "../../repositories/households";
import { runInTransaction, type ServiceContext } from "../context";
import { verifySecret } from "./lockout";
import { reauthenticateParent, storePin } from "./pins";
import { createSaltedHash } from "./saltedHash";
import { startSession } from "./sessions";

/** The result of choosing a PIN without knowing an earlier one. `recoveryCode` cannot be read again. */
export interface ParentCredentials {
  session: Session;
  recoveryCode: string;
}

interface GeneratedRecoveryCode {
  recoveryCode: string;
  hashColumns: Pick<Household, "recoveryCodeHash" | "recoveryCodeSalt">;
}

export async function generateRecoveryCode(context: ServiceContext): Promise<GeneratedRecoveryCode> {
  const { crypto } = context.adapters;
  const recoveryCode = encodeRecoveryCode(crypto.getRandomBytes(RECOVERY_CODE_LENGTH));
  const { hash, salt } = await createSaltedHash(crypto, normalizeRecoveryCode(recoveryCode));
  return { recoveryCode, hashColumns: { recoveryCodeHash: hash, recoveryCodeSalt: salt } };
}

export async function verifyRecoveryCode(context: ServiceContext, typedCode: string): Promise<void> {
  const { recoveryCodeHash, recoveryCodeSalt } = getHousehold(context.database);
  await verifySecret(context, {
    profileId: PARENT_PROFILE_ID,
    secret: normalizeRecoveryCode(typedCode),
    expected: { hash: recoveryCodeHash, salt: recoveryCodeSalt },
    mismatchCode: "incorrect_recovery_code",
  });
}

export async function recoverParentPin(
  context: ServiceContext,
  typedCode: string,
  newPin: string,
): Promise<ParentCredentials> {
  await verifyRecoveryCode(context, typedCode);
  await storePin(context, PARENT_PROFILE_ID, newPin);
  const { recoveryCode, hashColumns } = await generateRecoveryCode(context);
  // If the session cannot be stored, the rollback keeps the code that the parent knows.
  return runInTransaction(context, () => {
    updateHousehold(context.database, hashColumns);
    return { session: startSession(context, { role: "parent" }), recoveryCode };
  });
}

export async function replaceRecoveryCode(context: ServiceContext, pin: string): Promise<string> {
  await reauthenticateParent(context, pin);
  const { recoveryCode, hashColumns } = await generateRecoveryCode(context);
  updateHousehold(context.database, hashColumns);
  return recoveryCode;
}
