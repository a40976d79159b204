import type { Notifier } from "../../src/adapters/Notifier";
import { storedNotifications, storedPermission } from "../storage/storedValues";

/** Shows no notification: the control panel lists what is scheduled and sets the permission. */
export const browserNotifier: Notifier = {
  schedule: async (id, when, text) => storedNotifications.setItem(id, { timestamp: when.getTime(), text }),
  cancel: async (id) => storedNotifications.deleteItem(id),
  permission: async () => storedPermission.getValue(),
  requestPermission: async () => storedPermission.getValue(),
  openSystemSettings: async () => alert("A phone opens its settings here. Use the preview's control panel."),
};
