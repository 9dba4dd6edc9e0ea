import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withInfoPlist,
  withPlugins,
} from "expo/config-plugins";

interface TransportOptions {
  isDevelopment: boolean;
  apiBaseUrl?: string;
}

/** Called from mods, which run in `expo prebuild` but not in `expo start` or `expo export`. */
function assertSecureRelease({ isDevelopment, apiBaseUrl = "" }: TransportOptions): void {
  if (isDevelopment || (apiBaseUrl.startsWith("https://") && URL.canParse(apiBaseUrl))) return;
  throw new Error(
    `A release build requires an https API_BASE_URL; received "${apiBaseUrl}". ` +
      "Set APP_VARIANT=development for a development build.",
  );
}

const withIosTransportSecurity: ConfigPlugin<TransportOptions> = (config, options) =>
  withInfoPlist(config, (mod) => {
    assertSecureRelease(options);
    mod.modResults.NSAppTransportSecurity = {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: options.isDevelopment,
    };
    return mod;
  });

const withAndroidTransportSecurity: ConfigPlugin<TransportOptions> = (config, options) =>
  withAndroidManifest(config, (mod) => {
    assertSecureRelease(options);
    // The manifest of Gradle's debug variant overrides this attribute.
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:usesCleartextTraffic"] = "false";
    return mod;
  });

/** Restricts cleartext HTTP to development builds. */
const withTransportSecurity: ConfigPlugin<TransportOptions> = (config, options) =>
  withPlugins(config, [
    [withIosTransportSecurity, options],
    [withAndroidTransportSecurity, options],
  ]);

export default withTransportSecurity;
