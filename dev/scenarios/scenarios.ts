import { addMonths } from "date-fns/addMonths";
import type { Adapters } from "../../src/adapters/Adapters";
import { runCatchUp } from "../../src/services/catchUp";
import { openServiceContext } from "../../src/services/household/startup";
import { seedGeneratedHousehold } from "./generated/seedGeneratedHousehold";
import { EXTREME_HISTORIES } from "./histories/extremes";
import { LEO_HISTORY } from "./histories/leo";
import { MIA_HISTORY } from "./histories/mia";
import { ZARA_HISTORY } from "./histories/zara";
import { replayHistories } from "./replayHistories";

interface Scenario {
  label: string;
  /** Runs on empty storage, before the app mounts. */
  seed(adapters: Adapters): Promise<void>;
}

const DEMO_HISTORIES = [MIA_HISTORY, LEO_HISTORY, ZARA_HISTORY];
const NEW_CHILD_HISTORY = { ...MIA_HISTORY, startingBalanceMinor: 0, events: [] };

async function seedFuturePayments(adapters: Adapters): Promise<void> {
  await replayHistories(adapters, "EUR", DEMO_HISTORIES);
  const futureTimestamp = addMonths(adapters.clock.getTimestamp(), 3).getTime();
  runCatchUp(await openServiceContext({ ...adapters, clock: { getTimestamp: () => futureTimestamp } }));
}

export const SCENARIOS: Record<string, Scenario> = {
  "first-run": { label: "First run", seed: async () => {} },
  demo: { label: "Demo family", seed: (adapters) => replayHistories(adapters, "EUR", DEMO_HISTORIES) },
  empty: { label: "No children", seed: (adapters) => replayHistories(adapters, "EUR", []) },
  "new-child": {
    label: "One new child",
    seed: (adapters) => replayHistories(adapters, "EUR", [NEW_CHILD_HISTORY]),
  },
  extremes: { label: "Extremes", seed: (adapters) => replayHistories(adapters, "EUR", EXTREME_HISTORIES) },
  yen: { label: "Japanese yen", seed: (adapters) => replayHistories(adapters, "JPY", DEMO_HISTORIES) },
  "wrong-clock": { label: "Wrong clock", seed: seedFuturePayments },
  "newer-database": {
    label: "Start-up error",
    seed: async ({ databaseFile }) => databaseFile.openDatabase().execSync("PRAGMA user_version = 999"),
  },
  usual: { label: "5,000 entries", seed: (adapters) => seedGeneratedHousehold(adapters, 1) },
  "ten-times": { label: "50,000 entries", seed: (adapters) => seedGeneratedHousehold(adapters, 10) },
};
