import { runCatchUp } from "../../../src/services/catchUp";
import type { TestContext } from "../../support/contexts";

export function runCatchUpOn(context: TestContext, date: string): void {
  context.adapters.clock.setDate(date);
  runCatchUp(context);
}
