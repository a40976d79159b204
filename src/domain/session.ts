export type Session = { role: "parent" } | { role: "child"; childId: string };

/** Identifies the parent where a child is identified by `childId`: in PIN hashes and lockouts. */
export const PARENT_PROFILE_ID = "parent";

export const SESSION_TIMEOUT_MS = 5 * 60 * 1000;

/** `expiresAt` is null when the process ended without entering the background. */
export function isSessionExpired(expiresAt: number | null, timestamp: number): boolean {
  if (expiresAt === null) return true;
  const backgroundedAt = expiresAt - SESSION_TIMEOUT_MS;
  return timestamp >= expiresAt || timestamp < backgroundedAt;
}
