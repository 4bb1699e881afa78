import { createRandom } from "./random"

export const HORIZON_Y = 770
const GALAXY_TRANSFORM = "translate(400 210) rotate(-38)"
const MOON = { x: 640, y: 372, radius: 196 }

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join("")
}

export function drawSparkle(x: number, y: number, radius: number): string {
  return `<g transform="translate(${x} ${y}) scale(${radius})">
    <circle r="1.3" fill="url(#glow)" opacity=".55"/>
    <path d="M0-1Q.09-.09 1 0Q.09.09 0 1Q-.09.09-1 0Q-.09-.09 0-1" fill="#fffbe8"/></g>`
}

export function drawSky(): string {
  const random = createRandom(20_011)
  const fieldStars = repeatShape(
    420,
    () =>
      `<circle cx="${random() * 1024}" cy="${random() ** 1.4 * 600}" r="${0.5 + random() ** 4 * 1.9}" opacity="${0.35 + random() * 0.65}"/>`
  )
  const galaxyStars = repeatShape(
    1500,
    () =>
      `<circle cx="${random() * 1200 - 600}" cy="${(random() + random() + random() - 1.5) * 120}" r="${0.4 + random() ** 3}" opacity="${0.2 + random() * 0.7}"/>`
  )
  return `<rect width="1024" height="${HORIZON_Y}" fill="url(#sky)"/>
    <g transform="${GALAXY_TRANSFORM}">
      <g filter="url(#nebula)">
        <ellipse rx="640" ry="110" fill="#2f5bff" opacity=".55"/>
        <ellipse cx="60" rx="420" ry="46" fill="#5ad1ff" opacity=".5"/>
        <ellipse cx="-300" cy="20" rx="260" ry="56" fill="#d65cff" opacity=".5"/>
      </g>
    </g>
    <g clip-path="url(#outside-lettering)" fill="#fff">
      <g transform="${GALAXY_TRANSFORM}" fill="#e4f1ff">${galaxyStars}</g>${fieldStars}
    </g>
    ${drawSparkle(318, 128, 20)}${drawSparkle(560, 96, 12)}${drawSparkle(936, 468, 16)}${drawSparkle(286, 402, 11)}`
}

export function drawMoon(): string {
  return `<g transform="translate(${MOON.x} ${MOON.y})">
    <circle r="${MOON.radius * 2}" fill="url(#halo)"/>
    <circle r="${MOON.radius}" fill="url(#moon)"/>
    <g fill="#f59a78" opacity=".2" filter="url(#blur)">
      <ellipse cx="-70" cy="-92" rx="52" ry="40"/><circle cx="-118" cy="-22" r="28"/>
      <circle cx="18" cy="-128" r="20"/><ellipse cx="92" cy="96" rx="46" ry="38"/><circle cx="18" cy="150" r="17"/>
    </g></g>`
}

/** Draws a cumulus layer that is `edgeHeight` high at the canvas edges and flat below the moon. */
export function drawCloudLayer(seed: number, edgeHeight: number, gradientId: string): string {
  const random = createRandom(seed)
  const circles = repeatShape(900, () => {
    const x = random() * 1120 - 48
    const height =
      edgeHeight *
      Math.min(1, Math.abs(x - 590) / 480) ** 1.7 *
      (0.9 + 0.1 * Math.sin(x / 44 + seed))
    const altitude = random()
    const radius = 5 + height * (0.08 + random() * 0.11) * (1.55 - altitude)
    return `<circle cx="${x}" cy="${HORIZON_Y - height * altitude}" r="${radius}"/>`
  })
  return `<g fill="url(#${gradientId})">${circles}</g>`
}

export function drawSea(): string {
  const random = createRandom(77_003)
  function drawRipple(centerX: number, spread: number, color: string): string {
    const depth = random() ** 1.7
    const x = centerX + (random() + random() - 1) * spread * (0.75 + depth * 0.6)
    return `<ellipse cx="${x}" cy="${HORIZON_Y + 3 + depth * 250}" rx="${(8 + random() * 34) * (0.6 + depth)}"
      ry="${0.6 + depth * 1.7}" fill="${color}" opacity="${(0.3 + random() * 0.6) * (1 - depth * 0.85)}"/>`
  }
  return `<rect y="${HORIZON_Y}" width="1024" height="${1024 - HORIZON_Y}" fill="url(#sea)"/>
    <ellipse cx="${MOON.x}" cy="${HORIZON_Y + 20}" rx="330" ry="110" fill="url(#halo)" opacity=".7"/>
    ${repeatShape(240, () => drawRipple(512, 800, "#6d5cff"))}
    ${repeatShape(130, () => drawRipple(MOON.x, 300, "#ff6fae"))}
    ${repeatShape(150, () => drawRipple(MOON.x, 130, "#ffe3a8"))}`
}

export function drawStation(): string {
  const pier = `<path d="M0 900H404V914H0Z"/>${repeatShape(7, (index) => `<rect x="${20 + index * 60}" y="912" width="9" height="44"/>`)}`
  const shelter = `<path d="M0 756H128L164 786V792H0Z"/><path d="M22 790h7v110h-7zM122 790h7v110h-7zM42 868h68v5H42zM42 852h68v10H42zM47 856h4v44h-4zM101 856h4v44h-4z"/>`
  const lamp = `<path d="M206 900V764q0-22 22-22t22 18" fill="none" stroke="#0b0833" stroke-width="5"/><path d="M235 770q15-22 30 0z"/>`
  const couple = `<circle cx="292" cy="807" r="10.5"/>
    <path d="M288 815h8v5q10 2 11 10l13 27-4 3-12-20 1 23h-3l-1 37h-7l-2-34-2 34h-7l-1-37h-3v-4h-4l2-30q1-7 11-9z"/>
    <circle cx="342" cy="816" r="9.5"/><path d="M333 815q-1 14-13 18 14 4 26-5z"/>
    <path d="M339 823h7v5l5 1 19-21 3 3-20 27-2 8 8 30-10 2-1 22h-5l-1-21h-2l-1 21h-5l-1-22-12-4 13-27-1-5-13 18-4-3 16-26 7-3z"/>`
  return `<path d="M241 770h18l84 130H164z" fill="url(#lamplight)"/>
    <circle cx="250" cy="772" r="62" fill="url(#glow)"/><circle cx="250" cy="771" r="7" fill="#fffbe8"/>
    <g fill="#0b0833">${pier}${shelter}${lamp}${couple}
      <g transform="translate(0 1912) scale(1 -1)" opacity=".4" filter="url(#blur)">${pier}</g>
    </g>
    <path d="M160 900H404" stroke="#ffc98a" stroke-width="1.5" opacity=".8"/>`
}
