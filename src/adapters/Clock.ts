export interface Clock {
  /** Epoch milliseconds. The user can set the device clock, so the value is not monotonic. */
  getTimestamp(): number;
}
