import { verifyRecoveryCode } from "../../../src/services/auth/recovery";
import { logInAsParent } from "../../../src/services/auth/sessions";
import { eraseAllData } from "../../../src/services/household/erase";
import { hasHousehold } from "../../../src/services/household/setup";
import { getFamilySnapshot } from "../../support/backups";
import { PARENT_PIN, restartApp } from "../../support/contexts";
import { createSampleHousehold } from "../../support/createSampleHousehold";
import { attemptCommand, COMMAND_NAMES } from "../model/commands/allCommands";
import { SETUP_COMMANDS } from "../model/commands/householdCommands";
import { FAILABLE_ADAPTER_NAMES } from "./failableAdapterNames";
import { prepareCommand } from "./prepareCommand";

const HOUSEHOLD_COMMAND_NAMES = COMMAND_NAMES.filter((name) => !(name in SETUP_COMMANDS));

describe.each(FAILABLE_ADAPTER_NAMES)("a failing %s", (adapterName) => {
  it("loses no record, image, PIN or recovery code in any command that it makes fail", async () => {
    expect.hasAssertions();
    for (const commandName of HOUSEHOLD_COMMAND_NAMES) {
      const { context, args } = await prepareCommand(commandName);
      const expectedSnapshot = getFamilySnapshot(context);
      context.adapters[adapterName].isFailing = true;

      if ((await attemptCommand(commandName, context, args)) === null) continue;

      context.adapters[adapterName].isFailing = false;
      expect({ commandName, ...getFamilySnapshot(context) }).toEqual({ commandName, ...expectedSnapshot });
      await expect(logInAsParent(context, PARENT_PIN, false)).resolves.toEqual({ role: "parent" });
      await expect(verifyRecoveryCode(context, args.external.recoveryCode)).resolves.toBeUndefined();
    }
  });

  it("loses no record or image at start-up", async () => {
    const { context } = await createSampleHousehold();
    const expectedSnapshot = getFamilySnapshot(context);
    context.adapters[adapterName].isFailing = true;

    expect(getFamilySnapshot(await restartApp(context))).toEqual(expectedSnapshot);
  });
});

it.each(["createHousehold", "createHouseholdFromBackup"] as const)(
  "%s creates no household when the PIN cannot be stored",
  async (commandName) => {
    const { context, args } = await prepareCommand(commandName);
    context.adapters.secureStorage.isFailing = true;

    expect(await attemptCommand(commandName, context, args)).toBeInstanceOf(Error);

    expect(hasHousehold(context)).toBe(false);
    expect(context.adapters.imageStorage.listFileNames()).toEqual([]);
  },
);

it("keeps the images and the PIN when the database file cannot be erased", async () => {
  const { context } = await createSampleHousehold();
  const expectedSnapshot = getFamilySnapshot(context);
  context.adapters.databaseFile.isFailing = true;

  await expect(eraseAllData(context, PARENT_PIN)).rejects.toThrow("isFailing");

  expect(getFamilySnapshot(context)).toEqual(expectedSnapshot);
  await expect(logInAsParent(context, PARENT_PIN, false)).resolves.toEqual({ role: "parent" });
});

it("keeps the images and the PIN when the database file cannot be opened", async () => {
  const { context } = await createSampleHousehold();
  const expectedSnapshot = getFamilySnapshot(context);
  context.adapters.databaseFile.isFailing = true;

  await expect(restartApp(context)).rejects.toThrow("isFailing");

  expect(getFamilySnapshot(context)).toEqual(expectedSnapshot);
  await expect(logInAsParent(context, PARENT_PIN, false)).resolves.toEqual({ role: "parent" });
});
