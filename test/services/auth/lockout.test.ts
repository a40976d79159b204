import { PARENT_PROFILE_ID } from "../../../src/domain/session";
import { getLockoutSeconds } from "../../../src/services/auth/lockout";
import { changeChildPin, changeParentPin } from "../../../src/services/auth/pins";
import { replaceRecoveryCode } from "../../../src/services/auth/recovery";
import { logInAsChild, logInAsParent } from "../../../src/services/auth/sessions";
import { shareBackup } from "../../../src/services/backup/shareBackup";
import { changeCurrency } from "../../../src/services/household/currency";
import { eraseAllData } from "../../../src/services/household/erase";
import {
  approveRequestWithPin,
  declineRequestWithPin,
} from "../../../src/services/requests/requestDecisions";
import { PARENT_PIN, restartApp, type TestContext } from "../../support/contexts";
import { createFamily } from "../../support/createFamily";
import { insertSpendRequest } from "../../support/factories";
import { matchErrorCode } from "../../support/matchErrorCode";
import { dumpDatabase } from "../../support/queries";

const INCORRECT_PIN = "0000";

let context: TestContext;
let childContext: TestContext;
let childId: string;

beforeEach(async () => {
  ({ context, childContext, childId } = await createFamily({ balanceMinor: 1000 }));
});

async function failParentLogins(attemptCount: number) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await expect(logInAsParent(context, INCORRECT_PIN, false)).rejects.toThrow(
      matchErrorCode("incorrect_pin"),
    );
  }
}

it.each([
  [4, 0],
  [5, 60],
])("after %i incorrect PINs locks entry for %i s", async (attemptCount, expectedSeconds) => {
  await failParentLogins(attemptCount);

  expect(await getLockoutSeconds(context, PARENT_PROFILE_ID)).toBe(expectedSeconds);
});

it("resets the failure count at a correct PIN", async () => {
  await failParentLogins(4);
  await logInAsParent(context, PARENT_PIN, false);

  await failParentLogins(4);

  expect(await getLockoutSeconds(context, PARENT_PROFILE_ID)).toBe(0);
});

describe("during a lockout", () => {
  beforeEach(() => failParentLogins(5));

  it.each([
    [15_000, 45],
    [59_999, 1],
    [60_000, 0],
    [-86_400_000, 60],
  ])("when the clock moves by %i ms has %i s remaining", async (durationMs, expectedSeconds) => {
    context.adapters.clock.advance(durationMs);

    expect(await getLockoutSeconds(context, PARENT_PROFILE_ID)).toBe(expectedSeconds);
  });

  it("accepts the PIN 60 s after the clock was set back", async () => {
    context.adapters.clock.setDate("2026-01-08");
    await getLockoutSeconds(context, PARENT_PROFILE_ID);

    context.adapters.clock.advance(60_000);

    expect(await logInAsParent(context, PARENT_PIN, false)).toEqual({ role: "parent" });
  });

  it("stays locked after a restart", async () => {
    expect(await getLockoutSeconds(await restartApp(context), PARENT_PROFILE_ID)).toBe(60);
  });

  it("accepts the PIN of another profile", async () => {
    await changeChildPin(childContext, childId, { currentPin: "", newPin: "1357" });

    expect(await logInAsChild(context, childId, "1357")).toEqual({ role: "child", childId });
  });
});

describe.each<[string, (pin: string, requestId: string) => Promise<unknown>]>([
  ["logInAsParent", (pin) => logInAsParent(context, pin, false)],
  ["changeParentPin", (pin) => changeParentPin(context, pin, "1111")],
  ["changeCurrency", (pin) => changeCurrency(context, pin, "GBP")],
  ["replaceRecoveryCode", (pin) => replaceRecoveryCode(context, pin)],
  ["eraseAllData", (pin) => eraseAllData(context, pin)],
  ["shareBackup", (pin) => shareBackup(context, pin)],
  ["approveRequestWithPin", (pin, requestId) => approveRequestWithPin(childContext, pin, requestId, 600)],
  ["declineRequestWithPin", (pin, requestId) => declineRequestWithPin(childContext, pin, requestId, "")],
])("%s", (_, runCommand) => {
  it("changes nothing with an incorrect PIN", async () => {
    const requestId = insertSpendRequest(context, { childId });
    const expectedRows = dumpDatabase(context);

    await expect(runCommand(INCORRECT_PIN, requestId)).rejects.toThrow(matchErrorCode("incorrect_pin"));

    expect(dumpDatabase(context)).toEqual(expectedRows);
  });

  it("refuses the correct PIN during a lockout", async () => {
    const requestId = insertSpendRequest(context, { childId });
    await failParentLogins(5);

    await expect(runCommand(PARENT_PIN, requestId)).rejects.toThrow(matchErrorCode("locked_out"));
  });
});
