import { PARENT_PROFILE_ID } from "../../../src/domain/session";
import { getHousehold } from "../../../src/repositories/households";
import { deleteStoredPin } from "../../../src/repositories/secureItems";
import {
  endSession,
  listLoginProfiles,
  logInAsChild,
  logInAsParent,
  resumeSession,
  suspendSession,
  switchToChildSession,
} from "../../../src/services/auth/sessions";
import { createLoggedOutContext, PARENT_PIN, restartApp, type TestContext } from "../../support/contexts";
import { createFamily } from "../../support/createFamily";

const MINUTE_MS = 60_000;

let context: TestContext;
let childId: string;

beforeEach(async () => {
  ({ context, childId } = await createFamily());
});

async function getSessionAfterRestart() {
  return (await restartApp(context)).session;
}

it("lists login profiles without balances", () => {
  expect(listLoginProfiles(createLoggedOutContext(context))).toEqual([
    { id: childId, name: "Mia", avatarUri: null, avatarIcon: "fox", color: "violet", hasPin: false },
  ]);
});

it("leaves keepLoggedIn off after setup", () => {
  expect(getHousehold(context.database).keepLoggedIn).toBe(false);
});

describe.each([
  ["a parent session without keepLoggedIn", () => logInAsParent(context, PARENT_PIN, false)],
  ["a child session", () => logInAsChild(context, childId, "")],
])("%s", (_, logIn) => {
  beforeEach(async () => {
    // An earlier persistent session must not carry over.
    await logInAsParent(context, PARENT_PIN, true);
    context = { ...context, session: await logIn() };
  });

  it("resumes after 4:59 in the background", () => {
    suspendSession(context);
    context.adapters.clock.advance(5 * MINUTE_MS - 1000);

    expect(resumeSession(context)).toEqual(context.session);
  });

  it.each([
    ["after 5:00 in the background", 5 * MINUTE_MS],
    ["when the clock is earlier than the moment of backgrounding", -1],
  ])("expires %s", (_, durationMs) => {
    suspendSession(context);
    context.adapters.clock.advance(durationMs);

    expect(resumeSession(context)).toBeNull();
  });

  it("resumes at a cold start before the deadline", async () => {
    suspendSession(context);

    expect(await getSessionAfterRestart()).toEqual(context.session);
  });

  it("expires at a cold start with no deadline", async () => {
    expect(await getSessionAfterRestart()).toBeNull();
  });

  it("stays expired when the clock is set back before the deadline", async () => {
    suspendSession(context);
    context.adapters.clock.advance(6 * MINUTE_MS);
    resumeSession(context);

    context.adapters.clock.advance(-5 * MINUTE_MS);
    suspendSession(createLoggedOutContext(context));

    expect(await getSessionAfterRestart()).toBeNull();
  });
});

describe("a parent session with keepLoggedIn", () => {
  beforeEach(() => logInAsParent(context, PARENT_PIN, true));

  it("resumes at a cold start a year later", async () => {
    suspendSession(context);
    context.adapters.clock.setDate("2028-01-08");

    expect(await getSessionAfterRestart()).toEqual({ role: "parent" });
  });

  it.each([
    ["endSession", () => endSession(context)],
    ["switchToChildSession", () => switchToChildSession(context, childId)],
    ["logInAsChild", () => logInAsChild(context, childId, "")],
  ])("does not resume after %s", async (_, runCommand) => {
    await runCommand();

    expect(await getSessionAfterRestart()).toBeNull();
  });

  it("does not resume after a logout during which secure storage failed", async () => {
    context.adapters.secureStorage.isFailing = true;
    await endSession(context);
    context.adapters.secureStorage.isFailing = false;

    expect(await getSessionAfterRestart()).toBeNull();
  });

  it("does not resume without a readable PIN hash", async () => {
    await deleteStoredPin(context.adapters.secureStorage, PARENT_PROFILE_ID);

    expect(await getSessionAfterRestart()).toBeNull();
  });
});
