import type { Adapters } from "../../src/adapters/Adapters";

interface Scenario {
  label: string;
  /** Runs on empty storage, before the app mounts. */
  seed(adapters: Adapters): Promise<void>;
}

export const SCENARIOS: Record<string, Scenario> = {
  "first-run": { label: "First run", seed: async () => {} },
};
