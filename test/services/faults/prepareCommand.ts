import { readFamilyRecords } from "../../../src/repositories/familyRecords";
import { saveReminderPreferences } from "../../../src/services/reminders";
import { declineSpendRequest } from "../../../src/services/requests/requestDecisions";
import { exportBackupText } from "../../support/backups";
import { createTestContext } from "../../support/contexts";
import { createSampleHousehold } from "../../support/createSampleHousehold";
import { resolveCommandArguments } from "../model/commandArguments";
import type { CommandInput } from "../model/commandInput";
import type { CommandName } from "../model/commands/allCommands";
import { SETUP_COMMANDS } from "../model/commands/householdCommands";

const VALID_INPUT: CommandInput = {
  recordIndex: 0,
  optionIndex: 0,
  amountMinor: 300,
  text: "Kite",
  dayOffset: 14,
  isEnabled: true,
};

/** A device and arguments with which the command succeeds, with payments due or, for the repair, in the future. */
export async function prepareCommand(commandName: CommandName) {
  const { context, recoveryCode } = await createSampleHousehold();
  await saveReminderPreferences(context, { enabledKinds: ["allowance"], time: { hours: 17, minutes: 0 } });
  const external = { recoveryCode, backupText: await exportBackupText(context) };
  const args = resolveCommandArguments(readFamilyRecords(context.database), VALID_INPUT, external);
  // The sample's only active wish item has a pending request, which would block the purchase.
  if (commandName === "buyWishItem") declineSpendRequest(context, args.request.id, "");
  const commandContext = commandName in SETUP_COMMANDS ? createTestContext() : context;
  commandContext.adapters.clock.setDate(
    commandName === "deleteFutureTransactions" ? "2026-12-25" : "2027-02-01",
  );
  return { context: commandContext, args };
}
