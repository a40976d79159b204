/** The keychain or keystore. Keys match `[A-Za-z0-9._-]+`, values stay under 2 KB, and any call can throw. */
export interface SecureStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  deleteItem(key: string): Promise<void>;
}
