import { screen } from "@testing-library/react-native";
import { createLoggedOutContext, PARENT_PIN } from "../support/contexts";
import { createFamily } from "../support/createFamily";
import { advanceTimers, backgroundApp, relaunchApp, renderApp, renderAppAsChild } from "../support/renderApp";
import { setDatabaseReadOnly } from "../support/setDatabaseReadOnly";
import { fillField, getControl, logInAsParent, pressButton, pressKeys } from "../support/userActions";

const FIVE_MINUTES_MS = 5 * 60_000;

async function openProfilePicker() {
  const { context } = await createFamily({ balanceMinor: 500 });
  await renderApp(createLoggedOutContext(context));
  return context;
}

describe("the profile picker", () => {
  it("shows no balance", async () => {
    await openProfilePicker();

    expect(getControl("button", "Mia")).toBeOnTheScreen();
    expect(screen.queryByText(/€/)).not.toBeOnTheScreen();
  });

  it("has Keep me logged in off by default", async () => {
    await openProfilePicker();

    await pressButton("Parent");

    expect(getControl("switch", "Keep me logged in")).not.toBeChecked();
  });
});

describe("the lockout after five incorrect PINs", () => {
  async function lockParentOut() {
    const context = await openProfilePicker();
    await pressButton("Parent");
    for (let attempt = 1; attempt <= 5; attempt += 1) await pressKeys("0000");
    return context;
  }

  it("counts down", async () => {
    const context = await lockParentOut();
    expect(screen.getByText("Too many tries. Try again in 60 seconds.")).toBeOnTheScreen();

    context.adapters.clock.advance(59_000);
    await advanceTimers(1000);

    expect(screen.getByText("Too many tries. Try again in 1 second.")).toBeOnTheScreen();
  });

  it("disables the keypad", async () => {
    await lockParentOut();

    expect(getControl("button", "1")).toBeDisabled();
  });

  it("accepts the PIN after 60 seconds", async () => {
    const context = await lockParentOut();

    context.adapters.clock.advance(60_000);
    await advanceTimers(1000);
    await pressKeys(PARENT_PIN);

    expect(screen.getByText("Your family")).toBeOnTheScreen();
  });

  it("survives a restart", async () => {
    const context = await lockParentOut();

    await relaunchApp(context, 20_000);
    await pressButton("Parent");

    expect(screen.getByText("Too many tries. Try again in 40 seconds.")).toBeOnTheScreen();
  });

  it("also covers the recovery code", async () => {
    await lockParentOut();

    await pressButton("Forgot PIN?");
    await fillField("Recovery code", "AAAA-AAAA-AAAA");

    expect(getControl("button", "Continue")).toBeDisabled();
  });
});

describe.each([
  ["in the background", backgroundApp],
  ["closed", relaunchApp],
])("a session after the app was %s", (_description, suspendApp) => {
  it.each([
    ["resumes at 4:59", FIVE_MINUTES_MS - 1000, "Your family"],
    ["ends at 5:00", FIVE_MINUTES_MS, "Who's saving today?"],
    ["ends when the clock was set back", -1000, "Who's saving today?"],
  ])("%s", async (_title, durationMs, expectedHeading) => {
    const { context } = await createFamily();
    await renderApp(context);

    await suspendApp(context, durationMs);

    expect(screen.getByText(expectedHeading)).toBeOnTheScreen();
  });

  it("ends at 5:00 for a child", async () => {
    const { context, childId } = await createFamily();
    await renderAppAsChild(context, childId);

    await suspendApp(context, FIVE_MINUTES_MS);

    expect(screen.getByText("Who's saving today?")).toBeOnTheScreen();
  });
});

describe("leaving a parent session with Keep me logged in", () => {
  async function logOut() {
    await pressButton("Log out");
  }

  async function switchFromChildDetail() {
    await pressButton("Mia");
    await pressButton("Hand to Mia");
  }

  describe.each([
    ["Log out", logOut, "Who's saving today?"],
    ["Hand to Mia", switchFromChildDetail, "Hi, Mia!"],
  ])("by %s", (_buttonName, leaveSession, expectedHeading) => {
    let context;

    beforeEach(async () => {
      ({ context } = await createFamily());
      await renderApp(createLoggedOutContext(context));
      await logInAsParent({ keepLoggedIn: true });
      await leaveSession();
    });

    it("clears the navigation history", () => {
      expect(screen.getByText(expectedHeading)).toBeOnTheScreen();
      expect(screen.queryByText("Your family", { includeHiddenElements: true })).toBeNull();
    });

    it("is not reverted by a restart", async () => {
      await relaunchApp(context);

      expect(screen.getByText(expectedHeading)).toBeOnTheScreen();
    });
  });
});

it("logs out although no storage accepts a write", async () => {
  const { context } = await createFamily();
  await renderApp(context);
  context.adapters.secureStorage.isFailing = true;
  setDatabaseReadOnly(context, true);

  await pressButton("Log out");

  expect(screen.getByText("Who's saving today?")).toBeOnTheScreen();
});
