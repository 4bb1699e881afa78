import type { ExpoConfig } from "expo/config"
// Expo transpiles this file only; the hook lets it import the plugins as TypeScript.
import "tsx/cjs"

import { version } from "./package.json"
import { withAsyncStorageLimit } from "./plugins/with-async-storage-limit"
import { withAuthReturnLink } from "./plugins/with-auth-return-link"

const APPLICATION_ID = "app.utaori"
const BRAND_COLOR = "#2563eb"

const FONT_DEFINITIONS = ["400Regular", "500Medium", "600SemiBold", "700Bold"].map((style) => ({
  path: `./node_modules/@expo-google-fonts/inter/${style}/Inter_${style}.ttf`,
  weight: Number.parseInt(style),
}))

function createBaseConfig(): ExpoConfig {
  return {
    name: "Utaori",
    slug: "utaori",
    scheme: "utaori",
    version,
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: "./assets/images/icon.png",
    experiments: { reactCompiler: true, typedRoutes: false },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: "./assets/images/adaptive-icon.png",
        monochromeImage: "./assets/images/monochrome-icon.png",
        backgroundColor: BRAND_COLOR,
      },
      // Android 12 and later ignore this flag for device transfer. There, expo-secure-store's
      // extraction rules apply, which include shared preferences only and so exclude the audio.
      allowBackup: false,
      // Libraries and the project template declare these. The document picker needs none.
      blockedPermissions: [
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.WRITE_EXTERNAL_STORAGE",
        "android.permission.RECORD_AUDIO",
        "android.permission.SYSTEM_ALERT_WINDOW",
      ],
    },
    plugins: [
      "expo-router",
      [
        "expo-audio",
        { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false },
      ],
      // The equalizer's DynamicsProcessing effect requires API level 28.
      ["expo-build-properties", { android: { minSdkVersion: 28 } }],
      [
        "expo-font",
        {
          ios: { fonts: FONT_DEFINITIONS.map(({ path }) => path) },
          android: { fonts: [{ fontFamily: "Inter", fontDefinitions: FONT_DEFINITIONS }] },
        },
      ],
      ["expo-localization", { supportedLocales: ["en", "ja"] }],
      ["expo-secure-store", { configureAndroidBackup: true, faceIDPermission: false }],
      [
        "expo-splash-screen",
        {
          image: "./assets/images/splash-icon.png",
          imageWidth: 160,
          backgroundColor: BRAND_COLOR,
          dark: { backgroundColor: "#09090b" },
        },
      ],
    ],
  }
}

export default function createConfig(): ExpoConfig {
  const config = withAsyncStorageLimit(createBaseConfig(), { sizeMb: 1024 })
  return withAuthReturnLink(config, { returnUrl: process.env.EXPO_PUBLIC_AUTH_RETURN_URL })
}
