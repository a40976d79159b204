import { PARENT_PROFILE_ID } from "../../../src/domain/session";
import { readStoredPin } from "../../../src/repositories/secureItems";
import {
  changeChildPin,
  changeParentPin,
  clearChildPin,
  getPinLength,
} from "../../../src/services/auth/pins";
import { logInAsChild, logInAsParent } from "../../../src/services/auth/sessions";
import { PARENT_PIN, type TestContext } from "../../support/contexts";
import { createFamily } from "../../support/createFamily";
import { matchErrorCode } from "../../support/matchErrorCode";

let context: TestContext;
let childContext: TestContext;
let childId: string;

beforeEach(async () => {
  ({ context, childContext, childId } = await createFamily());
});

describe("the parent PIN", () => {
  it("accepts only the new PIN after a change", async () => {
    await changeParentPin(context, PARENT_PIN, "013579");

    await expect(logInAsParent(context, PARENT_PIN, false)).rejects.toThrow(matchErrorCode("incorrect_pin"));
    expect(await logInAsParent(context, "013579", false)).toEqual({ role: "parent" });
  });

  it("is stored with its length", async () => {
    await changeParentPin(context, PARENT_PIN, "13579");

    expect(getPinLength(context, PARENT_PROFILE_ID)).toBe(5);
  });

  it("is stored as a salted hash", () => {
    expect(readStoredPin(context.adapters.secureStorage, PARENT_PROFILE_ID)).toEqual({
      hashVersion: 1,
      hash: expect.stringMatching(/^[0-9a-f]{64}$/),
      salt: expect.stringMatching(/^[0-9a-f]{32}$/),
      length: 4,
    });
  });

  it("has a different hash from an equal child PIN", async () => {
    const { secureStorage } = context.adapters;

    await changeChildPin(childContext, childId, { currentPin: "", newPin: PARENT_PIN });

    const { hash } = readStoredPin(secureStorage, childId);
    expect(hash).toHaveLength(64);
    expect(hash).not.toBe(readStoredPin(secureStorage, PARENT_PROFILE_ID).hash);
  });
});

describe("a child PIN", () => {
  beforeEach(() => changeChildPin(childContext, childId, { currentPin: "", newPin: "1357" }));

  it("is required at login", async () => {
    await expect(logInAsChild(context, childId, "")).rejects.toThrow(matchErrorCode("incorrect_pin"));
  });

  it("does not open a parent session", async () => {
    await expect(logInAsParent(context, "1357", false)).rejects.toThrow(matchErrorCode("incorrect_pin"));
  });

  it.each([
    [{ currentPin: "0000", newPin: "1111" }, "incorrect_pin"],
    [{ currentPin: "0000", newPin: null }, "incorrect_pin"],
    [{ currentPin: "1357", newPin: "11111" }, "invalid_pin"],
  ] as const)("rejects the change %j as %s", async (change, code) => {
    await expect(changeChildPin(childContext, childId, change)).rejects.toThrow(matchErrorCode(code));
  });

  it.each([
    ["the child", () => changeChildPin(childContext, childId, { currentPin: "1357", newPin: null })],
    ["a parent", () => clearChildPin(context, childId)],
  ])("can be removed by %s", async (_, removePin) => {
    await removePin();

    expect(await logInAsChild(context, childId, "")).toEqual({ role: "child", childId });
  });

  it("keeps the profile locked while secure storage fails", async () => {
    context.adapters.secureStorage.isFailing = true;

    await expect(logInAsChild(context, childId, "")).rejects.toThrow(matchErrorCode("pin_hash_unreadable"));
  });
});
