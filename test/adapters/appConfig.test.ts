import { existsSync } from "node:fs";
import { expo as appConfig } from "../../app.json";
import { DARK_THEME, LIGHT_THEME } from "../../src/theme/colors";

function getPluginOptions(pluginName: string) {
  return appConfig.plugins.find((plugin) => plugin[0] === pluginName)?.[1];
}

describe("app.json", () => {
  it("builds Oinkpot for iOS and Android, tablets included", () => {
    expect(appConfig).toMatchObject({
      name: "Oinkpot",
      platforms: ["ios", "android"],
      ios: { supportsTablet: true },
    });
  });

  it("follows the system's light or dark setting", () => {
    expect(appConfig.userInterfaceStyle).toBe("automatic");
  });

  it("disables Android cloud backup", () => {
    expect(appConfig.android.allowBackup).toBe(false);
  });

  it.each(["READ_EXTERNAL_STORAGE", "WRITE_EXTERNAL_STORAGE", "SYSTEM_ALERT_WINDOW"])("blocks %s", (name) => {
    expect(appConfig.android.blockedPermissions).toContain(`android.permission.${name}`);
  });

  it.each([
    ["cameraPermission", "expo-image-picker"],
    ["microphonePermission", "expo-image-picker"],
    ["faceIDPermission", "expo-secure-store"],
  ])("disables %s of %s", (optionName, pluginName) => {
    expect(getPluginOptions(pluginName)).toHaveProperty(optionName, false);
  });

  it("keeps the English layout and its keypads left to right on a right-to-left device", () => {
    expect(getPluginOptions("expo-localization")).toEqual({ supportsRTL: false });
  });

  it("gives the splash screen each theme's background", () => {
    expect(getPluginOptions("expo-splash-screen")).toMatchObject({
      backgroundColor: LIGHT_THEME.colors.background,
      dark: { backgroundColor: DARK_THEME.colors.background },
    });
  });

  it.each([...new Set(JSON.stringify(appConfig).match(/assets\/[^"]+/g))])(
    "refers to the existing file %s",
    (assetPath) => {
      expect(existsSync(assetPath)).toBe(true);
    },
  );
});
