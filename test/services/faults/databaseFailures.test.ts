import { dumpDatabase } from "../../support/queries";
import { attemptCommand, COMMAND_NAMES, type CommandName } from "../model/commands/allCommands";
import { FaultInjectingDatabase } from "./FaultInjectingDatabase";
import { prepareCommand } from "./prepareCommand";

/** Runs the command once per statement, failing that statement, until a run needs no further statement. */
async function failEachStatement(commandName: CommandName) {
  const outcomes = [];
  let { context, args } = await prepareCommand(commandName);
  for (let failureIndex = 0; ; failureIndex += 1) {
    const initialDump = JSON.stringify(dumpDatabase(context));
    const database = new FaultInjectingDatabase(context.database, failureIndex);
    const error = await attemptCommand(commandName, { ...context, database }, args);
    if (database.failedSql === null) return { outcomes, finalError: error };
    const hasChanged = JSON.stringify(dumpDatabase(context)) !== initialDump;
    outcomes.push({ failedSql: database.failedSql, isSuccessful: error === null, hasChanged });
    if (hasChanged) ({ context, args } = await prepareCommand(commandName));
  }
}

describe("a failure injected at each SQL statement", () => {
  // endSession succeeds through secure storage alone; sessionFailures.test.ts covers it.
  it.each(COMMAND_NAMES.filter((name) => name !== "endSession"))(
    "%s changes the database exactly when it reports success, and succeeds on retry",
    async (commandName) => {
      const { outcomes, finalError } = await failEachStatement(commandName);

      expect(outcomes.filter(({ isSuccessful, hasChanged }) => isSuccessful !== hasChanged)).toEqual([]);
      expect(finalError).toBeNull();
    },
  );

  it("reaches the first and last statements of a transaction", async () => {
    const { outcomes } = await failEachStatement("recordDeposit");

    expect([outcomes.at(0)?.failedSql, outcomes.at(-1)?.failedSql]).toEqual(["BEGIN", "COMMIT"]);
  });
});
