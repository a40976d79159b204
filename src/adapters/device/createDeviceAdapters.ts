import AsyncStorage from "@react-native-async-storage/async-storage";
import { getStringAsync } from "expo-clipboard";
import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues, randomUUID } from "expo-crypto";
import { deleteItemAsync, getItem, setItem } from "expo-secure-store";
import type { AppAdapters } from "../../hooks/useAdapters";
import { createDeviceDatabaseFile } from "./createDeviceDatabaseFile";
import { createDeviceNotifier } from "./createDeviceNotifier";
import { DeviceDateTimePicker } from "./DeviceDateTimePicker";
import { deviceFileTransfer } from "./deviceFileTransfer";
import { deviceHaptics } from "./deviceHaptics";
import { deviceImageStorage } from "./deviceImageStorage";
import { DeviceLottiePlayer } from "./DeviceLottiePlayer";
import { devicePageFetcher } from "./devicePageFetcher";
import { devicePhotoPicker } from "./devicePhotoPicker";
import { getDeviceLocale } from "./getDeviceLocale";

export function createDeviceAdapters(): AppAdapters {
  return {
    clipboard: { getText: () => getStringAsync() },
    clock: { getTimestamp: () => Date.now() },
    crypto: {
      createUuid: randomUUID,
      // expo-crypto's own getRandomBytes falls back to Math.random in development.
      getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
      computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    },
    databaseFile: createDeviceDatabaseFile(),
    fileTransfer: deviceFileTransfer,
    haptics: deviceHaptics,
    imageStorage: deviceImageStorage,
    keyValueStorage: AsyncStorage,
    locale: getDeviceLocale(),
    notifier: createDeviceNotifier(),
    pageFetcher: devicePageFetcher,
    photoPicker: devicePhotoPicker,
    secureStorage: { getItem, setItem, deleteItem: deleteItemAsync },
    DateTimePicker: DeviceDateTimePicker,
    LottiePlayer: DeviceLottiePlayer,
  };
}
