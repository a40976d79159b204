import type { Clock } from "../../src/adapters/Clock";

function getMorningTimestamp(date: string): number {
  return new Date(`${date}T10:00:00`).getTime();
}

/** Starts on Friday 2027-01-08 at 10:00 local time, and changes only through its methods. */
export class FakeClock implements Clock {
  private timestamp = getMorningTimestamp("2027-01-08");

  getTimestamp(): number {
    return this.timestamp;
  }

  setTimestamp(timestamp: number): void {
    this.timestamp = timestamp;
  }

  /** Sets the clock to 10:00 local time on `date`, given as `yyyy-MM-dd`. */
  setDate(date: string): void {
    this.timestamp = getMorningTimestamp(date);
  }

  advance(durationMs: number): void {
    this.timestamp += durationMs;
  }
}
