import {
  recoverParentPin,
  replaceRecoveryCode,
  verifyRecoveryCode,
} from "../../../src/services/auth/recovery";
import { logInAsParent } from "../../../src/services/auth/sessions";
import { createHousehold, hasHousehold } from "../../../src/services/household/setup";
import { createTestContext, PARENT_PIN, restartApp, type TestContext } from "../../support/contexts";
import { insertChild } from "../../support/factories";
import { matchErrorCode } from "../../support/matchErrorCode";
import { dumpDatabase } from "../../support/queries";

const NEW_PIN = "97531";
const INCORRECT_CODE = "0000-0000-0000";

let context: TestContext;
let recoveryCode: string;

beforeEach(async () => {
  context = createTestContext();
  ({ recoveryCode } = await createHousehold(context, "EUR", PARENT_PIN));
});

/** As on Android after a device restore: existing values fail to decrypt, and new ones work. */
function corruptSecureItems() {
  const { secureStorage } = context.adapters;
  const corruptValues = [...secureStorage.items.values()];
  jest.spyOn(secureStorage, "getItem").mockImplementation((key) => {
    const value = secureStorage.items.get(key) ?? null;
    if (value !== null && corruptValues.includes(value)) throw new Error(`key ${key} cannot be decrypted`);
    return value;
  });
}

it("does not store the code in plain text", () => {
  const storedText = JSON.stringify([dumpDatabase(context), ...context.adapters.secureStorage.items]);

  expect(storedText).not.toMatch(new RegExp(recoveryCode.replaceAll("-", "-?")));
});

it("sets a new PIN from a code typed in lower case with spaces", async () => {
  await recoverParentPin(context, recoveryCode.toLowerCase().replaceAll("-", " "), NEW_PIN);

  expect(await logInAsParent(context, NEW_PIN, false)).toEqual({ role: "parent" });
});

it("keeps all data", async () => {
  insertChild(context, { balanceMinor: 500 });
  const expectedRows = { ...dumpDatabase(context), households: [expect.anything()] };

  await recoverParentPin(context, recoveryCode, NEW_PIN);

  expect(dumpDatabase(context)).toEqual(expectedRows);
});

it.each([
  ["recoverParentPin", async () => (await recoverParentPin(context, recoveryCode, NEW_PIN)).recoveryCode],
  ["replaceRecoveryCode", () => replaceRecoveryCode({ ...context, session: { role: "parent" } }, PARENT_PIN)],
])("accepts only the new code after %s", async (_, issueCode) => {
  const newCode = await issueCode();

  await expect(verifyRecoveryCode(context, recoveryCode)).rejects.toThrow(
    matchErrorCode("incorrect_recovery_code"),
  );
  await expect(verifyRecoveryCode(context, newCode)).resolves.toBeUndefined();
});

it("keeps the PIN when the code is incorrect", async () => {
  await expect(recoverParentPin(context, INCORRECT_CODE, NEW_PIN)).rejects.toThrow(
    matchErrorCode("incorrect_recovery_code"),
  );

  expect(await logInAsParent(context, PARENT_PIN, false)).toEqual({ role: "parent" });
});

it("locks entry after five incorrect codes", async () => {
  for (let attempt = 0; attempt < 5; attempt += 1) {
    await expect(verifyRecoveryCode(context, INCORRECT_CODE)).rejects.toThrow(
      matchErrorCode("incorrect_recovery_code"),
    );
  }

  await expect(recoverParentPin(context, recoveryCode, NEW_PIN)).rejects.toThrow(
    matchErrorCode("locked_out"),
  );
});

it("keeps the code valid when the new PIN cannot be stored", async () => {
  context.adapters.secureStorage.isFailing = true;

  await expect(recoverParentPin(context, recoveryCode, NEW_PIN)).rejects.toThrow("isFailing");

  await expect(verifyRecoveryCode(context, recoveryCode)).resolves.toBeUndefined();
});

describe.each([
  ["is empty", () => context.adapters.secureStorage.items.clear()],
  ["throws on reads", corruptSecureItems],
])("when secure storage %s", (_, breakSecureStorage) => {
  beforeEach(async () => {
    await logInAsParent(context, PARENT_PIN, true);
    breakSecureStorage();
    context = await restartApp(context);
  });

  it("starts logged out and keeps the household", () => {
    expect(context.session).toBeNull();
    expect(hasHousehold(context)).toBe(true);
  });

  it("reports the unreadable hash at login", async () => {
    await expect(logInAsParent(context, PARENT_PIN, false)).rejects.toThrow(
      matchErrorCode("pin_hash_unreadable"),
    );
  });

  it("sets a new PIN from the code", async () => {
    await recoverParentPin(context, recoveryCode, NEW_PIN);

    expect(await logInAsParent(context, NEW_PIN, false)).toEqual({ role: "parent" });
  });
});
