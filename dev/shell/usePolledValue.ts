import { useSyncExternalStore } from "react";

const POLL_INTERVAL_MS = 100;

function subscribeToInterval(onTick: () => void): () => void {
  const timer = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Renders again when the JSON of `readValue()` changes, whether the panel, the app or time changed it. */
export function usePolledValue<Value>(readValue: () => Value): Value {
  return JSON.parse(useSyncExternalStore(subscribeToInterval, () => JSON.stringify(readValue())));
}
