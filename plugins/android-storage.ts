import { AndroidConfig, withGradleProperties, type ConfigPlugin } from "expo/config-plugins";

/**
 * AsyncStorage refuses writes past 6 MB, which is under 80 long conversions. The cap reserves no
 * space, and this one leaves over 600 KB for each of 200 entries, however Swap has grown them.
 */
const DATABASE_CAP_MB = 128;

const withRoomForHistory: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      "AsyncStorage_db_size_in_MB",
      String(DATABASE_CAP_MB),
    );
    return gradle;
  });

export default withRoomForHistory;
