import type { Adapters } from "../adapters/Adapters";
import type { Database } from "../adapters/Database";
import { toLocalDate, type LocalDate } from "../domain/localDate";
import { validateAmount } from "../domain/money";
import type { ProgressListener } from "../domain/progress";
import type { Session } from "../domain/session";
import { getHousehold } from "../repositories/households";

/** The first parameter of every command and query. */
export interface ServiceContext {
  adapters: Adapters;
  database: Database;
  /** Null when logged out. */
  session: Session | null;
  /** Present while a screen shows the progress of a command. */
  onProgress?: ProgressListener;
}

export function getTimestamp(context: ServiceContext): number {
  return context.adapters.clock.getTimestamp();
}

export function getToday(context: ServiceContext): LocalDate {
  return toLocalDate(getTimestamp(context));
}

export function createId(context: ServiceContext): string {
  return context.adapters.crypto.createUuid();
}

export function validateHouseholdAmount(context: ServiceContext, amountMinor: number): number {
  return validateAmount(amountMinor, getHousehold(context.database).fractionDigits);
}

/** A listener for the phase of a command that takes its progress from `startRatio` to `endRatio`. */
export function createPhaseListener(
  { onProgress }: ServiceContext,
  startRatio: number,
  endRatio: number,
): ProgressListener {
  return async (ratio) => onProgress?.(startRatio + (endRatio - startRatio) * ratio);
}

/** The type of `task` rejects an async function, which would commit at its first `await`. */
export function runInTransaction<Result>(
  context: ServiceContext,
  task: () => Exclude<Result, PromiseLike<unknown>>,
): Result {
  let result!: Result;
  context.database.withTransactionSync(() => {
    result = task();
  });
  return result;
}
