/** Renders the app icons and the sample song's cover. See docs/sample-song.md. */
import { execFileSync } from "node:child_process"
import { writeFileSync } from "node:fs"
import { drawCover } from "./cover"
import { drawMark } from "./mark"

// Android's safe zone is a centered circle whose diameter is 66/108 of the canvas.
const ANDROID_ICON = { scale: 0.68, isOpaque: false }

const ICONS = {
  "icon.png": { scale: 1.04, isOpaque: true },
  "adaptive-icon.png": ANDROID_ICON,
  "monochrome-icon.png": ANDROID_ICON,
  "splash-icon.png": { scale: 1.2, isOpaque: false },
}

function rasterizeSvg(svg: string): Buffer {
  return execFileSync("rsvg-convert", { input: svg, maxBuffer: Infinity })
}

for (const [fileName, options] of Object.entries(ICONS)) {
  writeFileSync(`assets/images/${fileName}`, rasterizeSvg(drawMark(options)))
}

execFileSync(
  "ffmpeg",
  "-v error -y -i - -q:v 3 -pix_fmt yuvj444p assets/sample/cover.jpg".split(" "),
  {
    input: rasterizeSvg(drawCover()),
  }
)
