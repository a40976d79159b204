import type { SecureStorage } from "../adapters/SecureStorage";
import type { Session } from "../domain/session";

interface StoredPin {
  /** 1 is SHA-256 of the salt followed by the PIN. */
  hashVersion: 1;
  hash: string;
  salt: string;
  /** Lets PIN entry submit on the last digit. */
  length: number;
}

interface StoredSession {
  id: string;
  session: Session;
  /** Set while the app is in the background. */
  expiresAt: number | null;
}

const SESSION_KEY = "session";
/** Secure storage cannot list its keys and outlives the database on iOS, so it holds its own index of PINs. */
const PIN_PROFILE_IDS_KEY = "pinProfileIds";

function getPinKey(profileId: string): string {
  return `pin.${profileId}`;
}

/** Android cannot decrypt values after a device restore, and throws. */
function readItem<Value>(storage: SecureStorage, key: string): Value | "missing" | "unreadable" {
  try {
    const text = storage.getItem(key);
    return text === null ? "missing" : JSON.parse(text);
  } catch {
    return "unreadable";
  }
}

function listPinProfileIds(storage: SecureStorage): string[] {
  const profileIds = readItem<string[]>(storage, PIN_PROFILE_IDS_KEY);
  return typeof profileIds === "string" ? [] : profileIds;
}

export function readStoredPin(
  storage: SecureStorage,
  profileId: string,
): StoredPin | "missing" | "unreadable" {
  return readItem(storage, getPinKey(profileId));
}

export function writeStoredPin(storage: SecureStorage, profileId: string, storedPin: StoredPin): void {
  const profileIds = new Set([...listPinProfileIds(storage), profileId]);
  storage.setItem(PIN_PROFILE_IDS_KEY, JSON.stringify([...profileIds]));
  storage.setItem(getPinKey(profileId), JSON.stringify(storedPin));
}

export function deleteStoredPin(storage: SecureStorage, profileId: string): Promise<void> {
  return storage.deleteItem(getPinKey(profileId));
}

export function findStoredSession(storage: SecureStorage): StoredSession | null {
  const storedSession = readItem<StoredSession>(storage, SESSION_KEY);
  return typeof storedSession === "string" ? null : storedSession;
}

export function writeStoredSession(storage: SecureStorage, storedSession: StoredSession): void {
  storage.setItem(SESSION_KEY, JSON.stringify(storedSession));
}

export function deleteStoredSession(storage: SecureStorage): Promise<void> {
  return storage.deleteItem(SESSION_KEY);
}

export async function deleteAllSecureItems(storage: SecureStorage): Promise<void> {
  await deleteStoredSession(storage);
  await Promise.all(listPinProfileIds(storage).map((profileId) => deleteStoredPin(storage, profileId)));
  await storage.deleteItem(PIN_PROFILE_IDS_KEY);
}
