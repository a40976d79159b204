import { ServiceError } from "../../domain/ServiceError";
import type { Session } from "../../domain/session";

function createUnauthorizedError(session: Session | null, requirement: string): ServiceError {
  return new ServiceError("unauthorized", `session ${JSON.stringify(session)} is not ${requirement}`);
}

export function assertLoggedIn(session: Session | null): asserts session is Session {
  if (session === null) throw createUnauthorizedError(session, "logged in");
}

export function assertParent(session: Session | null): void {
  if (session?.role !== "parent") throw createUnauthorizedError(session, "a parent session");
}

export function assertOwner(session: Session | null, childId: string): void {
  if (session?.role !== "child" || session.childId !== childId) {
    throw createUnauthorizedError(session, `the session of childId ${childId}`);
  }
}

export function assertOwnerOrParent(session: Session | null, childId: string): void {
  if (session?.role !== "parent") assertOwner(session, childId);
}
