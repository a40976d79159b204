import { recoverParentPin } from "../../../src/services/auth/recovery";
import { endSession, logInAsParent, switchToChildSession } from "../../../src/services/auth/sessions";
import { createParentContext, PARENT_PIN, restartApp } from "../../support/contexts";
import { insertChild } from "../../support/factories";
import { setDatabaseReadOnly } from "../../support/setDatabaseReadOnly";
import { FAILABLE_ADAPTER_NAMES } from "./failableAdapterNames";

describe.each(FAILABLE_ADAPTER_NAMES)("a failing %s", (adapterName) => {
  it("opens no session for an incorrect PIN", async () => {
    const context = await createParentContext();
    context.adapters[adapterName].isFailing = true;

    await expect(logInAsParent(context, "0000", true)).rejects.toThrow();

    expect((await restartApp(context)).session).toBeNull();
  });

  it("sets no PIN for an incorrect recovery code", async () => {
    const context = await createParentContext();
    context.adapters[adapterName].isFailing = true;

    await expect(recoverParentPin(context, "0000-0000-0000", "9999")).rejects.toThrow();

    context.adapters[adapterName].isFailing = false;
    await expect(logInAsParent(context, "9999", false)).rejects.toMatchObject({ code: "incorrect_pin" });
  });

  it("does not resume a parent session that was ended during the failure", async () => {
    const context = await createParentContext();
    await logInAsParent(context, PARENT_PIN, true);
    context.adapters[adapterName].isFailing = true;

    await endSession(context);

    context.adapters[adapterName].isFailing = false;
    expect((await restartApp(context)).session).toBeNull();
  });
});

it("ends a parent session while the database rejects writes", async () => {
  const context = await createParentContext();
  await logInAsParent(context, PARENT_PIN, true);
  setDatabaseReadOnly(context, true);

  await endSession(context);

  expect((await restartApp(context)).session).toBeNull();
});

it("does not resume the parent session when the child session that replaces it cannot be stored", async () => {
  const context = await createParentContext();
  await logInAsParent(context, PARENT_PIN, true);
  context.adapters.secureStorage.isFailing = true;

  expect(() => switchToChildSession(context, insertChild(context))).toThrow("isFailing");

  context.adapters.secureStorage.isFailing = false;
  expect((await restartApp(context)).session).toBeNull();
});
