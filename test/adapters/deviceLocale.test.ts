import { getCalendars, getLocales } from "expo-localization";
import { getDeviceLocale } from "../../src/adapters/device/getDeviceLocale";

jest.mock("expo-localization", () => ({
  ...jest.requireActual("expo-localization"),
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
}));

function mockDeviceSettings(locale: object, calendar: object) {
  jest.mocked(getLocales).mockReturnValue([locale] as never);
  jest.mocked(getCalendars).mockReturnValue([calendar] as never);
}

describe("getDeviceLocale", () => {
  it("reads the language, currency and decimal separator", () => {
    const locale = { languageTag: "de-DE", currencyCode: "EUR", decimalSeparator: "," };
    mockDeviceSettings(locale, {});

    expect(getDeviceLocale()).toMatchObject(locale);
  });

  it("uses a decimal point when the device reports no separator", () => {
    mockDeviceSettings({ decimalSeparator: null }, {});

    expect(getDeviceLocale().decimalSeparator).toBe(".");
  });

  it.each([
    [1, 0],
    [2, 1],
    [7, 6],
    [null, 1],
  ])("converts firstWeekday %p to %i", (firstWeekday, expectedWeekday) => {
    mockDeviceSettings({}, { firstWeekday });

    expect(getDeviceLocale().firstWeekday).toBe(expectedWeekday);
  });
});
