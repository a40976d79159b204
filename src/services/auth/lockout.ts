import { addFailure, getRemainingSeconds, type Lockout } from "../../domain/lockout";
import { ServiceError } from "../../domain/ServiceError";
import { deleteLockout, readLockout, writeLockout } from "../../repositories/deviceFlags";
import { getTimestamp, type ServiceContext } from "../context";
import { matchesSaltedHash, type SaltedHash } from "./saltedHash";

interface SecretAttempt {
  profileId: string;
  secret: string;
  expected: SaltedHash;
  mismatchCode: "incorrect_pin" | "incorrect_recovery_code";
}

async function loadLockout(context: ServiceContext, profileId: string): Promise<Lockout> {
  const { keyValueStorage } = context.adapters;
  const lockout = await readLockout(keyValueStorage, profileId);
  if (lockout.lockedAt === null || lockout.lockedAt <= getTimestamp(context)) return lockout;
  // The clock was set back. Without a restart the lockout would last until the clock reached lockedAt again.
  const restartedLockout = { ...lockout, lockedAt: getTimestamp(context) };
  await writeLockout(keyValueStorage, profileId, restartedLockout);
  return restartedLockout;
}

/** Zero when entry is allowed. */
export async function getLockoutSeconds(context: ServiceContext, profileId: string): Promise<number> {
  return getRemainingSeconds(await loadLockout(context, profileId), getTimestamp(context));
}

export async function verifySecret(context: ServiceContext, attempt: SecretAttempt): Promise<void> {
  const { crypto, keyValueStorage } = context.adapters;
  const { profileId, secret, expected, mismatchCode } = attempt;
  const lockout = await loadLockout(context, profileId);
  const remainingSeconds = getRemainingSeconds(lockout, getTimestamp(context));
  if (remainingSeconds > 0) {
    throw new ServiceError("locked_out", `profileId ${profileId} is locked out for ${remainingSeconds} s`);
  }
  // The attempt is counted before the comparison, so closing the app cannot discard a failure.
  await writeLockout(keyValueStorage, profileId, addFailure(lockout, getTimestamp(context)));
  if (!(await matchesSaltedHash(crypto, secret, expected))) {
    throw new ServiceError(mismatchCode, `secret does not match the hash of profileId ${profileId}`);
  }
  await deleteLockout(keyValueStorage, profileId);
}
