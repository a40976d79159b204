export const REMINDER_KINDS = ["allowance", "chores", "inbox"] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export interface TimeOfDay {
  hours: number;
  minutes: number;
}

export interface ReminderSettings {
  enabledKinds: ReminderKind[];
  time: TimeOfDay;
  /** True after a denied permission disabled the reminders. */
  isPermissionDenied: boolean;
}

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  enabledKinds: [],
  time: { hours: 17, minutes: 0 },
  isPermissionDenied: false,
};
