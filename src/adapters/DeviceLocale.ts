export interface DeviceLocale {
  /** BCP 47, such as `de-DE`. */
  languageTag: string;
  /** ISO 4217, or null when the device does not report one. */
  currencyCode: string | null;
  decimalSeparator: string;
  /** 0 is Sunday. */
  firstWeekday: number;
}
