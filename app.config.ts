import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const APPLICATION_ID = "app.gewu.dictionary";

const config: ExpoConfig = {
  name: "Gewu",
  slug: "gewu",
  scheme: "gewu",
  version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: APPLICATION_ID },
  android: { package: APPLICATION_ID },
  plugins: [["expo-router", { sitemap: false }], "expo-sqlite", "expo-localization"],
  extra: { apiBaseUrl: process.env.API_BASE_URL },
};

export default config;
