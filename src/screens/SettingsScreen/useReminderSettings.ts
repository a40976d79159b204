import { useEffect, useState } from "react";
import {
  DEFAULT_REMINDER_SETTINGS,
  type ReminderKind,
  type ReminderSettings,
  type TimeOfDay,
} from "../../domain/reminders";
import { useCommand } from "../../hooks/useCommand";
import { QueryContext } from "../../hooks/useQuery";
import { useRequiredContext } from "../../hooks/useRequiredContext";
import { getReminderSettings, saveReminderPreferences } from "../../services/reminders";

export interface ReminderSettingsState {
  /** Null while loading. */
  settings: ReminderSettings | null;
  setKindEnabled(kind: ReminderKind, isEnabled: boolean): void;
  setTime(time: TimeOfDay): void;
  openSystemSettings(): void;
}

export function useReminderSettings(): ReminderSettingsState {
  const context = useRequiredContext(QueryContext);
  const [settings, setSettings] = useState<ReminderSettings | null>(null);
  const save = useCommand(saveReminderPreferences, { isRepeatable: true, onSuccess: setSettings });
  const systemSettings = useCommand(({ adapters }) => adapters.notifier.openSystemSettings());

  // Unreadable settings appear as switched off, and the attempt to switch one on reports the failure.
  useEffect(() => {
    getReminderSettings(context).then(setSettings, () => setSettings(DEFAULT_REMINDER_SETTINGS));
  }, [context]);

  const { enabledKinds, time } = settings ?? DEFAULT_REMINDER_SETTINGS;

  function setKindEnabled(kind: ReminderKind, isEnabled: boolean): void {
    const otherKinds = enabledKinds.filter((enabledKind) => enabledKind !== kind);
    save.run({ time, enabledKinds: isEnabled ? [...otherKinds, kind] : otherKinds });
  }

  return {
    settings,
    setKindEnabled,
    setTime: (newTime) => save.run({ enabledKinds, time: newTime }),
    openSystemSettings: systemSettings.run,
  };
}
