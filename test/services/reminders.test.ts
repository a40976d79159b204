import { type ReminderKind } from "../../src/domain/reminderSettings";
import { editChild, removeChild } from "../../src/services/children/childCommands";
import { getReminderSettings, saveReminderPreferences, syncReminders } from "../../src/services/reminders";
import { createLoggedOutContext, type TestContext } from "../support/contexts";
import { createFamily } from "../support/createFamily";
import {
  buildChildInput,
  insertAllowanceRule,
  insertChild,
  insertChore,
  insertSpendRequest,
} from "../support/factories";

let context: TestContext;
let childId: string;

beforeEach(async () => {
  ({ context, childId } = await createFamily());
});

function enableReminders(enabledKinds: ReminderKind[], hours = 17) {
  return saveReminderPreferences(context, { enabledKinds, time: { hours, minutes: 0 } });
}

function getScheduledReminders() {
  return [...context.adapters.notifier.scheduled.values()];
}

it("does not call the notifier until a parent enables a reminder", async () => {
  insertChore(context, { childId });

  await syncReminders(context);

  expect(context.adapters.notifier.calls).toEqual([]);
});

it("schedules one reminder without amounts for each due date", async () => {
  insertAllowanceRule(context, { childId, weekday: 1 });
  insertAllowanceRule(context, {
    childId: insertChild(context, { name: "Leo" }),
    frequency: "fortnightly",
    weekday: 1,
  });

  await enableReminders(["allowance"]);

  expect(getScheduledReminders().slice(0, 2)).toEqual([
    { when: new Date("2027-01-11T17:00"), text: "It's payday for Mia and Leo!" },
    { when: new Date("2027-01-18T17:00"), text: "It's payday for Mia!" },
  ]);
});

it.each([
  ["daily", new Date("2027-01-09T17:00")],
  ["none", undefined],
] as const)(
  "plans the next reminder of a finished chore with repeat %s for %s",
  async (repeat, expectedTime) => {
    insertChore(context, { childId, repeat, status: "finished" });

    await enableReminders(["chores"]);

    expect(getScheduledReminders()[0]?.when).toEqual(expectedTime);
  },
);

it("starts chore reminders on the chore's availableDate", async () => {
  insertChore(context, { childId, availableDate: "2027-01-11" });

  await enableReminders(["chores"]);

  expect(getScheduledReminders()[0]).toEqual({
    when: new Date("2027-01-11T17:00"),
    text: "Chores are waiting for Mia.",
  });
});

it.each([
  [11, "2027-01-08T11:00"],
  [10, "2027-01-09T10:00"],
])("at 10:00 schedules the first Inbox reminder for hour %i at %s", async (hours, expectedTime) => {
  insertSpendRequest(context, { childId });

  await enableReminders(["inbox"], hours);

  expect(getScheduledReminders()[0]?.when).toEqual(new Date(expectedTime));
});

it("schedules nothing for a kind that is disabled", async () => {
  insertChore(context, { childId });

  await enableReminders(["allowance", "inbox"]);

  expect(getScheduledReminders()).toEqual([]);
});

describe("with every kind scheduled", () => {
  beforeEach(async () => {
    insertAllowanceRule(context, { childId });
    insertChore(context, { childId });
    insertSpendRequest(context, { childId });
    await enableReminders(["allowance", "chores", "inbox"]);
  });

  it("schedules ten of each, below the iOS limit of 64", () => {
    expect(getScheduledReminders()).toHaveLength(30);
  });

  it("follows a renamed child without a session", async () => {
    editChild(context, childId, buildChildInput({ name: "Zoë" }));

    await syncReminders(createLoggedOutContext(context));

    expect(getScheduledReminders()[0]?.text).toBe("It's payday for Zoë!");
  });

  it("cancels the reminders of a deleted child", async () => {
    await removeChild(context, childId, "Mia");

    await syncReminders(context);

    expect(getScheduledReminders()).toEqual([]);
  });

  it("cancels all when every kind is disabled", async () => {
    await enableReminders([]);

    expect(getScheduledReminders()).toEqual([]);
  });

  it("disables every kind when the permission is revoked", async () => {
    context.adapters.notifier.currentPermission = "denied";

    await syncReminders(context);

    expect(getScheduledReminders()).toEqual([]);
    expect(await getReminderSettings(context)).toMatchObject({ enabledKinds: [], isPermissionDenied: true });
  });
});

describe("after the permission prompt is denied", () => {
  beforeEach(async () => {
    context.adapters.notifier.promptResponse = "denied";
    await enableReminders(["chores"]);
  });

  it("stays disabled and reports the denial", async () => {
    expect(await getReminderSettings(context)).toMatchObject({ enabledKinds: [], isPermissionDenied: true });
  });

  it("still reports the denial after the time changes", async () => {
    await enableReminders([], 8);

    expect(await getReminderSettings(context)).toMatchObject({
      time: { hours: 8 },
      isPermissionDenied: true,
    });
  });

  it("stops reporting the denial once the permission is granted", async () => {
    context.adapters.notifier.currentPermission = "granted";

    expect((await getReminderSettings(context)).isPermissionDenied).toBe(false);
  });
});
