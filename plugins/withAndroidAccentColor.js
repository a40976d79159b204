const { AndroidConfig, withAndroidStyles } = require("expo/config-plugins");

/** Tints Android's date dialogs and text selection with app.json's `primaryColor`; the default is teal. */
module.exports = function withAndroidAccentColor(config) {
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: "colorAccent",
      value: "@color/colorPrimary",
    });
    return modConfig;
  });
};
