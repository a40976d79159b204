import { getCalendars, getLocales, Weekday } from "expo-localization";
import type { DeviceLocale } from "../DeviceLocale";

export function getDeviceLocale(): DeviceLocale {
  const [{ languageTag, currencyCode, decimalSeparator }] = getLocales();
  const [{ firstWeekday }] = getCalendars();
  return {
    languageTag,
    currencyCode,
    decimalSeparator: decimalSeparator ?? ".",
    firstWeekday: (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
  };
}
