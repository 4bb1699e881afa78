/** Renders the sample song's audio from score.ts. See docs/sample-song.md. */
import { execFileSync } from "node:child_process"
import { accessSync, mkdirSync, writeFileSync } from "node:fs"
import { INSTRUMENT_PARTS } from "./arrangement"
import { SAMPLE_RATE_HZ } from "./dsp"
import { encodeMidi } from "./midi"
import { mixSong } from "./mix"
import { renderVocals, VOCAL_PARTS } from "./vocals"

const SOUNDFONT_PATH = process.env.SOUNDFONT_PATH ?? "/usr/share/sounds/sf2/FluidR3_GM.sf2"
const STEM_DIRECTORY = "scripts/sample-song/dist"
const OUTPUT_DIRECTORY = "assets/sample"

// FluidSynth exits with status 0 when its soundfont is missing.
accessSync(SOUNDFONT_PATH)
mkdirSync(STEM_DIRECTORY, { recursive: true })

for (const [name, { program, notes }] of Object.entries(INSTRUMENT_PARTS)) {
  const basePath = `${STEM_DIRECTORY}/${name}`
  writeFileSync(`${basePath}.mid`, encodeMidi(program, notes))
  const options = `-niq --reverb=0 --chorus=0 --gain=1 -r ${SAMPLE_RATE_HZ} -T raw -O float`
  execFileSync("fluidsynth", [
    ...options.split(" "),
    "-F",
    `${basePath}.raw`,
    SOUNDFONT_PATH,
    `${basePath}.mid`,
  ])
}

for (const [name, phrases] of Object.entries(VOCAL_PARTS)) {
  writeFileSync(`${STEM_DIRECTORY}/${name}.raw`, renderVocals(phrases))
}

mixSong(STEM_DIRECTORY, `${OUTPUT_DIRECTORY}/cover.jpg`, `${OUTPUT_DIRECTORY}/song.mp3`)
