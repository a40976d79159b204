import fc from "fast-check";
import { commandInputArbitrary, type CommandInput } from "./commandInput";
import { COMMAND_NAMES, type CommandName } from "./commands/allCommands";
import { SETUP_COMMANDS } from "./commands/householdCommands";

const DEVICE_EVENTS = ["advanceClock", "rewindClock", "restartApp", "restartWithClockAhead"] as const;

export type StepName = CommandName | (typeof DEVICE_EVENTS)[number];

export interface Step {
  name: StepName;
  input: CommandInput;
}

const DEFAULT_WEIGHT = 5;

/** Records are created more often than deleted, so that households grow. */
const WEIGHTS: Partial<Record<StepName, number>> = {
  advanceClock: 50,
  rewindClock: 15,
  restartApp: 25,
  restartWithClockAhead: 15,
  runCatchUp: 25,
  deleteFutureTransactions: 25,
  changeCurrency: 15,
  createAllowanceRule: 30,
  saveInterestRule: 15,
  createChores: 30,
  finishChore: 40,
  approveChores: 15,
  rejectChore: 15,
  reopenChore: 15,
  markChoreDone: 15,
  createWishItem: 15,
  createSpendRequest: 45,
  approveSpendRequest: 15,
  recordDeposit: 15,
  recordDeduction: 20,
  reverseTransaction: 20,
  shareBackup: 10,
  restoreBackup: 3,
  removeChild: 1,
  eraseAllData: 1,
};

const STEP_NAMES = [...DEVICE_EVENTS, ...COMMAND_NAMES.filter((name) => !(name in SETUP_COMMANDS))];

export const stepArbitrary: fc.Arbitrary<Step> = fc.record({
  name: fc.oneof(
    ...STEP_NAMES.map((name) => ({ weight: WEIGHTS[name] ?? DEFAULT_WEIGHT, arbitrary: fc.constant(name) })),
  ),
  input: commandInputArbitrary,
});
