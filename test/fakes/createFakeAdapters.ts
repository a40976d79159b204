import type { Adapters } from "../../src/adapters/Adapters";
import type { DeviceLocale } from "../../src/adapters/DeviceLocale";
import { FakeClipboard } from "./FakeClipboard";
import { FakeClock } from "./FakeClock";
import { FakeDatabaseFile } from "./FakeDatabaseFile";
import { FakeFileTransfer } from "./FakeFileTransfer";
import { FakeHaptics } from "./FakeHaptics";
import { FakeImageStorage } from "./FakeImageStorage";
import { FakeKeyValueStorage } from "./FakeKeyValueStorage";
import { FakeNotifier } from "./FakeNotifier";
import { FakePageFetcher } from "./FakePageFetcher";
import { FakePhotoPicker } from "./FakePhotoPicker";
import { FakeSecureStorage } from "./FakeSecureStorage";
import { nodeCryptoProvider } from "./nodeCryptoProvider";

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;

/** One device with empty storage. Starting the app again with the same object simulates a restart. */
export function createFakeAdapters() {
  const locale: DeviceLocale = {
    languageTag: "en-GB",
    currencyCode: "EUR",
    decimalSeparator: ".",
    firstWeekday: 1,
  };
  return {
    clipboard: new FakeClipboard(),
    clock: new FakeClock(),
    crypto: nodeCryptoProvider,
    databaseFile: new FakeDatabaseFile(),
    fileTransfer: new FakeFileTransfer(),
    haptics: new FakeHaptics(),
    imageStorage: new FakeImageStorage(),
    keyValueStorage: new FakeKeyValueStorage(),
    locale,
    notifier: new FakeNotifier(),
    pageFetcher: new FakePageFetcher(),
    photoPicker: new FakePhotoPicker(),
    secureStorage: new FakeSecureStorage(),
  } satisfies Adapters;
}
