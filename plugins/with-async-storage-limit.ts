import type { ExpoConfig } from "expo/config"
import { AndroidConfig, withGradleProperties } from "expo/config-plugins"

/** Sets the maximum size of AsyncStorage's Android database, which defaults to 6 MB. */
export function withAsyncStorageLimit(config: ExpoConfig, options: { sizeMb: number }): ExpoConfig {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(options.sizeMb)
    )
    return gradleConfig
  })
}
