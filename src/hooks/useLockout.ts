import pluralize from "pluralize";
import { useCallback, useEffect, useState } from "react";
import { getLockoutSeconds } from "../services/auth/lockout";
import { getErrorMessage } from "../text/errorMessages";
import { useAnnouncement } from "./useAnnouncement";
import { QueryContext } from "./useQuery";
import { useRequiredContext } from "./useRequiredContext";

const COUNTDOWN_INTERVAL_MS = 1000;

interface LockoutCountdown {
  /** Null while entry is allowed. */
  lockoutMessage: string | null;
  refreshLockout(): void;
}

export function useLockout(profileId: string): LockoutCountdown {
  const context = useRequiredContext(QueryContext);
  const [remainingSeconds, setRemainingSeconds] = useState(0);
  const isLockedOut = remainingSeconds > 0;

  // An unreadable counter shows no countdown; the attempt itself then fails and says so.
  const refreshLockout = useCallback(() => {
    getLockoutSeconds(context, profileId).then(setRemainingSeconds, () => setRemainingSeconds(0));
  }, [context, profileId]);

  useEffect(refreshLockout, [refreshLockout]);

  useEffect(() => {
    if (!isLockedOut) return;
    const intervalId = setInterval(refreshLockout, COUNTDOWN_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isLockedOut, refreshLockout]);

  useAnnouncement(isLockedOut ? getErrorMessage("locked_out") : null);

  const lockoutMessage = `Too many tries. Try again in ${pluralize("second", remainingSeconds, true)}.`;
  return { lockoutMessage: isLockedOut ? lockoutMessage : null, refreshLockout };
}
