import { execFileSync } from "node:child_process"
import { readFileSync } from "node:fs"
import { join } from "node:path"
import { describe, expect, it } from "vitest"

function resolveModules(platform: "android" | "apple") {
  const cliArguments = [
    "node_modules/expo/bin/autolinking",
    "resolve",
    "--json",
    "--platform",
    platform,
  ]
  return JSON.parse(execFileSync(process.execPath, cliArguments, { encoding: "utf8" }))
}

function readRequiredModuleName(directoryName: string) {
  const source = readFileSync(join("modules", directoryName, "index.ts"), "utf8")
  return /requireNativeModule<\w+>\("(\w+)"\)/.exec(source)?.[1]
}

function readMedia3Version(gradlePath: string) {
  return /(?:androidxMedia3Version = "|media3-exoplayer:)([\d.]+)/.exec(
    readFileSync(gradlePath, "utf8")
  )?.[1]
}

const resolutions = { android: resolveModules("android"), apple: resolveModules("apple") }

it.each(["android", "apple"] as const)(
  "builds the patched expo-audio from source on %s",
  (platform) => {
    expect(resolutions[platform].configuration.buildFromSource).toContain("expo-audio")
  }
)

describe("Android", () => {
  it.each(["equalizer", "waveform-decoder"])("links %s to a Kotlin module class", (name) => {
    const { projects } = resolutions.android.modules.find(({ packageName }) => packageName === name)
    const [{ sourceDir, modules }] = projects
    const segments = modules[0].classifier.split(".")

    const source = readFileSync(`${join(sourceDir, "src/main/java", ...segments)}.kt`, "utf8")

    expect(source).toContain(`package ${segments.slice(0, -1).join(".")}`)
    expect(source).toContain(`class ${segments.at(-1)} : Module()`)
    expect(source).toContain(`Name("${readRequiredModuleName(name)}")`)
  })

  it("compiles the equalizer against expo-audio's Media3 version", () => {
    const expectedVersion = readMedia3Version("node_modules/expo-audio/android/build.gradle")

    expect(expectedVersion).toBeDefined()
    expect(readMedia3Version("modules/equalizer/android/build.gradle")).toBe(expectedVersion)
  })
})

describe("iOS", () => {
  it.each(["backup-exclusion", "equalizer", "waveform-decoder"])(
    "links %s to a Swift module class",
    (name) => {
      const { pods, modules } = resolutions.apple.modules.find(
        ({ packageName }) => packageName === name
      )
      const className = modules[0].class

      const source = readFileSync(join(pods[0].podspecDir, `${className}.swift`), "utf8")

      expect(source).toContain(`public final class ${className}: Module`)
      expect(source).toContain(`Name("${readRequiredModuleName(name)}")`)
    }
  )
})
