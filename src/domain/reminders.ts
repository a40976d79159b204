import { set } from "date-fns/set";
import { iterateScheduledPayments, type AllowancePlan } from "./allowanceRule";
import type { ChildIdentity } from "./child";
import { getNextOccurrenceDate, hasSuccessor, type Chore } from "./chore";
import { shiftDate, toDate, toLocalDate, type LocalDate } from "./localDate";
import { REMINDER_KINDS, type ReminderKind, type ReminderSettings } from "./reminderSettings";

interface ReminderSources {
  children: ChildIdentity[];
  allowancePlans: AllowancePlan[];
  undecidedChores: Chore[];
  inboxCount: number;
}

export interface Reminder {
  id: string;
  when: Date;
  text: string;
}

interface DatedText {
  date: LocalDate;
  text: string;
}

/** iOS keeps at most 64 scheduled notifications in all. */
const MAX_REMINDERS_PER_KIND = 10;

function getReminderId(kind: ReminderKind, index: number): string {
  return `${kind}-${index}`;
}

export const REMINDER_IDS: string[] = REMINDER_KINDS.flatMap((kind) =>
  Array.from({ length: MAX_REMINDERS_PER_KIND }, (_, index) => getReminderId(kind, index)),
);

function joinNames(children: ChildIdentity[], childIds: string[]): string {
  const names = children.filter((child) => childIds.includes(child.id)).map((child) => child.name);
  return names.length > 1 ? `${names.slice(0, -1).join(", ")} and ${names.at(-1)}` : names.join("");
}

function listDailyDates(firstDate: LocalDate): LocalDate[] {
  return Array.from({ length: MAX_REMINDERS_PER_KIND }, (_, offset) => shiftDate(firstDate, offset));
}

function listAllowanceTexts(
  { children, allowancePlans }: ReminderSources,
  firstDate: LocalDate,
): DatedText[] {
  const texts: DatedText[] = [];
  for (const { dueDate, childIds } of iterateScheduledPayments(allowancePlans)) {
    if (texts.length === MAX_REMINDERS_PER_KIND) break;
    if (dueDate >= firstDate) {
      texts.push({ date: dueDate, text: `It's payday for ${joinNames(children, childIds)}!` });
    }
  }
  return texts;
}

/** A finished repeating chore returns on its next date, whether or not a parent has decided by then. */
function findChoreDueDate(chore: Chore): LocalDate | null {
  if (hasSuccessor(chore)) return null;
  return chore.status === "open" ? chore.availableDate : getNextOccurrenceDate(chore);
}

function listChoreTexts({ children, undecidedChores }: ReminderSources, firstDate: LocalDate): DatedText[] {
  const chores = undecidedChores.map((chore) => ({
    childId: chore.childId,
    dueDate: findChoreDueDate(chore),
  }));
  return listDailyDates(firstDate).flatMap((date) => {
    const childIds = chores
      .filter(({ dueDate }) => dueDate !== null && dueDate <= date)
      .map((chore) => chore.childId);
    return childIds.length > 0
      ? [{ date, text: `Chores are waiting for ${joinNames(children, childIds)}.` }]
      : [];
  });
}

function listInboxTexts({ inboxCount }: ReminderSources, firstDate: LocalDate): DatedText[] {
  if (inboxCount === 0) return [];
  return listDailyDates(firstDate).map((date) => ({
    date,
    text: "Something in your Inbox needs an answer.",
  }));
}

const TEXT_BUILDERS = { allowance: listAllowanceTexts, chores: listChoreTexts, inbox: listInboxTexts };

/** Reminders appear on the lock screen, so their text holds no amounts. */
export function planReminders(
  settings: ReminderSettings,
  sources: ReminderSources,
  timestamp: number,
): Reminder[] {
  const today = toLocalDate(timestamp);
  const isTimeLaterToday = set(toDate(today), settings.time).getTime() > timestamp;
  const firstDate = isTimeLaterToday ? today : shiftDate(today, 1);
  return settings.enabledKinds.flatMap((kind) =>
    TEXT_BUILDERS[kind](sources, firstDate).map(({ date, text }, index) => ({
      id: getReminderId(kind, index),
      when: set(toDate(date), settings.time),
      text,
    })),
  );
}
