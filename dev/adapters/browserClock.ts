import type { Clock } from "../../src/adapters/Clock";
import { storedClockOffsetMs } from "../storage/storedValues";

export const browserClock: Clock = {
  getTimestamp: () => Date.now() + storedClockOffsetMs.getValue(),
};

export function setClockTimestamp(timestamp: number): void {
  storedClockOffsetMs.setValue(timestamp - Date.now());
}
