import MinusSignIcon from "@hugeicons/core-free-icons/MinusSignIcon"
import PlusSignIcon from "@hugeicons/core-free-icons/PlusSignIcon"
import type { ReactElement } from "react"
import { View } from "react-native"

import { snapToRange } from "@/lib/value-range"

import { IconButton } from "./icon-button"
import { Slider, type SliderProps } from "./slider"

interface StepperSliderProps extends SliderProps {
  decrementLabel: string
  incrementLabel: string
}

/** A slider between two buttons that move it by one step. */
export function StepperSlider({
  decrementLabel,
  incrementLabel,
  ...sliderProps
}: StepperSliderProps): ReactElement {
  const { range, value, onChange } = sliderProps
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon={MinusSignIcon}
        size={20}
        label={decrementLabel}
        className="bg-default"
        disabled={value <= range.min}
        onPress={() => onChange(snapToRange(value - range.step, range))}
      />
      <Slider {...sliderProps} />
      <IconButton
        icon={PlusSignIcon}
        size={20}
        label={incrementLabel}
        className="bg-default"
        disabled={value >= range.max}
        onPress={() => onChange(snapToRange(value + range.step, range))}
      />
    </View>
  )
}
