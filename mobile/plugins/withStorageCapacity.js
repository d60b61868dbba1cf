// Config plugin that sets the size limit of AsyncStorage's database on Android, which is 6 MB by default.
import configPlugins from 'expo/config-plugins.js';

const { AndroidConfig, withGradleProperties } = configPlugins;

export default function withStorageCapacity(config, { capacityMb }) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(capacityMb),
    );
    return gradleConfig;
  });
}
