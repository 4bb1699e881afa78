import { clamp, round } from "es-toolkit/math"

export interface ValueRange {
  min: number
  max: number
  step: number
}

export function snapToRange(value: number, { min, max, step }: ValueRange): number {
  // Rounding removes the floating-point error of a fractional step: 23 × 0.05 is 1.1500000000000001.
  return round(clamp(min + Math.round((value - min) / step) * step, min, max), 6)
}

export function getRangeFraction(value: number, { min, max }: ValueRange): number {
  return (value - min) / (max - min)
}
