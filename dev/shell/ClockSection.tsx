import type { Duration } from "date-fns";
import { add } from "date-fns/add";
import type { ReactElement } from "react";
import { browserClock, setClockTimestamp } from "../adapters/browserClock";
import { emitAppVisibility } from "./appFrame";
import { PanelSection } from "./PanelSection";
import { usePolledValue } from "./usePolledValue";

const CLOCK_FORMAT = new Intl.DateTimeFormat("en-GB", { dateStyle: "full", timeStyle: "short" });

const CLOCK_STEPS: Record<string, Duration> = {
  "−1 day": { days: -1 },
  "+1 day": { days: 1 },
  "+1 week": { weeks: 1 },
  "+1 month": { months: 1 },
};

function shiftClock(duration: Duration): void {
  setClockTimestamp(add(browserClock.getTimestamp(), duration).getTime());
  emitAppVisibility("visible");
}

function resetClock(): void {
  setClockTimestamp(Date.now());
  emitAppVisibility("visible");
}

function simulateBackground(duration: Duration): void {
  emitAppVisibility("hidden");
  shiftClock(duration);
}

export function ClockSection(): ReactElement {
  const clockText = usePolledValue(() => CLOCK_FORMAT.format(browserClock.getTimestamp()));
  return (
    <PanelSection title="Clock" hint="Move it to reach a payday">
      <time className="clock">{clockText}</time>
      <div className="button-row">
        {Object.entries(CLOCK_STEPS).map(([label, duration]) => (
          <button key={label} onClick={() => shiftClock(duration)}>
            {label}
          </button>
        ))}
        <button onClick={resetClock}>Reset</button>
        <button onClick={() => simulateBackground({ minutes: 6 })}>Background for 6 minutes</button>
      </div>
    </PanelSection>
  );
}
