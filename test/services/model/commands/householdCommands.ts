import { REMINDER_KINDS } from "../../../../src/domain/reminderSettings";
import { createHouseholdFromBackup, restoreBackup } from "../../../../src/services/backup/restoreBackup";
import { markBadgeSeen } from "../../../../src/services/badges/badges";
import { createChild, editChild, removeChild } from "../../../../src/services/children/childCommands";
import { eraseAllData } from "../../../../src/services/household/erase";
import { createHousehold } from "../../../../src/services/household/setup";
import { saveReminderPreferences, syncReminders } from "../../../../src/services/reminders";
import { exportBackupText, readBackupText } from "../../../support/backups";
import { createChildContext, PARENT_PIN, type TestContext } from "../../../support/contexts";
import { buildChildInput } from "../../../support/factories";
import type { Command, CommandArguments } from "../commandArguments";

async function buildInput({ adapters }: TestContext, { text, isEnabled }: CommandArguments) {
  const avatarUri = isEnabled ? null : await adapters.imageStorage.importImage(`photo ${text}`);
  return buildChildInput({ name: text, avatarUri });
}

/** These need a database without a household. */
export const SETUP_COMMANDS = {
  createHousehold: async (context, { external }) => {
    external.recoveryCode = (await createHousehold(context, "EUR", PARENT_PIN)).recoveryCode;
  },
  createHouseholdFromBackup: async (context, { external }) => {
    const backup = await readBackupText(external.backupText);
    external.recoveryCode = (await createHouseholdFromBackup(context, PARENT_PIN, backup)).recoveryCode;
  },
} satisfies Record<string, Command>;

export const HOUSEHOLD_COMMANDS = {
  createChild: async (context, args) =>
    createChild(context, await buildInput(context, args), args.amountMinor),
  editChild: async (context, args) => editChild(context, args.child.id, await buildInput(context, args)),
  removeChild: (context, { child }) => removeChild(context, child.id, child.name),
  markBadgeSeen: (context, { unlock }) =>
    markBadgeSeen(createChildContext(context, unlock.childId), unlock.id),
  saveReminderPreferences: (context, { isEnabled }) =>
    saveReminderPreferences(context, {
      enabledKinds: isEnabled ? [...REMINDER_KINDS] : [],
      time: { hours: 17, minutes: 0 },
    }),
  syncReminders,
  shareBackup: async (context, { external }) => {
    external.backupText = await exportBackupText(context);
  },
  restoreBackup: async (context, { external }) =>
    restoreBackup(context, PARENT_PIN, await readBackupText(external.backupText)),
  eraseAllData: (context) => eraseAllData(context, PARENT_PIN),
} satisfies Record<string, Command>;
