import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const APPLICATION_ID = "app.gewu.dictionary";
const ACCENT_COLOR = "#aa33ff";
const ICON_BACKGROUND_COLOR = "#f5e9ff";
const PAGE_COLORS = { light: "#eeeef2", dark: "#09090b" };

const ENGLISH_PERMISSION_TEXTS = {
  NSCameraUsageDescription: "Gewu uses the camera to read the words that you want to look up.",
  NSMicrophoneUsageDescription: "Gewu uses the microphone so that you can search by voice.",
  NSPhotoLibraryUsageDescription:
    "Gewu reads words from a photo that you choose, or attaches it to your feedback.",
};
const CHINESE_PERMISSION_TEXTS: typeof ENGLISH_PERMISSION_TEXTS = {
  NSCameraUsageDescription: "格物词典使用相机拍摄并识别你要查询的文字。",
  NSMicrophoneUsageDescription: "格物词典使用麦克风进行语音查词。",
  NSPhotoLibraryUsageDescription: "格物词典会识别你所选照片中的文字，或将照片附在反馈中。",
};

const CHINESE_LOCALE = {
  ios: { CFBundleDisplayName: "格物词典", ...CHINESE_PERMISSION_TEXTS },
  android: { app_name: "格物词典" },
};

const apiBaseUrl = process.env.API_BASE_URL;
const isDevelopment = process.env.APP_VARIANT === "development";

const config: ExpoConfig = {
  name: "Gewu",
  slug: "gewu",
  scheme: "gewu",
  version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  primaryColor: ACCENT_COLOR,
  icon: "./assets/icon.png",
  locales: {
    en: { ios: { CFBundleDisplayName: "Gewu", ...ENGLISH_PERMISSION_TEXTS } },
    "zh-Hans": CHINESE_LOCALE,
    "zh-Hant": CHINESE_LOCALE,
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true, ...ENGLISH_PERMISSION_TEXTS },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: ICON_BACKGROUND_COLOR,
    },
    // WRITE_EXTERNAL_STORAGE remains: expo-image-picker's camera requires it up to Android 9.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    // Mods run in reverse order, so these override the libraries' plugins.
    "./plugins/with-accent-color.ts",
    "./plugins/with-async-storage-size.ts",
    "./plugins/with-backup-rules.ts",
    "./plugins/with-local-notifications-only.ts",
    ["./plugins/with-transport-security.ts", { isDevelopment, apiBaseUrl }],

    "@react-native-vector-icons/material-design-icons",
    ["expo-audio", { enableBackgroundPlayback: false }],
    ["expo-dev-client", { addGeneratedScheme: isDevelopment }],
    "expo-image-picker",
    "expo-localization",
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: ACCENT_COLOR }],
    ["expo-router", { sitemap: false }],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    [
      "expo-sharing",
      {
        ios: {
          enabled: true,
          extensionBundleIdentifier: `${APPLICATION_ID}.share`,
          appGroupId: `group.${APPLICATION_ID}`,
          activationRule: { supportsText: true },
        },
        android: { enabled: true, singleShareMimeTypes: ["text/plain"] },
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 150,
        backgroundColor: PAGE_COLORS.light,
        dark: { image: "./assets/splash-dark.png", backgroundColor: PAGE_COLORS.dark },
      },
    ],
    "expo-sqlite",
  ],
  extra: { apiBaseUrl },
};

export default config;
