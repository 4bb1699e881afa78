import { memo, type ReactElement } from "react"
import Svg, { Path } from "react-native-svg"

import { createTilePath, TILE_WIDTH } from "../../waveform"

const TILE_HEIGHT = 40

interface WaveformTileProps {
  peaks: Uint8Array
  tileIndex: number
}

export const WaveformTile = memo(function WaveformTile({
  peaks,
  tileIndex,
}: WaveformTileProps): ReactElement {
  return (
    <Svg
      testID="waveform-tile"
      width={TILE_WIDTH}
      height={TILE_HEIGHT}
      style={{ position: "absolute", bottom: 2, left: tileIndex * TILE_WIDTH }}
    >
      <Path
        d={createTilePath(peaks, tileIndex, TILE_HEIGHT)}
        stroke="#ffffff"
        strokeOpacity={0.38}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </Svg>
  )
})
