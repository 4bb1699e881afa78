import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { SPEED_RANGE } from "@/modules/settings-store/schema"
import { useSetting } from "@/modules/settings-store/use-setting"
import { Pill } from "@/ui/pill"
import { Sheet } from "@/ui/sheet"
import { showSheet } from "@/ui/sheet-store"
import { StepperSlider } from "@/ui/stepper-slider"
import { Text } from "@/ui/text"

const COMMON_SPEEDS = [0.5, 0.75, 1, 1.25, 1.5, 2]

function formatSpeed(speed: number): string {
  return `${speed}×`
}

function SpeedSheet(): ReactElement {
  const { t } = useTranslation()
  const [speed, setSpeed] = useSetting("speed")

  return (
    <Sheet title={t("playback.speed")}>
      <Text className="py-3 text-center text-5xl leading-14 font-bold tabular-nums">
        {speed.toFixed(2)}×
      </Text>
      <StepperSlider
        label={t("playback.speed")}
        decrementLabel={t("playback.slower")}
        incrementLabel={t("playback.faster")}
        range={SPEED_RANGE}
        origin={1}
        value={speed}
        valueText={formatSpeed(speed)}
        onChange={setSpeed}
      />
      <View className="mt-3 flex-row flex-wrap justify-center gap-x-1">
        {COMMON_SPEEDS.map((commonSpeed) => (
          <Pill
            key={commonSpeed}
            role="radio"
            label={formatSpeed(commonSpeed)}
            isSelected={commonSpeed === speed}
            onPress={() => setSpeed(commonSpeed)}
          />
        ))}
      </View>
    </Sheet>
  )
}

/** Shows the speed and opens the speed sheet. */
export function SpeedButton(): ReactElement {
  const { t } = useTranslation()
  const [speed] = useSetting("speed")
  return (
    <Pill
      label={formatSpeed(speed)}
      aria-label={`${t("playback.speed")} ${formatSpeed(speed)}`}
      isSelected={speed !== 1}
      onPress={() => showSheet(<SpeedSheet />)}
    />
  )
}
