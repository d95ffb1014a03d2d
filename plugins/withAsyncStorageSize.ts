import { AndroidConfig, withGradleProperties, type ConfigPlugin } from "expo/config-plugins";

/** Android's default limit of 6 MB cannot hold the index of a full tile cache. */
const DATABASE_SIZE_LIMIT_MB = 128;

const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(DATABASE_SIZE_LIMIT_MB),
    );
    return gradleConfig;
  });

export default withAsyncStorageSize;
