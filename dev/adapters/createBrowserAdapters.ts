import type { AppAdapters } from "../../src/hooks/useAdapters";
import type { FileStore } from "../storage/FileStore";
import { storedKeyValueItems, storedSecureItems } from "../storage/storedValues";
import { browserClock } from "./browserClock";
import { BrowserDateTimePicker } from "./BrowserDateTimePicker";
import { browserFileTransfer } from "./browserFileTransfer";
import { getSelectedLocale } from "./browserLocale";
import { BrowserLottiePlayer } from "./BrowserLottiePlayer";
import { browserNotifier } from "./browserNotifier";
import { browserPhotoPicker } from "./browserPhotoPicker";
import { createBrowserDatabaseFile } from "./createBrowserDatabaseFile";
import { createBrowserImageStorage } from "./createBrowserImageStorage";
import { samplePageFetcher } from "./samplePageFetcher";

async function computeSha256(text: string): Promise<string> {
  const digest = await crypto.subtle.digest("SHA-256", new TextEncoder().encode(text));
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, "0")).join("");
}

export async function createBrowserAdapters(fileStore: FileStore): Promise<AppAdapters> {
  return {
    clipboard: { getText: () => navigator.clipboard.readText() },
    clock: browserClock,
    crypto: {
      createUuid: () => crypto.randomUUID(),
      getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
      computeSha256,
    },
    databaseFile: await createBrowserDatabaseFile(fileStore),
    fileTransfer: browserFileTransfer,
    haptics: { playPattern: () => {} },
    imageStorage: createBrowserImageStorage(fileStore),
    keyValueStorage: {
      getItem: async (key) => storedKeyValueItems.getItem(key),
      setItem: async (key, value) => storedKeyValueItems.setItem(key, value),
      removeItem: async (key) => storedKeyValueItems.deleteItem(key),
      clear: async () => storedKeyValueItems.resetValue(),
    },
    locale: getSelectedLocale(),
    notifier: browserNotifier,
    pageFetcher: samplePageFetcher,
    photoPicker: browserPhotoPicker,
    secureStorage: {
      getItem: (key) => storedSecureItems.getItem(key),
      setItem: (key, value) => storedSecureItems.setItem(key, value),
      deleteItem: async (key) => storedSecureItems.deleteItem(key),
    },
    DateTimePicker: BrowserDateTimePicker,
    LottiePlayer: BrowserLottiePlayer,
  };
}
