import { readdirSync, readFileSync } from "node:fs"
import { join } from "node:path"
import { describe, expect, it } from "vitest"

import { findSyntaxErrors } from "../find-syntax-errors"

const modulePaths = readdirSync("modules", { recursive: true, encoding: "utf8" })
  .filter((path) => !path.includes(join("android", "build")))
  .map((path) => join("modules", path))
const patchedPaths = readdirSync("patches").flatMap(
  (name) => readFileSync(join("patches", name), "utf8").match(/(?<=^\+\+\+ b\/).+/gm) ?? []
)

describe.each([
  { language: "kotlin", extension: ".kt", keyword: "fun" },
  { language: "swift", extension: ".swift", keyword: "func" },
] as const)("$language syntax", ({ language, extension, keyword }) => {
  const paths = [...modulePaths, ...patchedPaths].filter((path) => path.endsWith(extension))

  it("covers the local modules and the patched library", () => {
    expect(paths).toContainEqual(expect.stringContaining(`EqualizerModule${extension}`))
    expect(paths).toContainEqual(expect.stringContaining(`AudioPlaylist${extension}`))
  })

  describe.each(paths)("%s", (path) => {
    const source = readFileSync(path, "utf8")

    it("has no syntax errors", () => {
      expect(findSyntaxErrors(language, source)).toEqual([])
    })

    it("is rejected without its last closing brace", () => {
      expect(findSyntaxErrors(language, source.replace(/\}([^}]*)$/, "$1"))).not.toEqual([])
    })
  })

  it.each([
    { defect: "an unclosed argument list", body: "print(1" },
    { defect: "an unterminated string", body: 'print("text)' },
    { defect: "an assignment without a value", body: "var count =" },
  ])("rejects $defect", ({ body }) => {
    expect(findSyntaxErrors(language, `${keyword} main() {\n  ${body}\n}\n`)).not.toEqual([])
  })
})
