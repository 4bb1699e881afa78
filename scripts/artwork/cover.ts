import { METADATA } from "../sample-song/score"
import { drawCloudLayer, drawMoon, drawSea, drawSky, drawStation, HORIZON_Y } from "./cover-scenery"
import { drawTrain } from "./cover-train"

function drawStops(colors: string[]): string {
  return colors
    .map((color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`)
    .join("")
}

function defineVerticalGradient(
  id: string,
  topY: number,
  bottomY: number,
  colors: string[]
): string {
  return `<linearGradient id="${id}" gradientUnits="userSpaceOnUse" x2="0" y1="${topY}" y2="${bottomY}">${drawStops(colors)}</linearGradient>`
}

const DEFINITIONS = `
  ${defineVerticalGradient("sky", 0, HORIZON_Y, ["#080c4e", "#0f1578", "#1d1c9e", "#4420b4", "#8a25b8", "#e23f9c", "#ff9f78"])}
  ${defineVerticalGradient("sea", HORIZON_Y, 1024, ["#a530ad", "#4a1da8", "#1e1580", "#0b0c4c"])}
  ${defineVerticalGradient("moon", -196, 196, ["#fffbe6", "#ffe6a6", "#ffab86"])}
  ${defineVerticalGradient("far-cloud", 520, HORIZON_Y, ["#ff9ac0", "#c840b4", "#f0629c"])}
  ${defineVerticalGradient("middle-cloud", 600, HORIZON_Y, ["#a848dc", "#7a26bc", "#b835ac"])}
  ${defineVerticalGradient("near-cloud", 680, HORIZON_Y, ["#5a2cc8", "#5a1fa8"])}
  ${defineVerticalGradient("lamplight", 770, 900, ["#ffe3a8b0", "#ffb98a20"])}
  <linearGradient id="headlight">${drawStops(["#fff6d6e0", "#ffe3a880", "#ffc0c030", "#ffa0e00c", "#ffa0e000"])}</linearGradient>
  <radialGradient id="glow">${drawStops(["#ffeab0", "#ffd09040", "#ffd09000"])}</radialGradient>
  <radialGradient id="halo">${drawStops(["#ffc0a0", "#ffb0a0c0", "#ff8fb878", "#c45cf028", "#8a4cff00"])}</radialGradient>
  <clipPath id="outside-lettering"><path clip-rule="evenodd" d="M0 0h1024v1024H0zM78 76h92v406H78zM668 62h304v30H668z"/></clipPath>
  <filter id="blur" x="-30%" y="-80%" width="160%" height="260%"><feGaussianBlur stdDeviation="5"/></filter>
  <filter id="nebula" x="-20%" y="-100%" width="140%" height="300%" color-interpolation-filters="sRGB">
    <feGaussianBlur stdDeviation="36" result="blurred"/>
    <feTurbulence type="fractalNoise" baseFrequency=".012" numOctaves="5" seed="8"/>
    <feComponentTransfer result="noise"><feFuncA type="linear" slope="1.7" intercept="-.1"/></feComponentTransfer>
    <feComposite in="blurred" in2="noise" operator="in"/>
  </filter>`

function drawTitle(): string {
  const characters = [...METADATA.title].map(
    (character, index) => `<text x="124" y="${158 + index * 104}">${character}</text>`
  )
  return `<g font-family="Noto Serif CJK JP" fill="#fff8e7">
    <g font-size="92" font-weight="700" text-anchor="middle">${characters.join("")}</g>
    <text x="964" y="84" font-size="19" font-weight="700" letter-spacing="7" text-anchor="end">${METADATA.artist.toUpperCase()}</text>
  </g>`
}

export function drawCover(): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">
    <defs>${DEFINITIONS}</defs>
    ${drawSky()}${drawMoon()}
    ${drawCloudLayer(31_013, 175, "far-cloud")}
    ${drawCloudLayer(42_017, 118, "middle-cloud")}
    ${drawCloudLayer(63_029, 52, "near-cloud")}
    ${drawSea()}${drawTrain()}${drawStation()}${drawTitle()}
  </svg>`
}
