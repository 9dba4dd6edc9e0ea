import { AndroidConfig, type ConfigPlugin, withAndroidStyles } from "expo/config-plugins";

/**
 * Applies `primaryColor` to Android's date and time pickers and text handles. The picker
 * library's own plugin is not used, because it forces a light theme in dark mode.
 */
const withAccentColor: ConfigPlugin = (config) =>
  withAndroidStyles(config, (mod) => {
    mod.modResults = AndroidConfig.Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: "colorAccent",
      value: "@color/colorPrimary",
    });
    return mod;
  });

export default withAccentColor;
