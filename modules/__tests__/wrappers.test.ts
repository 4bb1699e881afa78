import { beforeEach, describe, expect, it, vi } from "vitest"

import { excludeFromBackup } from "../backup-exclusion"
import { createNativeEqualizer } from "../equalizer"
import { decodePeaks } from "../waveform-decoder"

const { platform, requireNativeModule } = vi.hoisted(() => ({
  platform: { OS: "ios" },
  requireNativeModule: vi.fn(),
}))
vi.mock("expo", () => ({ requireNativeModule }))
vi.mock("react-native", () => ({ Platform: platform }))

const FLAT_DB = Array.from({ length: 10 }, () => 0)

beforeEach(() => {
  platform.OS = "ios"
  requireNativeModule.mockReset()
})

describe("the equalizer", () => {
  it("keeps invalid gains from reaching native code", async () => {
    const setBandGains = vi.fn()
    requireNativeModule.mockReturnValue({ setBandGains })

    await expect(createNativeEqualizer().setBandGains([0])).rejects.toThrow(RangeError)

    expect(setBandGains).not.toHaveBeenCalled()
  })

  it("rejects when the native attach throws synchronously", async () => {
    const attach = () => {
      throw new Error("playlist was released")
    }
    requireNativeModule.mockReturnValue({ attach })

    await expect(createNativeEqualizer().attach({})).rejects.toThrow("playlist was released")
  })

  it.each([
    { os: "android", gainDb: 3, expectedMs: 43 },
    { os: "android", gainDb: 0, expectedMs: 0 },
    { os: "ios", gainDb: 3, expectedMs: 0 },
  ])(
    "reports $expectedMs ms of latency on $os with a band at $gainDb dB",
    ({ os, gainDb, expectedMs }) => {
      platform.OS = os

      expect(createNativeEqualizer().getLatencyMs(FLAT_DB.with(0, gainDb))).toBe(expectedMs)
    }
  )
})

describe("decodePeaks", () => {
  it.each([0, -1, NaN, 1001])("rejects a peaksPerSecond of %d", async (peaksPerSecond) => {
    await expect(decodePeaks("file:///song.mp3", peaksPerSecond)).rejects.toThrow(RangeError)
  })
})

describe("excludeFromBackup", () => {
  it("passes the directory to the native module on iOS", async () => {
    const nativeModule = { excludeFromBackup: vi.fn() }
    requireNativeModule.mockReturnValue(nativeModule)

    await excludeFromBackup("file:///audio/")

    expect(nativeModule.excludeFromBackup).toHaveBeenCalledWith("file:///audio/")
  })

  it("needs no native module on Android", async () => {
    platform.OS = "android"

    await excludeFromBackup("file:///audio/")

    expect(requireNativeModule).not.toHaveBeenCalled()
  })
})
