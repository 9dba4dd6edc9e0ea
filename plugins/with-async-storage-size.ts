import { AndroidConfig, type ConfigPlugin, withGradleProperties } from "expo/config-plugins";

/** Android's default of 6 MB is too small for the study data of a long-time user. */
const DATABASE_SIZE_MB = 200;

const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      "AsyncStorage_db_size_in_MB",
      String(DATABASE_SIZE_MB),
    );
    return mod;
  });

export default withAsyncStorageSize;
