import type { DeviceLocale } from "../../src/adapters/DeviceLocale";
import { storedLanguageTag } from "../storage/storedValues";

export const PREVIEW_LOCALES: DeviceLocale[] = [
  { languageTag: "en-GB", currencyCode: "EUR", decimalSeparator: ".", firstWeekday: 1 },
  { languageTag: "en-US", currencyCode: "USD", decimalSeparator: ".", firstWeekday: 0 },
  { languageTag: "de-DE", currencyCode: "EUR", decimalSeparator: ",", firstWeekday: 1 },
  { languageTag: "ja-JP", currencyCode: "JPY", decimalSeparator: ".", firstWeekday: 0 },
];

function getLocale(languageTag: string): DeviceLocale {
  const locale = PREVIEW_LOCALES.find((candidate) => candidate.languageTag === languageTag);
  if (locale === undefined) throw new Error(`languageTag "${languageTag}" is not in PREVIEW_LOCALES`);
  return locale;
}

export function getSelectedLocale(): DeviceLocale {
  return getLocale(storedLanguageTag.getValue());
}

export function selectLocale(languageTag: string): void {
  storedLanguageTag.setValue(getLocale(languageTag).languageTag);
}
