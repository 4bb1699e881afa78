import type { ReactElement } from "react"
import { View } from "react-native"

import { formatSignedNumber } from "@/lib/format"
import { Slider } from "@/ui/slider"
import { Text } from "@/ui/text"

import { BAND_FREQUENCIES_HZ, MAX_GAIN_DB } from "../../../../modules/equalizer/bands"
import { ResponseCurve } from "./response-curve"

const GAIN_RANGE_DB = { min: -MAX_GAIN_DB, max: MAX_GAIN_DB, step: 1 }

function formatFrequency(frequencyHz: number): string {
  return frequencyHz < 1000 ? String(Math.floor(frequencyHz)) : `${frequencyHz / 1000}k`
}

function LabelRow({ labels }: { labels: string[] }): ReactElement {
  return (
    <View aria-hidden className="flex-row">
      {labels.map((label, bandIndex) => (
        <Text
          key={bandIndex}
          maxFontSizeMultiplier={1.1}
          className="flex-1 text-center text-[11px] leading-4 font-medium text-muted tabular-nums"
        >
          {label}
        </Text>
      ))}
    </View>
  )
}

export function BandSliders({
  bandsDb,
  onChange,
}: {
  bandsDb: number[]
  onChange: (bandsDb: number[]) => void
}): ReactElement {
  return (
    <View className="gap-1">
      <LabelRow labels={bandsDb.map(formatSignedNumber)} />
      <View className="h-56 flex-row">
        <View className="absolute inset-x-0 inset-y-2.75">
          <ResponseCurve bandsDb={bandsDb} />
        </View>
        {BAND_FREQUENCIES_HZ.map((frequencyHz, bandIndex) => {
          const gainDb = bandsDb[bandIndex] ?? 0
          return (
            <Slider
              key={frequencyHz}
              isVertical
              label={`${Math.floor(frequencyHz)} Hz`}
              range={GAIN_RANGE_DB}
              origin={0}
              value={gainDb}
              valueText={`${formatSignedNumber(gainDb)} dB`}
              onChange={(newGainDb) =>
                onChange(
                  bandsDb.map((oldGainDb, index) => (index === bandIndex ? newGainDb : oldGainDb))
                )
              }
            />
          )
        })}
      </View>
      <LabelRow labels={BAND_FREQUENCIES_HZ.map(formatFrequency)} />
    </View>
  )
}
