import { type ReactElement, useState } from "react"
import { View, type ViewStyle } from "react-native"
import { GestureDetector, usePanGesture } from "react-native-gesture-handler"
import { cn } from "tailwind-variants"

import { getRangeFraction, snapToRange, type ValueRange } from "@/lib/value-range"

import { getAdjustableProps } from "./accessibility"

const THUMB_SIZE = 22

export interface SliderProps {
  label: string
  range: ValueRange
  /** The neutral value. The fill extends from it to `value`. */
  origin: number
  value: number
  valueText: string
  onChange: (value: number) => void
  isVertical?: boolean
}

/** HeroUI Native's slider fills only from its minimum, and a screen reader cannot adjust it. */
export function Slider({
  label,
  range,
  origin,
  value,
  valueText,
  onChange,
  isVertical,
}: SliderProps): ReactElement {
  const [length, setLength] = useState(0)
  const valueFraction = getRangeFraction(value, range)
  const originFraction = getRangeFraction(origin, range)

  function changeValue(requestedValue: number): void {
    const snappedValue = snapToRange(requestedValue, range)
    if (snappedValue !== value) onChange(snappedValue)
  }

  function handleTouch({ x, y }: { x: number; y: number }): void {
    const fraction = ((isVertical ? length - y : x) - THUMB_SIZE / 2) / (length - THUMB_SIZE)
    changeValue(range.min + fraction * (range.max - range.min))
  }

  function getSpanStyle(firstFraction: number, secondFraction: number): ViewStyle {
    const start = `${Math.min(firstFraction, secondFraction) * 100}%` as const
    const size = `${Math.abs(firstFraction - secondFraction) * 100}%` as const
    return isVertical
      ? { left: 0, right: 0, bottom: start, height: size }
      : { top: 0, bottom: 0, left: start, width: size }
  }

  const panGesture = usePanGesture({
    minDistance: 0,
    runOnJS: true,
    onBegin: handleTouch,
    onUpdate: handleTouch,
  })

  return (
    <GestureDetector gesture={panGesture}>
      <View
        {...getAdjustableProps(label, valueText, (direction) =>
          changeValue(value + direction * range.step)
        )}
        className={cn("flex-1 justify-center p-2.75", isVertical ? "flex-row" : "min-h-11")}
        onLayout={({ nativeEvent: { layout } }) =>
          setLength(isVertical ? layout.height : layout.width)
        }
      >
        <View className={cn("rounded-full bg-foreground/12", isVertical ? "w-1" : "h-1.5")}>
          <View
            style={getSpanStyle(originFraction, originFraction)}
            className="absolute items-center justify-center"
          >
            {!isVertical && <View className="h-4 w-0.5 rounded-full bg-muted" />}
          </View>
          <View
            style={getSpanStyle(originFraction, valueFraction)}
            className="absolute bg-accent"
          />
          <View
            style={getSpanStyle(valueFraction, valueFraction)}
            className="absolute items-center justify-center"
          >
            <View
              style={{ width: THUMB_SIZE, height: THUMB_SIZE }}
              className="rounded-full border-3 border-accent bg-white"
            />
          </View>
        </View>
      </View>
    </GestureDetector>
  )
}
