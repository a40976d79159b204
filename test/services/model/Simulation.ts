import type { FamilyRecords } from "../../../src/domain/backup/backup";
import { shiftDate } from "../../../src/domain/localDate";
import { ServiceError } from "../../../src/domain/ServiceError";
import { readFamilyRecords } from "../../../src/repositories/familyRecords";
import { runCatchUp } from "../../../src/services/catchUp";
import { getToday } from "../../../src/services/context";
import { hasHousehold } from "../../../src/services/household/setup";
import { createTestContext, restartApp, type TestContext } from "../../support/contexts";
import { resolveCommandArguments, type ExternalState } from "./commandArguments";
import type { CommandInput } from "./commandInput";
import { attemptCommand, type CommandName } from "./commands/allCommands";
import {
  expectBalancesToMatchLedgers,
  expectExactRunningBalances,
  expectLedgerOnlyAppended,
  expectNoDuplicatePayments,
  expectPaymentsToMatchApprovals,
} from "./invariants";
import type { Step, StepName } from "./steps";

export interface StepResult {
  name: StepName;
  isSuccessful: boolean;
}

const LEDGER_REWRITING_STEPS: StepName[] = [
  "changeCurrency",
  "deleteFutureTransactions",
  "eraseAllData",
  "removeChild",
  "restoreBackup",
];

/** One device, from first run onwards. */
export class Simulation {
  context: TestContext = { ...createTestContext(), session: { role: "parent" } };
  private records: FamilyRecords = readFamilyRecords(this.context.database);
  private readonly external: ExternalState = { recoveryCode: "", backupText: "" };

  /** Runs the step and checks every invariant. */
  async runStep(step: Step): Promise<StepResult> {
    const name = this.getRunnableName(step);
    const previousRecords = this.records;

    const error = await this.attemptStep(name, step.input);

    if (error !== null && !(error instanceof ServiceError)) throw error;
    this.records = readFamilyRecords(this.context.database);
    if (error !== null) expect(JSON.stringify(this.records)).toBe(JSON.stringify(previousRecords));
    if (!LEDGER_REWRITING_STEPS.includes(name)) expectLedgerOnlyAppended(previousRecords, this.records);
    expectBalancesToMatchLedgers(this.records);
    expectExactRunningBalances(this.context.database, this.records);
    expectNoDuplicatePayments(this.records);
    expectPaymentsToMatchApprovals(this.records);
    return { name, isSuccessful: error === null };
  }

  /** The other steps need a household with a child. */
  private getRunnableName({ name, input }: Step): StepName {
    if (!hasHousehold(this.context)) {
      return input.isEnabled && this.external.backupText ? "createHouseholdFromBackup" : "createHousehold";
    }
    return this.records.children.length === 0 ? "createChild" : name;
  }

  private async attemptStep(name: StepName, input: CommandInput): Promise<unknown> {
    if (name === "advanceClock") this.shiftClock(input.dayOffset);
    else if (name === "rewindClock") this.shiftClock(-input.dayOffset);
    else if (name === "restartApp") await this.restartDevice();
    else if (name === "restartWithClockAhead") await this.restartWithClockAhead(input.dayOffset);
    else return this.runCommand(name, input);
    return null;
  }

  private async runCommand(name: CommandName, input: CommandInput): Promise<unknown> {
    const args = resolveCommandArguments(this.records, input, this.external);
    const error = await attemptCommand(name, this.context, args);
    if (name === "eraseAllData") await this.restartDevice();
    return error;
  }

  private shiftClock(dayCount: number): void {
    this.context.adapters.clock.setDate(shiftDate(getToday(this.context), dayCount));
  }

  private async restartWithClockAhead(dayCount: number): Promise<void> {
    this.shiftClock(dayCount);
    await this.restartDevice();
    this.shiftClock(-dayCount);
  }

  private async restartDevice(): Promise<void> {
    this.context = { ...(await restartApp(this.context)), session: { role: "parent" } };
    runCatchUp(this.context);
  }
}
