import { runCatchUp } from "../../src/services/catchUp";
import type { TestContext } from "./contexts";

/** Sets the clock to `date` and runs the catch-up that opening the app would run. */
export function runCatchUpOn(context: TestContext, date: string): void {
  context.adapters.clock.setDate(date);
  runCatchUp(context);
}
