export type HapticPattern = "tap" | "impact" | "success" | "error";

export interface Haptics {
  /** Never throws: a device without a vibration motor does nothing. */
  playPattern(pattern: HapticPattern): void;
}
