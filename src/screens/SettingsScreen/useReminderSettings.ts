import { useEffect, useState } from "react";
import {
  DEFAULT_REMINDER_SETTINGS,
  type ReminderKind,
  type ReminderSettings,
  type TimeOfDay,
} from "../../domain/reminderSettings";
import { useCommand } from "../../hooks/useCommand";
import { QueryContext } from "../../hooks/useQuery";
import { useRequiredContext } from "../../hooks/useRequiredContext";
import {
  getReminderSettings,
  saveReminderPreferences,
  type ReminderPreferences,
} from "../../services/reminders";

interface ReminderSettingsState {
  /** Null while loading. */
  settings: ReminderSettings | null;
  setKindEnabled(kind: ReminderKind, isEnabled: boolean): void;
  setTime(time: TimeOfDay): void;
  openSystemSettings(): void;
}

export function useReminderSettings(): ReminderSettingsState {
  const context = useRequiredContext(QueryContext);
  const [settings, setSettings] = useState<ReminderSettings | null>(null);
  const save = useCommand(saveReminderPreferences, {
    isRepeatable: true,
    onSuccess: setSettings,
    onError: () => setSettings(settings),
  });
  const systemSettings = useCommand(({ adapters }) => adapters.notifier.openSystemSettings());

  // Unreadable settings appear as disabled, and the attempt to enable one reports the failure.
  useEffect(() => {
    getReminderSettings(context).then(setSettings, () => setSettings(DEFAULT_REMINDER_SETTINGS));
  }, [context]);

  const currentSettings = settings ?? DEFAULT_REMINDER_SETTINGS;

  // The update is optimistic, so that a second change during the save includes the first.
  function changePreferences(changes: Partial<ReminderPreferences>): void {
    const newSettings = { ...currentSettings, ...changes };
    setSettings(newSettings);
    save.run(newSettings);
  }

  function setKindEnabled(kind: ReminderKind, isEnabled: boolean): void {
    const otherKinds = currentSettings.enabledKinds.filter((enabledKind) => enabledKind !== kind);
    changePreferences({ enabledKinds: isEnabled ? [...otherKinds, kind] : otherKinds });
  }

  return {
    settings,
    setKindEnabled,
    setTime: (time) => changePreferences({ time }),
    openSystemSettings: systemSettings.run,
  };
}
