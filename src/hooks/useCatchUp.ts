import { useEffectEvent, useLayoutEffect } from "react";
import { AppState } from "react-native";
import { toLocalDate, type LocalDate } from "../domain/localDate";
import { runCatchUp } from "../services/catchUp";
import { useAdapters } from "./useAdapters";
import { useCommand } from "./useCommand";

const DATE_POLL_INTERVAL_MS = 5000;

/** Runs catch-up at launch, on foreground, and when the date changes with the app open. */
export function useCatchUp(): void {
  const { clock } = useAdapters();
  const command = useCommand(runCatchUp, { isRepeatable: true });
  const runCommand = useEffectEvent(() => command.run());

  useLayoutEffect(() => {
    let lastRunDate: LocalDate;

    function startCatchUp(): void {
      lastRunDate = toLocalDate(clock.getTimestamp());
      runCommand();
    }

    startCatchUp();
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") startCatchUp();
    });
    // Polling also notices a changed clock or time zone, which a timer set for midnight would miss.
    const intervalId = setInterval(() => {
      if (toLocalDate(clock.getTimestamp()) !== lastRunDate) startCatchUp();
    }, DATE_POLL_INTERVAL_MS);

    return () => {
      subscription.remove();
      clearInterval(intervalId);
    };
  }, [clock]);
}
