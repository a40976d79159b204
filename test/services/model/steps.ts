import fc from "fast-check";
import { commandInputArbitrary, type CommandInput } from "./commandInput";
import { COMMAND_NAMES, type CommandName } from "./commands/allCommands";
import { SETUP_COMMANDS } from "./commands/householdCommands";

const DEVICE_EVENTS = ["advanceClock", "rewindClock", "restartApp"] as const;

export type StepName = CommandName | (typeof DEVICE_EVENTS)[number];

export interface Step {
  name: StepName;
  input: CommandInput;
}

const DEFAULT_WEIGHT = 3;

/** Records are created more often than deleted, so that households grow. */
const WEIGHTS: Partial<Record<StepName, number>> = {
  advanceClock: 25,
  rewindClock: 8,
  restartApp: 12,
  runCatchUp: 12,
  createAllowanceRule: 10,
  saveInterestRule: 8,
  createChores: 12,
  finishChore: 15,
  approveChores: 8,
  markChoreDone: 6,
  createSpendRequest: 20,
  approveSpendRequest: 8,
  recordDeposit: 8,
  recordDeduction: 10,
  reverseTransaction: 10,
  shareBackup: 6,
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
