import * as Notifications from "expo-notifications";
import { AppState, Linking, Platform } from "react-native";
import type { NotificationPermission, Notifier } from "../Notifier";

const CHANNEL_ID = "reminders";

async function ensureChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Reminders",
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function toPermission({ granted }: Notifications.NotificationPermissionsStatus): NotificationPermission {
  return granted ? "granted" : "denied";
}

async function requestPermission(): Promise<NotificationPermission> {
  // Android 13 prompts only once a channel exists, and reports "denied" before the first prompt.
  await ensureChannel();
  const status = await Notifications.getPermissionsAsync();
  if (status.granted || !status.canAskAgain) return toPermission(status);
  return toPermission(
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
  );
}

async function scheduleNotification(id: string, when: Date, text: string): Promise<void> {
  await ensureChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { body: text, sound: true },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: when, channelId: CHANNEL_ID },
  });
}

export function createDeviceNotifier(): Notifier {
  // Without a handler, a notification that fires in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const requestedStateById = new Map<string, string>();
  // iOS stores a date as an interval, so a change of the clock needs every reminder scheduled again.
  AppState.addEventListener("change", () => requestedStateById.clear());

  /** Every command plans all reminders again, and few of them change. */
  async function applyIfChanged(id: string, state: string, applyState: () => Promise<void>): Promise<void> {
    if (requestedStateById.get(id) === state) return;
    requestedStateById.set(id, state);
    try {
      await applyState();
    } catch (error) {
      requestedStateById.delete(id);
      throw error;
    }
  }

  return {
    schedule: (id, when, text) =>
      applyIfChanged(id, `${when.getTime()} ${text}`, () => scheduleNotification(id, when, text)),
    cancel: (id) => applyIfChanged(id, "cancelled", () => Notifications.cancelScheduledNotificationAsync(id)),
    permission: async () => toPermission(await Notifications.getPermissionsAsync()),
    requestPermission,
    openSystemSettings: () => Linking.openSettings(),
  };
}
