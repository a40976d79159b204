import type { NotificationPermission } from "../../src/adapters/Notifier";

/** A JSON value in localStorage, which the control panel and the app's iframe share. */
class StoredValue<Value> {
  constructor(
    private readonly key: string,
    private readonly defaultValue: Value,
  ) {}

  getValue(): Value {
    const json = localStorage.getItem(this.key);
    return json === null ? this.defaultValue : JSON.parse(json);
  }

  setValue(value: Value): void {
    localStorage.setItem(this.key, JSON.stringify(value));
  }

  resetValue(): void {
    localStorage.removeItem(this.key);
  }
}

class StoredRecord<Item> extends StoredValue<Record<string, Item>> {
  getItem(key: string): Item | null {
    return this.getValue()[key] ?? null;
  }

  setItem(key: string, item: Item): void {
    this.setValue({ ...this.getValue(), [key]: item });
  }

  deleteItem(key: string): void {
    const { [key]: deletedItem, ...remainingItems } = this.getValue();
    this.setValue(remainingItems);
  }
}

export const storedClockOffsetMs = new StoredValue("clockOffsetMs", 0);
export const storedLanguageTag = new StoredValue("languageTag", "en-GB");
export const storedPermission = new StoredValue<NotificationPermission>("notificationPermission", "granted");

export const storedSecureItems = new StoredRecord<string>("secureItems", {});
export const storedKeyValueItems = new StoredRecord<string>("keyValueItems", {});
export const storedNotifications = new StoredRecord<{ timestamp: number; text: string }>("notifications", {});

/** Empties what the app stored, and keeps the simulated device's own settings. */
export function resetAppValues(): void {
  storedSecureItems.resetValue();
  storedKeyValueItems.resetValue();
  storedNotifications.resetValue();
}
