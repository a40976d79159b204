import type { Adapters } from "../../adapters/Adapters";
import type { ImageStorage } from "../../adapters/ImageStorage";
import { deleteAllSecureItems } from "../../repositories/secureItems";
import { reauthenticateParent } from "../auth/pins";
import type { ServiceContext } from "../context";
import { replaceScheduledReminders } from "../reminders";

/** Async, so that a failure becomes a rejection and the other stores are still cleared. */
async function deleteAllImages(imageStorage: ImageStorage): Promise<void> {
  for (const fileName of imageStorage.listFileNames()) imageStorage.deleteImage(fileName);
}

/** Clears everything outside the database. A failing store is retried at each start-up without a household. */
export async function clearDeviceData(adapters: Adapters): Promise<void> {
  await Promise.allSettled([
    deleteAllSecureItems(adapters.secureStorage),
    deleteAllImages(adapters.imageStorage),
    replaceScheduledReminders(adapters.notifier, []),
    adapters.keyValueStorage.clear(),
    adapters.fileTransfer.clearCache(),
  ]);
}

/** Closes `context.database`, so the caller must open a new context. */
export async function eraseAllData(context: ServiceContext, pin: string): Promise<void> {
  await reauthenticateParent(context, pin);
  context.adapters.databaseFile.deleteDatabase();
  await clearDeviceData(context.adapters);
}
