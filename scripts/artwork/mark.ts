/**
 * The Utaori mark: two beamed sixteenth notes whose stems and beams interlace as warp and weft,
 * forming the 井桁 (igeta) motif of kasuri cloth. Coordinates are relative to the canvas center.
 */

const BRAND_BLUE = "#2563eb"
const STROKE_WIDTH = 70
const CROSSING_GAP = 18
const STEM_XS = [-96, 118] as const
const BEAM_YS = [-176, -32] as const

function drawStem(x: number): string {
  const headRadius = 88
  return `<path d="M${x} -266V216" stroke="#fff" stroke-width="${STROKE_WIDTH}" stroke-linecap="round"/>
    <ellipse cx="${x + STROKE_WIDTH / 2 - headRadius}" cy="216" rx="${headRadius}" ry="76" fill="#fff"/>`
}

function drawBeam(y: number): string {
  return `<path d="M${STEM_XS[0] - 92} ${y}H${STEM_XS[1] + 92}" stroke="#fff" stroke-width="${STROKE_WIDTH}" stroke-linecap="round"/>`
}

/** Masks the lower stroke on both sides of the upper stroke. */
function drawCrossingGaps(x: number, y: number, isStemAbove: boolean): string {
  const offset = (STROKE_WIDTH + CROSSING_GAP) / 2
  const extent = STROKE_WIDTH / 2 + 1
  return `<path transform="translate(${x} ${y}) rotate(${isStemAbove ? 0 : 90})"
    d="M${-offset} ${-extent}V${extent}M${offset} ${-extent}V${extent}" stroke="#000" stroke-width="${CROSSING_GAP}"/>`
}

export function drawMark({ scale, isOpaque }: { scale: number; isOpaque: boolean }): string {
  const canvas = `x="-512" y="-512" width="1024" height="1024"`
  const gaps = STEM_XS.flatMap((x, stemIndex) =>
    BEAM_YS.map((y, beamIndex) => drawCrossingGaps(x, y, stemIndex === beamIndex))
  )
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="-512 -512 1024 1024">
    ${isOpaque ? `<rect ${canvas} fill="${BRAND_BLUE}"/>` : ""}
    <mask id="gaps" maskUnits="userSpaceOnUse" ${canvas}><rect ${canvas} fill="#fff"/>${gaps.join("")}</mask>
    <g transform="scale(${scale}) skewY(-11)">
      <g mask="url(#gaps)">${STEM_XS.map(drawStem).join("")}${BEAM_YS.map(drawBeam).join("")}</g>
    </g>
  </svg>`
}
