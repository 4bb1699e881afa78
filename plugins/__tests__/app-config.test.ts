import { execFileSync } from "node:child_process"
import { XML } from "expo/config-plugins"
import { describe, expect, it } from "vitest"

// Introspection runs every config plugin as prebuild does, but keeps the native files in memory.
const { ios, android } = JSON.parse(
  execFileSync(
    process.execPath,
    ["node_modules/expo/bin/cli", "config", "--type", "introspect", "--json"],
    {
      encoding: "utf8",
      stdio: "pipe",
      env: {
        ...process.env,
        EXPO_OFFLINE: "1",
        EXPO_NO_DOTENV: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_PUBLIC_AUTH_RETURN_URL: "https://utaori.example/auth/return",
      },
    }
  )
)._internal.modResults

describe("Info.plist", () => {
  it("enables background audio", () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(["audio"])
  })

  it.each(["NSMicrophoneUsageDescription", "NSFaceIDUsageDescription"])("omits %s", (key) => {
    expect(ios.infoPlist).not.toHaveProperty(key)
  })

  it("registers the URL scheme", () => {
    expect(ios.infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain(
      "utaori"
    )
  })

  it("follows the system's appearance", () => {
    expect(ios.infoPlist.UIUserInterfaceStyle).toBe("Automatic")
  })

  it("lists both interface languages", () => {
    expect(ios.infoPlist.CFBundleLocalizations).toEqual(["en", "ja"])
  })
})

describe("iOS entitlements", () => {
  it("associates the host of the sign-in return URL", () => {
    expect(ios.entitlements["com.apple.developer.associated-domains"]).toEqual([
      "applinks:utaori.example",
      "webcredentials:utaori.example",
    ])
  })
})

describe("AndroidManifest.xml", () => {
  const { manifest } = android.manifest
  const [application] = manifest.application
  const permissions = manifest["uses-permission"].map((element) => element.$)

  it.each(["RECORD_AUDIO", "READ_EXTERNAL_STORAGE", "WRITE_EXTERNAL_STORAGE"])(
    "removes %s from the merged manifest",
    (name) => {
      expect(permissions).toContainEqual({
        "android:name": `android.permission.${name}`,
        "tools:node": "remove",
      })
    }
  )

  it.each(["FOREGROUND_SERVICE", "FOREGROUND_SERVICE_MEDIA_PLAYBACK", "MODIFY_AUDIO_SETTINGS"])(
    "requests %s",
    (name) => {
      expect(permissions).toContainEqual({ "android:name": `android.permission.${name}` })
    }
  )

  it("declares media playback as the only foreground service", () => {
    expect(
      application.service.map((service) => service.$["android:foregroundServiceType"])
    ).toEqual(["mediaPlayback"])
  })

  it("disables cloud backup", () => {
    expect(application.$["android:allowBackup"]).toBe("false")
  })

  it.each(["cloud-backup", "device-transfer"])(
    "limits %s to shared preferences",
    async (section) => {
      const resourcePath = application.$["android:dataExtractionRules"].slice("@".length)

      const rules = await XML.readXMLAsync({
        path: `node_modules/expo-secure-store/android/src/main/res/${resourcePath}.xml`,
      })

      const [{ include }] = rules["data-extraction-rules"][section]
      expect(include.map((element) => element.$.domain)).toEqual(["sharedpref"])
    }
  )

  it("verifies the sign-in return URL as an App Link", () => {
    const filters = application.activity.flatMap((activity) => activity["intent-filter"] ?? [])

    expect(filters.filter((filter) => filter.$?.["android:autoVerify"] === "true")).toMatchObject([
      {
        data: [
          {
            $: {
              "android:scheme": "https",
              "android:host": "utaori.example",
              "android:path": "/auth/return",
            },
          },
        ],
      },
    ])
  })
})

describe("gradle.properties", () => {
  it.each([
    { key: "android.minSdkVersion", value: "28" },
    { key: "AsyncStorage_db_size_in_MB", value: "1024" },
  ])("sets $key to $value", (property) => {
    expect(android.gradleProperties).toContainEqual({ type: "property", ...property })
  })
})
