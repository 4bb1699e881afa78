import { drawSparkle, HORIZON_Y, repeatShape } from "./cover-scenery"
import { createRandom } from "./random"

const BODY_COLOR = "#150d52"
const WINDOW_COLOR = "#ffd76e"

function getRailY(x: number): number {
  return HORIZON_Y - 70 - 0.2 * x - 0.00031 * x * x
}

/** Positions `shape`, whose origin is its bottom center, on the rail at `x`. */
function placeOnRail(x: number, scale: number, shape: string): string {
  const angleDegrees = (Math.atan(getRailY(x + 0.5) - getRailY(x - 0.5)) * 180) / Math.PI
  return `<g transform="translate(${x} ${getRailY(x) - 2}) rotate(${angleDegrees}) scale(${scale})" fill="${BODY_COLOR}">${shape}</g>`
}

function drawWheel(x: number, radius: number): string {
  return `<circle cx="${x}" cy="${-radius}" r="${radius}"/><circle cx="${x}" cy="${-radius}" r="${radius / 5}" fill="${WINDOW_COLOR}"/>`
}

function drawCarriage(): string {
  const windows = repeatShape(
    5,
    (index) => `<rect x="${-51 + index * 22}" y="-49" width="14" height="19" rx="3"/>`
  )
  return `<path d="M-62-12v-43h-3q2-10 16-10h98q14 0 16 10h-3v43zM-72-19H72v4H-72zM-40-69h80v5h-80z"/>
    ${[-46, -29, 29, 46].map((x) => drawWheel(x, 7.5)).join("")}
    <g fill="${WINDOW_COLOR}"><g filter="url(#blur)">${windows}</g>${windows}<path d="M-62-24H62v1.4H-62z" opacity=".7"/></g>`
}

function drawLocomotive(): string {
  const random = createRandom(51_001)
  const steam = repeatShape(
    90,
    (index) =>
      `<circle cx="${47 - index ** 1.3 * 1.05}" cy="${-88 - Math.sqrt(index) * 6.5 + (random() - 0.5) * index * 0.35}"
      r="${5 + Math.sqrt(index) * (0.9 + random() * 1.3)}" opacity="${0.75 * (1 - index / 90) ** 2}"/>`
  )
  return `<g fill="#fff">${steam}</g>
    <path d="M72-50 400-118V14L72-42z" fill="url(#headlight)" filter="url(#blur)"/>
    <path d="M-68-14v-54h-6q2-8 14-8h32q10 0 12 8h-6v12H58q14 2 14 18 0 12-6 16L86-3H60v-11z"/>
    <path d="M41-54l-1-16-5-8v-5h24v5l-5 8-1 16zM6-54v-6q10-16 20 0v6zM-12-54v-12h5v12z"/>
    ${[-46, -12, 22].map((x) => drawWheel(x, 15)).join("")}${drawWheel(50, 8)}
    <g fill="${WINDOW_COLOR}"><rect x="-58" y="-63" width="25" height="21" rx="3"/>
      <path d="M-46-16H22v2h-68zM-2-56h1.4v24H-2zM32-56h1.4v24H32z"/></g>
    ${drawSparkle(76, -46, 13)}`
}

export function drawTrain(): string {
  const random = createRandom(90_007)
  const rail = `M0 ${getRailY(0)}${repeatShape(65, (index) => `L${index * 16} ${getRailY(index * 16)}`)}`
  const particles = repeatShape(520, () => {
    const x = random() * 1024
    const distance = random() ** 2.6
    return `<circle cx="${x}" cy="${getRailY(x) + 3 + distance * 70}" r="${0.5 + random() ** 2 * 1.7}" opacity="${1 - distance * 0.8}"/>`
  })
  return `<g fill="none">
      <path d="${rail}" stroke="#ff9d5c" stroke-width="12" filter="url(#blur)"/>
      <path d="${rail}" transform="translate(0 5)" stroke="#ffc27a" stroke-width="9" stroke-dasharray="2.5 11"/>
      <path d="${rail}" stroke="#fff6d6" stroke-width="3.5"/>
    </g>
    <g fill="#ffeab0">${particles}</g>
    ${placeOnRail(204, 0.76, drawCarriage())}${placeOnRail(308, 0.85, drawCarriage())}
    ${placeOnRail(421, 0.94, drawCarriage())}${placeOnRail(542, 1.04, drawCarriage())}
    ${placeOnRail(677, 1.16, drawLocomotive())}`
}
