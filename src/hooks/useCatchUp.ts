import { useEffect, useEffectEvent, useLayoutEffect } from "react";
import { AppState } from "react-native";
import { toLocalDate } from "../domain/localDate";
import { runCatchUp } from "../services/catchUp";
import { useAdapters } from "./useAdapters";
import { useCommand } from "./useCommand";
import { useFormatter } from "./useFormatter";

const DATE_POLL_INTERVAL_MS = 5000;

/** Runs catch-up at launch, on foreground, and when the date changes with the app open. */
export function useCatchUp(): void {
  const { clock } = useAdapters();
  const { today } = useFormatter();
  const command = useCommand(runCatchUp, { isRepeatable: true });
  const startCatchUp = useEffectEvent(() => command.run());

  useLayoutEffect(() => {
    startCatchUp();
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") startCatchUp();
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    // Polling also notices a changed clock or time zone, which a timer set for midnight would miss.
    const intervalId = setInterval(() => {
      if (toLocalDate(clock.getTimestamp()) === today) return;
      clearInterval(intervalId);
      startCatchUp();
    }, DATE_POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [clock, today]);
}
