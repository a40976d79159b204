import * as Notifications from "expo-notifications";
import { AppState, Platform } from "react-native";
import { createDeviceNotifier } from "../../src/adapters/device/createDeviceNotifier";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  cancelScheduledNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);

function mockPermissionStatus(status: { granted: boolean; canAskAgain: boolean }) {
  notifications.getPermissionsAsync.mockResolvedValue(status as Notifications.NotificationPermissionsStatus);
}

afterEach(jest.clearAllMocks);

describe("the device notifier", () => {
  it("schedules a date trigger under the given id", async () => {
    const date = new Date(2027, 0, 9, 9);

    await createDeviceNotifier().schedule("reminder-0", date, "It's payday");

    expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: "reminder-0",
      content: { body: "It's payday", sound: true },
      trigger: { type: "date", date, channelId: "reminders" },
    });
  });

  it.each([
    ["the same request", 9, "It's payday", 1],
    ["another time", 10, "It's payday", 2],
    ["another text", 9, "Chores are waiting", 2],
  ])(
    "after %s, at hour %i with text %j, has made %i native calls",
    async (_change, hour, text, expectedCount) => {
      const notifier = createDeviceNotifier();
      await notifier.schedule("reminder-0", new Date(2027, 0, 9, 9), "It's payday");

      await notifier.schedule("reminder-0", new Date(2027, 0, 9, hour), text);

      expect(notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it("schedules a cancelled reminder again", async () => {
    const notifier = createDeviceNotifier();
    await notifier.schedule("reminder-0", new Date(2027, 0, 9, 9), "It's payday");
    await notifier.cancel("reminder-0");

    await notifier.schedule("reminder-0", new Date(2027, 0, 9, 9), "It's payday");

    expect(notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
  });

  it("repeats a request after the app has been in the background", async () => {
    const notifier = createDeviceNotifier();
    await notifier.cancel("reminder-0");
    jest.mocked(AppState.addEventListener).mock.lastCall![1]("background");

    await notifier.cancel("reminder-0");

    expect(notifications.cancelScheduledNotificationAsync).toHaveBeenCalledTimes(2);
  });

  it("repeats a request that failed", async () => {
    const notifier = createDeviceNotifier();
    notifications.cancelScheduledNotificationAsync.mockRejectedValueOnce(new Error("cancellation failed"));
    await expect(notifier.cancel("reminder-0")).rejects.toThrow("cancellation failed");

    await notifier.cancel("reminder-0");

    expect(notifications.cancelScheduledNotificationAsync).toHaveBeenCalledTimes(2);
  });

  it("cancels by id", async () => {
    await createDeviceNotifier().cancel("reminder-0");

    expect(notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith("reminder-0");
  });

  it("reads the permission without prompting", async () => {
    mockPermissionStatus({ granted: false, canAskAgain: true });

    expect(await createDeviceNotifier().permission()).toBe("denied");
    expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it.each([
    [{ granted: false, canAskAgain: true }, 1, "granted"],
    [{ granted: false, canAskAgain: false }, 0, "denied"],
    [{ granted: true, canAskAgain: true }, 0, "granted"],
  ])(
    "from status %j, prompts %i times and resolves to %s",
    async (status, promptCount, expectedPermission) => {
      mockPermissionStatus(status);

      expect(await createDeviceNotifier().requestPermission()).toBe(expectedPermission);
      expect(notifications.requestPermissionsAsync).toHaveBeenCalledTimes(promptCount);
    },
  );

  it("creates the channel that the prompt needs, on Android only", async () => {
    mockPermissionStatus({ granted: false, canAskAgain: true });

    await createDeviceNotifier().requestPermission();

    expect(notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
      Platform.OS === "android" ? 1 : 0,
    );
  });

  it("shows a notification that fires in the foreground", async () => {
    createDeviceNotifier();

    const handler = notifications.setNotificationHandler.mock.lastCall?.[0];
    const behavior = await handler?.handleNotification({} as Notifications.Notification);
    expect(behavior).toMatchObject({ shouldShowBanner: true });
  });
});
