import { isDeepStrictEqual } from "node:util";
import { SCENARIOS } from "../../../dev/scenarios/scenarios";
import { storePin } from "../../../src/services/auth/pins";
import { runCatchUp } from "../../../src/services/catchUp";
import { getTimestamp } from "../../../src/services/context";
import { exportBackupText, getFamilySnapshot, restoreOnNewDevice } from "../../support/backups";
import { createTestContext, PARENT_PIN, type TestContext } from "../../support/contexts";

// The model test also restores each of its random households.

async function backUpAndRestore(scenarioName: string) {
  const context: TestContext = { ...createTestContext(), session: { role: "parent" } };
  await SCENARIOS[scenarioName]!.seed(context.adapters);
  await storePin(context, "parent", PARENT_PIN);
  runCatchUp(context);
  const restoredContext = await restoreOnNewDevice(await exportBackupText(context), getTimestamp(context));
  return { original: getFamilySnapshot(context), restored: getFamilySnapshot(restoredContext) };
}

it.each(["demo", "extremes", "yen", "wrong-clock"])(
  "restores identical data for the %s scenario",
  async (scenarioName) => {
    const { original, restored } = await backUpAndRestore(scenarioName);

    expect(restored).toEqual(original);
  },
);

it("restores identical data for a household with 50,000 entries", async () => {
  const { original, restored } = await backUpAndRestore("ten-times");

  expect(restored.transactions.length).toBeGreaterThanOrEqual(50_000);
  // toEqual takes several seconds at this size.
  expect(isDeepStrictEqual(restored, original)).toBe(true);
});
