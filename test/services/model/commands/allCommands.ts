import type { TestContext } from "../../../support/contexts";
import type { CommandArguments } from "../commandArguments";
import { AUTH_COMMANDS } from "./authCommands";
import { CHORE_COMMANDS } from "./choreCommands";
import { HOUSEHOLD_COMMANDS, SETUP_COMMANDS } from "./householdCommands";
import { MONEY_COMMANDS } from "./moneyCommands";
import { SPENDING_COMMANDS } from "./spendingCommands";

/** Every service that writes. The model test and the fault injection tests run each one. */
const COMMANDS = {
  ...SETUP_COMMANDS,
  ...HOUSEHOLD_COMMANDS,
  ...AUTH_COMMANDS,
  ...MONEY_COMMANDS,
  ...CHORE_COMMANDS,
  ...SPENDING_COMMANDS,
};

export type CommandName = keyof typeof COMMANDS;

export const COMMAND_NAMES = Object.keys(COMMANDS) as CommandName[];

/** Resolves to the error that the command reports, or to null on success. */
export async function attemptCommand(
  commandName: CommandName,
  context: TestContext,
  args: CommandArguments,
): Promise<unknown> {
  try {
    await COMMANDS[commandName](context, args);
    return null;
  } catch (error) {
    return error;
  }
}
