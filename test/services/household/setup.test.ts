import { changeChildPin } from "../../../src/services/auth/pins";
import { logInAsParent } from "../../../src/services/auth/sessions";
import { getDisplayCurrency } from "../../../src/services/household/currency";
import { createHousehold, hasHousehold } from "../../../src/services/household/setup";
import {
  createChildContext,
  createLoggedOutContext,
  createParentContext,
  createTestContext,
  PARENT_PIN,
  restartApp,
} from "../../support/contexts";
import { createFamily } from "../../support/createFamily";
import { matchErrorCode } from "../../support/matchErrorCode";

it("stores the currency with its fraction digits", async () => {
  const context = createTestContext();

  await createHousehold(context, "KWD", "135790");

  expect(getDisplayCurrency(context)).toEqual({ code: "KWD", fractionDigits: 3 });
});

it("starts a parent session", async () => {
  const { session } = await createHousehold(createTestContext(), "EUR", PARENT_PIN);

  expect(session).toEqual({ role: "parent" });
});

it.each(["123", "1234567", "12a4"])("creates no household with the PIN %j", async (pin) => {
  const context = createTestContext();

  await expect(createHousehold(context, "EUR", pin)).rejects.toThrow(matchErrorCode("invalid_pin"));

  expect(hasHousehold(context)).toBe(false);
});

it("keeps the PIN when setup runs again", async () => {
  const context = createLoggedOutContext(await createParentContext());

  await expect(createHousehold(context, "EUR", "1111")).rejects.toThrow(matchErrorCode("unauthorized"));

  expect(await logInAsParent(context, PARENT_PIN, false)).toEqual({ role: "parent" });
});

it("clears secure storage that has outlived its database", async () => {
  const { context, childId } = await createFamily();
  await changeChildPin(createChildContext(context, childId), childId, { currentPin: "", newPin: "1357" });
  await logInAsParent(context, PARENT_PIN, true);
  context.adapters.databaseFile.deleteDatabase();

  const { session, adapters } = await restartApp(context);

  expect(session).toBeNull();
  expect(adapters.secureStorage.items.size).toBe(0);
});
