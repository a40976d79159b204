import type { HapticPattern, Haptics } from "../../src/adapters/Haptics";

export class FakeHaptics implements Haptics {
  readonly playedPatterns: HapticPattern[] = [];

  playPattern(pattern: HapticPattern): void {
    this.playedPatterns.push(pattern);
  }
}
