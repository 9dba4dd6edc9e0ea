import { execFileSync } from "node:child_process";

const RELEASE_ENVIRONMENT = { APP_VARIANT: "", API_BASE_URL: "https://api.example.com" };

function readConfig(environment) {
  const output = execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--json", "--type", "introspect"],
    {
      env: {
        ...process.env,
        EXPO_NO_DOTENV: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_OFFLINE: "1",
        ...environment,
      },
      encoding: "utf8",
      stdio: "pipe",
    },
  );
  return JSON.parse(output);
}

describe("a release build", () => {
  let config, ios, android;

  beforeAll(() => {
    config = readConfig(RELEASE_ENVIRONMENT);
    ({ ios, android } = config._internal.modResults);
  });

  // Gradle later merges the libraries' own manifests, which docs/phone-build.md lists.
  test("declares only the Android permissions in use", () => {
    const permissions = android.manifest.manifest["uses-permission"]
      .filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""));

    expect(permissions.sort()).toEqual([
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "RECORD_AUDIO",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  test("declares only the iOS permissions in use", () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));

    expect(keys.sort()).toEqual([
      "NSCameraUsageDescription",
      // An Xcode build phase of expo-dev-client removes this key from the release.
      "NSLocalNetworkUsageDescription",
      "NSMicrophoneUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
  });

  test.each([
    ["en", "Gewu"],
    ["zh-Hans", "格物词典"],
  ])("has its iOS name and permission texts in %s", (locale, name) => {
    expect(config.locales[locale].ios).toEqual({
      CFBundleDisplayName: name,
      NSCameraUsageDescription: expect.stringContaining(name),
      NSMicrophoneUsageDescription: expect.stringContaining(name),
      NSPhotoLibraryUsageDescription: expect.stringContaining(name),
    });
  });

  test("has no background mode, service or push entitlement", () => {
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
    expect(Object.keys(ios.entitlements)).toEqual(["com.apple.security.application-groups"]);
    expect(android.manifest.manifest.application[0].service).toBeUndefined();
  });

  test("refuses cleartext HTTP", () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
    expect(android.manifest.manifest.application[0].$["android:usesCleartextTraffic"]).toBe(
      "false",
    );
  });

  test("includes AsyncStorage in system backups", () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
    expect(android.manifest.manifest.application[0].$).toMatchObject({
      "android:allowBackup": "true",
      "android:fullBackupContent": "@xml/backup_rules",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    });
  });

  test("raises the AsyncStorage limit on Android", () => {
    expect(android.gradleProperties).toContainEqual({
      type: "property",
      key: "AsyncStorage_db_size_in_MB",
      value: "200",
    });
  });

  test("receives only plain text from other Android apps", () => {
    const [activity] = android.manifest.manifest.application[0].activity;
    const mimeTypes = activity["intent-filter"]
      .flatMap(({ data = [] }) => data)
      .flatMap(({ $ }) => $["android:mimeType"] ?? []);

    expect(mimeTypes).toEqual(["text/plain"]);
  });
});

test.each(["", "http://api.example.com"])("a release build refuses API_BASE_URL %p", (url) => {
  expect(() => readConfig({ ...RELEASE_ENVIRONMENT, API_BASE_URL: url })).toThrow(
    "requires an https API_BASE_URL",
  );
});

test("a development build may reach a server on the local network", () => {
  const { ios } = readConfig({ APP_VARIANT: "development", API_BASE_URL: "" });

  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsLocalNetworking).toBe(true);
});
