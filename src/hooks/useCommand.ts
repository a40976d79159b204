import { useRef, useState } from "react";
import { ServiceError } from "../domain/ServiceError";
import type { ServiceContext } from "../services/context";
import { toUserError, type UserError } from "../text/errorMessages";
import { DOUBLE_TAP_INTERVAL_MS } from "../theme/doubleTap";
import { useAdapters } from "./useAdapters";
import { AppStoreContext } from "./useAppStore";
import { useProgress } from "./useProgress";
import { useRequiredContext } from "./useRequiredContext";
import { useToast } from "./useToast";

export interface CommandOptions<Result> {
  onSuccess?(result: Result): void;
  onError?(): void;
  /** Bulk work: `isRunning` is true meanwhile, so that the screen can show progress. */
  isSlow?: boolean;
  /** Disables the double-tap guard, for an idempotent command. */
  isRepeatable?: boolean;
  /** The caller renders the errors that belong to a field. Every other error appears as a toast. */
  showsFieldErrors?: boolean;
}

export interface Command<Args extends unknown[]> {
  run(...args: Args): Promise<void>;
  isRunning: boolean;
  /** From 0 to 1, for bulk work that reports its progress. */
  progressRatio: number;
  /** The error of the last run. */
  error: UserError | null;
  clearError(): void;
}

export function useCommand<Args extends unknown[], Result>(
  command: (context: ServiceContext, ...args: Args) => Result | Promise<Result>,
  { onSuccess, onError, isSlow = false, isRepeatable, showsFieldErrors }: CommandOptions<Result> = {},
): Command<Args> {
  const store = useRequiredContext(AppStoreContext);
  const { haptics } = useAdapters();
  const { showToast } = useToast();
  const [error, setError] = useState<UserError | null>(null);
  const { ratio, trackProgress } = useProgress();
  const blockedUntil = useRef(0);

  function reportError(userError: UserError): void {
    setError(userError);
    haptics.playPattern("error");
    if (!userError.field || !showsFieldErrors) showToast(userError.message, "error");
    onError?.();
  }

  function runWithProgress(args: Args): Promise<Result> {
    return trackProgress((showProgress) => {
      const { context } = store.getState();
      // Work that yields is paused in the background, where its session can expire.
      async function onProgress(newRatio: number): Promise<void> {
        await showProgress(newRatio);
        if (store.getState().context.session !== context.session) {
          throw new ServiceError("session_ended", `session ended at progress ratio ${newRatio}`);
        }
      }
      return command({ ...context, onProgress }, ...args);
    });
  }

  async function run(...args: Args): Promise<void> {
    if (!isRepeatable && performance.now() < blockedUntil.current) return;
    blockedUntil.current = Infinity;
    try {
      const result = await (isSlow ? runWithProgress(args) : command(store.getState().context, ...args));
      blockedUntil.current = performance.now() + DOUBLE_TAP_INTERVAL_MS;
      setError(null);
      store.getState().invalidateQueries();
      onSuccess?.(result);
    } catch (cause) {
      blockedUntil.current = 0;
      reportError(toUserError(cause));
    }
  }

  return {
    run,
    isRunning: ratio !== null,
    progressRatio: ratio ?? 0,
    error,
    clearError: () => setError(null),
  };
}
