import { useThemeColor } from "heroui-native/hooks"
import type { ReactElement } from "react"
import Svg, { Line, Polygon, Polyline } from "react-native-svg"

import {
  BAND_FREQUENCIES_HZ,
  getResponseDb,
  MAX_GAIN_DB,
} from "../../../../modules/equalizer/bands"

const WIDTH = 350
const HALF_HEIGHT = 100
const POINT_SPACING = 5

/** Each band is one octave wide, with its center frequency under its slider. */
function getCurvePoints(bandsDb: readonly number[]): string {
  return Array.from({ length: WIDTH / POINT_SPACING + 1 }, (_, pointIndex) => {
    const x = pointIndex * POINT_SPACING
    const octave = (x / WIDTH) * BAND_FREQUENCIES_HZ.length - 0.5
    const gainDb = getResponseDb(bandsDb, BAND_FREQUENCIES_HZ[0] * 2 ** octave)
    return `${x},${(-gainDb / MAX_GAIN_DB) * HALF_HEIGHT}`
  }).join(" ")
}

export function ResponseCurve({ bandsDb }: { bandsDb: readonly number[] }): ReactElement {
  const [accentColor, mutedColor] = useThemeColor(["accent", "muted"])
  const points = getCurvePoints(bandsDb)
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 ${-HALF_HEIGHT} ${WIDTH} ${2 * HALF_HEIGHT}`}
      preserveAspectRatio="none"
    >
      <Line
        x1={0}
        x2={WIDTH}
        y1={0}
        y2={0}
        stroke={mutedColor}
        strokeOpacity={0.5}
        strokeDasharray="3 4"
      />
      <Polygon points={`0,0 ${points} ${WIDTH},0`} fill={accentColor} fillOpacity={0.16} />
      <Polyline
        points={points}
        fill="none"
        stroke={accentColor}
        strokeOpacity={0.6}
        strokeWidth={2}
      />
    </Svg>
  )
}
