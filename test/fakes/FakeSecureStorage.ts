import type { SecureStorage } from "../../src/adapters/SecureStorage";
import { FailableFake } from "./FailableFake";

const KEY_PATTERN = /^[\w.-]+$/;
const MAX_VALUE_BYTES = 2048;

/** Enforces expo-secure-store's key pattern and the value size that the iOS keychain accepts. */
export class FakeSecureStorage extends FailableFake implements SecureStorage {
  readonly items = new Map<string, string>();

  getItem(key: string): string | null {
    this.assertAccessible(key);
    return this.items.get(key) ?? null;
  }

  setItem(key: string, value: string): void {
    this.assertAccessible(key);
    const byteCount = Buffer.byteLength(value);
    if (byteCount >= MAX_VALUE_BYTES) {
      throw new Error(`Value of key ${key} has ${byteCount} bytes; it must be under ${MAX_VALUE_BYTES}`);
    }
    this.items.set(key, value);
  }

  async deleteItem(key: string): Promise<void> {
    this.assertAccessible(key);
    this.items.delete(key);
  }

  private assertAccessible(key: string): void {
    this.throwIfFailing();
    if (!KEY_PATTERN.test(key)) throw new Error(`key "${key}" does not match ${KEY_PATTERN}`);
  }
}
