import type { Clipboard } from "./Clipboard";
import type { Clock } from "./Clock";
import type { CryptoProvider } from "./CryptoProvider";
import type { DatabaseFile } from "./Database";
import type { DeviceLocale } from "./DeviceLocale";
import type { FileTransfer } from "./FileTransfer";
import type { Haptics } from "./Haptics";
import type { ImageStorage } from "./ImageStorage";
import type { KeyValueStorage } from "./KeyValueStorage";
import type { Notifier } from "./Notifier";
import type { PageFetcher } from "./PageFetcher";
import type { PhotoPicker } from "./PhotoPicker";
import type { SecureStorage } from "./SecureStorage";

/** Everything that the app needs from the device. The entry point passes it to `<App>`. */
export interface Adapters {
  clipboard: Clipboard;
  clock: Clock;
  crypto: CryptoProvider;
  databaseFile: DatabaseFile;
  fileTransfer: FileTransfer;
  haptics: Haptics;
  imageStorage: ImageStorage;
  keyValueStorage: KeyValueStorage;
  locale: DeviceLocale;
  notifier: Notifier;
  pageFetcher: PageFetcher;
  photoPicker: PhotoPicker;
  secureStorage: SecureStorage;
}
