import fc from "fast-check";
import { runCatchUp } from "../../../src/services/catchUp";
import { getTimestamp } from "../../../src/services/context";
import { hasHousehold } from "../../../src/services/household/setup";
import { exportBackupText, getFamilySnapshot, restoreOnNewDevice } from "../../support/backups";
import type { TestContext } from "../../support/contexts";
import { COMMAND_NAMES } from "./commands/allCommands";
import { Simulation, type StepResult } from "./Simulation";
import { stepArbitrary } from "./steps";

// For a long run, which also prints its totals: MODEL_STEP_COUNT=100000 npx jest test/services/model
const STEP_COUNT = Number(process.env.MODEL_STEP_COUNT ?? 3000);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const STEPS_PER_RUN = 200;
const TIMEOUT_MS = STEP_COUNT * 100;

async function expectIdenticalRestore(context: TestContext): Promise<void> {
  runCatchUp(context);
  const restoredContext = await restoreOnNewDevice(await exportBackupText(context), getTimestamp(context));
  expect(getFamilySnapshot(restoredContext)).toEqual(getFamilySnapshot(context));
  restoredContext.adapters.databaseFile.deleteDatabase();
}

function countOutcomes(results: StepResult[]) {
  return COMMAND_NAMES.map((name) => {
    const attempts = results.filter((result) => result.name === name);
    const successCount = attempts.filter((result) => result.isSuccessful).length;
    return { name, successCount, refusalCount: attempts.length - successCount };
  });
}

it(
  `keeps the ledger invariants through ${STEP_COUNT} random steps, and restores each household identically`,
  async () => {
    const results: StepResult[] = [];
    const stepsArbitrary = fc.array(stepArbitrary, { minLength: STEPS_PER_RUN, maxLength: STEPS_PER_RUN });

    await fc.assert(
      fc.asyncProperty(stepsArbitrary, async (steps) => {
        const simulation = new Simulation();
        for (const step of steps) results.push(await simulation.runStep(step));
        if (hasHousehold(simulation.context)) await expectIdenticalRestore(simulation.context);
        simulation.context.adapters.databaseFile.deleteDatabase();
      }),
      // Shrinking replays the whole sequence for each candidate value, which takes minutes.
      { seed: SEED, numRuns: Math.ceil(STEP_COUNT / STEPS_PER_RUN), unbiased: true, endOnFailure: true },
    );

    const outcomes = countOutcomes(results);
    if (process.env.MODEL_STEP_COUNT) console.table(outcomes);
    expect(outcomes.filter(({ successCount }) => successCount === 0)).toEqual([]);
  },
  TIMEOUT_MS,
);
