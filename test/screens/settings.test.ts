import { screen } from "@testing-library/react-native";
import { createFamily } from "../support/createFamily";
import { insertAllowanceRule } from "../support/factories";
import { getBalanceMinor } from "../support/queries";
import { advanceTimers, backgroundApp, renderApp } from "../support/renderApp";
import {
  doublePressButton,
  fillField,
  getControl,
  openProtectedSetting,
  openTab,
  pickDateTime,
  pressButton,
  pressControl,
  pressKeys,
} from "../support/userActions";

let context;
let childId;

beforeEach(async () => {
  ({ context, childId } = await createFamily({ balanceMinor: 500 }));
  insertAllowanceRule(context, { childId, weekday: 1 });
  await renderApp(context);
  await openTab("Settings");
});

describe("Settings", () => {
  it.each([
    "Save a backup",
    "Restore a backup",
    "Change PIN",
    "New recovery code",
    "Change currency",
    "Erase all data",
  ])("requires the PIN for %s", async (rowName) => {
    await pressButton(rowName);

    await pressKeys("0000");

    expect(screen.getByText("That PIN isn't right")).toBeOnTheScreen();
  });

  it("shows the app version", () => {
    expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
  });

  it("opens the privacy page", async () => {
    await pressButton("Privacy");

    expect(screen.getByText("It stays on this phone")).toBeOnTheScreen();
  });
});

describe("reminders", () => {
  const PERMISSION_HINT = "Reminders are off because Oinkpot isn't allowed to send notifications.";

  function getScheduledReminders() {
    return [...context.adapters.notifier.scheduled.values()];
  }

  it("are scheduled at the chosen time", async () => {
    await pressControl("switch", "Payday");

    await pickDateTime("Remind me at", "2027-01-08T18:30");

    expect(getScheduledReminders()).toContainEqual({
      when: new Date("2027-01-11T18:30"),
      text: "It's payday for Mia!",
    });
  });

  it("are cancelled when disabled", async () => {
    await pressControl("switch", "Payday");

    await pressControl("switch", "Payday");

    expect(getScheduledReminders()).toEqual([]);
  });

  it("follow a change to an allowance rule", async () => {
    await pressControl("switch", "Payday");

    await openTab("Allowance");
    await pressControl("switch", /every Monday/);

    expect(getScheduledReminders()).toEqual([]);
  });

  it("keep both kinds when the second is enabled while the first is being saved", async () => {
    jest
      .spyOn(context.adapters.notifier, "requestPermission")
      .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 600, "granted")));

    await pressControl("switch", "Payday");
    await pressControl("switch", "Open chores");
    await advanceTimers(2000);

    expect(getControl("switch", "Payday")).toBeChecked();
    expect(getControl("switch", "Open chores")).toBeChecked();
  });

  it("stay disabled with a hint when permission is denied", async () => {
    context.adapters.notifier.promptResponse = "denied";

    await pressControl("switch", "Payday");

    expect(getControl("switch", "Payday")).not.toBeChecked();
    expect(screen.getByText(PERMISSION_HINT)).toBeOnTheScreen();
  });

  it("link to the system settings from the hint", async () => {
    context.adapters.notifier.promptResponse = "denied";
    await pressControl("switch", "Payday");

    await pressButton("Open phone settings");

    expect(context.adapters.notifier.calls).toContainEqual({ method: "openSystemSettings" });
  });

  it("are disabled when permission is revoked in the background", async () => {
    await pressControl("switch", "Payday");

    context.adapters.notifier.currentPermission = "denied";
    await backgroundApp(context, 1000);

    expect(getControl("switch", "Payday")).not.toBeChecked();
    expect(screen.getByText(PERMISSION_HINT)).toBeOnTheScreen();
  });

  it("stay disabled and report a failing notifier", async () => {
    context.adapters.notifier.isFailing = true;

    await pressControl("switch", "Payday");

    expect(getControl("switch", "Payday")).not.toBeChecked();
    expect(screen.getByRole("status")).toHaveTextContent(/That didn't work/);
  });
});

describe("Change currency", () => {
  beforeEach(async () => {
    await openProtectedSetting("Change currency");
    await fillField("Search currency or country", "yen");
    await pressControl("radio", "JPY");
  });

  it("shows each balance before and after, and says that nothing is exchanged", () => {
    expect(screen.getByText("€5.00 becomes JP¥5")).toBeOnTheScreen();
    expect(screen.getByText(/^Nothing is exchanged/)).toBeOnTheScreen();
  });

  it("keeps the face value of every amount", async () => {
    await doublePressButton("Change currency");
    await openTab("Home");

    expect(getControl("button", "Mia")).toHaveTextContent(/JP¥2 on MondayJP¥5$/);
  });

  it("keeps the currency on Cancel", async () => {
    await pressButton("Cancel");
    await pressButton("Back");

    expect(getControl("button", "Change currency")).toHaveTextContent(/EUR/);
  });
});

describe("Erase all data", () => {
  beforeEach(async () => {
    await pressControl("switch", "Payday");
    await openProtectedSetting("Erase all data");
  });

  it("returns to first run with nothing left", async () => {
    const { keyValueStorage, notifier, secureStorage } = context.adapters;

    await doublePressButton("Erase everything");

    expect(getControl("button", "Get started")).toBeOnTheScreen();
    expect([...secureStorage.items, ...keyValueStorage.items, ...notifier.scheduled]).toEqual([]);
  });

  it("erases nothing on Keep my data", async () => {
    await pressButton("Keep my data");

    expect(getBalanceMinor(context, childId)).toBe(500);
  });

  it("reports a database that cannot be deleted", async () => {
    context.adapters.databaseFile.isFailing = true;

    await pressButton("Erase everything");

    expect(screen.getByRole("status")).toHaveTextContent(/nothing was changed/);
  });
});
