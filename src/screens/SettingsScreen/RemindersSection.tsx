import { set } from "date-fns/set";
import type { ReactElement } from "react";
import { Banner } from "../../components/common/Banner";
import type { IconName } from "../../components/common/Icon";
import { IconTile } from "../../components/common/IconTile";
import { Section } from "../../components/common/Section";
import { DateTimeField } from "../../components/forms/DateTimeField";
import { SwitchRow } from "../../components/forms/SwitchRow";
import { toDate } from "../../domain/localDate";
import { REMINDER_KINDS, type ReminderKind } from "../../domain/reminderSettings";
import { useFormatter } from "../../hooks/useFormatter";
import type { Tone } from "../../theme/colors";
import { useReminderSettings } from "./useReminderSettings";

const REMINDER_ROWS: Record<
  ReminderKind,
  { label: string; description: string; icon: IconName; tone: Tone }
> = {
  allowance: { label: "Payday", description: "When an allowance is due", icon: "calendar", tone: "violet" },
  chores: {
    label: "Open chores",
    description: "On days with chores to do",
    icon: "checkmark-circle",
    tone: "mint",
  },
  inbox: {
    label: "Waiting Inbox",
    description: "When a child needs an answer",
    icon: "file-tray",
    tone: "gold",
  },
};

export function RemindersSection(): ReactElement {
  const { today } = useFormatter();
  const { settings, setKindEnabled, setTime, openSystemSettings } = useReminderSettings();
  return (
    <>
      <Section title="Reminders" isList>
        {REMINDER_KINDS.map((kind) => {
          const { label, description, icon, tone } = REMINDER_ROWS[kind];
          return (
            <SwitchRow
              key={kind}
              label={label}
              description={description}
              leading={<IconTile icon={icon} tone={tone} size={40} />}
              value={settings?.enabledKinds.includes(kind) ?? false}
              isDisabled={settings === null}
              onChange={(isEnabled) => setKindEnabled(kind, isEnabled)}
            />
          );
        })}
      </Section>
      {settings && settings.enabledKinds.length > 0 && (
        <DateTimeField
          label="Remind me at"
          mode="time"
          value={set(toDate(today), settings.time)}
          onChange={(time) => setTime({ hours: time.getHours(), minutes: time.getMinutes() })}
        />
      )}
      {settings?.isPermissionDenied && (
        <Banner
          tone="gold"
          icon="notifications-off"
          text="Reminders are off because Oinkpot isn't allowed to send notifications."
          action={{ label: "Open phone settings", onPress: openSystemSettings }}
        />
      )}
    </>
  );
}
