export const EQUALIZER_PRESETS = [
  { name: "flat", bandsDb: [0, 0, 0, 0, 0, 0, 0, 0, 0, 0] },
  { name: "vocal", bandsDb: [-3, -3, -2, 0, 2, 4, 4, 3, 1, -1] },
  { name: "bass", bandsDb: [6, 6, 4, 2, 0, 0, 0, 0, 0, 0] },
] as const

type PresetName = (typeof EQUALIZER_PRESETS)[number]["name"]

export function getPresetName(bandsDb: readonly number[]): PresetName | "custom" {
  const preset = EQUALIZER_PRESETS.find((candidate) =>
    candidate.bandsDb.every((gainDb, bandIndex) => gainDb === bandsDb[bandIndex])
  )
  return preset?.name ?? "custom"
}
