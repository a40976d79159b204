import type { KeyValueStorage } from "../../src/adapters/KeyValueStorage";
import { FailableFake } from "./FailableFake";

export class FakeKeyValueStorage extends FailableFake implements KeyValueStorage {
  readonly items = new Map<string, string>();

  async getItem(key: string): Promise<string | null> {
    this.throwIfFailing();
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.throwIfFailing();
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.throwIfFailing();
    this.items.delete(key);
  }

  async clear(): Promise<void> {
    this.throwIfFailing();
    this.items.clear();
  }
}
