export interface Lockout {
  failureCount: number;
  lockedAt: number | null;
}

export const INITIAL_LOCKOUT: Lockout = { failureCount: 0, lockedAt: null };

const MAX_FAILURE_COUNT = 5;
const LOCKOUT_DURATION_MS = 60_000;

export function addFailure(lockout: Lockout, timestamp: number): Lockout {
  const failureCount = lockout.failureCount + 1;
  return failureCount < MAX_FAILURE_COUNT
    ? { failureCount, lockedAt: null }
    : { failureCount: 0, lockedAt: timestamp };
}

export function getRemainingSeconds({ lockedAt }: Lockout, timestamp: number): number {
  if (lockedAt === null) return 0;
  return Math.max(Math.ceil((lockedAt + LOCKOUT_DURATION_MS - timestamp) / 1000), 0);
}
