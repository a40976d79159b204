import type { KeyValueStorage } from "../adapters/KeyValueStorage";
import { INITIAL_LOCKOUT, type Lockout } from "../domain/lockout";
import { DEFAULT_REMINDER_SETTINGS, type ReminderSettings } from "../domain/reminderSettings";

const REMINDER_SETTINGS_KEY = "reminderSettings";

function getLockoutKey(profileId: string): string {
  return `lockout.${profileId}`;
}

async function readItem<Value>(storage: KeyValueStorage, key: string, defaultValue: Value): Promise<Value> {
  const text = await storage.getItem(key);
  return text === null ? defaultValue : JSON.parse(text);
}

export function readLockout(storage: KeyValueStorage, profileId: string): Promise<Lockout> {
  return readItem(storage, getLockoutKey(profileId), INITIAL_LOCKOUT);
}

export function writeLockout(storage: KeyValueStorage, profileId: string, lockout: Lockout): Promise<void> {
  return storage.setItem(getLockoutKey(profileId), JSON.stringify(lockout));
}

export function deleteLockout(storage: KeyValueStorage, profileId: string): Promise<void> {
  return storage.removeItem(getLockoutKey(profileId));
}

export function readReminderSettings(storage: KeyValueStorage): Promise<ReminderSettings> {
  return readItem(storage, REMINDER_SETTINGS_KEY, DEFAULT_REMINDER_SETTINGS);
}

export function writeReminderSettings(storage: KeyValueStorage, settings: ReminderSettings): Promise<void> {
  return storage.setItem(REMINDER_SETTINGS_KEY, JSON.stringify(settings));
}
