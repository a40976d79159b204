import { useEffect } from "react";
import { syncReminders } from "../services/reminders";
import { useAppStore } from "./useAppStore";

/** Reschedules the reminders after every command, catch-up on foreground included. */
export function useReminderSync(): void {
  const context = useAppStore((state) => state.context);
  useEffect(() => {
    syncReminders(context).catch(() => {
      // The user's command has succeeded, and the next one retries. Settings reports a failing notifier.
    });
  }, [context]);
}
