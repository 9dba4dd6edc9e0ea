import {
  AndroidConfig,
  CodeGenerator,
  type ConfigPlugin,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withInfoPlist,
  withPlugins,
} from "expo/config-plugins";
import { cp } from "node:fs/promises";
import path from "node:path";

// expo-file-system cannot set this attribute. The directory is that of expo-pack-storage.ts.
const EXCLUDE_PACKS_SWIFT = `\
    var packDirectory = URL.documentsDirectory.appending(path: "packs")
    var packResourceValues = URLResourceValues()
    packResourceValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: packDirectory, withIntermediateDirectories: true)
    try? packDirectory.setResourceValues(packResourceValues)`;

const withIosPacksExcluded: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_PACKS_SWIFT,
      tag: "exclude-packs-from-backups",
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: "//",
    }).contents;
    return mod;
  });

/** AsyncStorage excludes itself from iOS backups by default. */
const withIosAsyncStorageIncluded: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.RCTAsyncStorageExcludeFromBackup = false;
    return mod;
  });

const withAndroidRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      await cp(
        path.join(projectRoot, "plugins/backup-rules"),
        path.join(platformProjectRoot, "app/src/main/res/xml"),
        { recursive: true },
      );
      return mod;
    },
  ]);

/** Replaces the rules of expo-secure-store, which omit AsyncStorage's database. */
const withAndroidRuleReferences: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:fullBackupContent"] = "@xml/backup_rules";
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return mod;
  });

/** System backups hold the user's data in AsyncStorage, and not the packs. */
const withBackupRules: ConfigPlugin = (config) =>
  withPlugins(config, [
    withIosPacksExcluded,
    withIosAsyncStorageIncluded,
    withAndroidRuleFiles,
    withAndroidRuleReferences,
  ]);

export default withBackupRules;
