import { readFileSync } from "node:fs"
import { expect, it } from "vitest"

import { dependencies } from "../../package.json"

const licenses = readFileSync("assets/generated/licenses.jsonl", "utf8")
  .split("\n")
  .map((line) => JSON.parse(line))
const licensesByName = new Map(licenses.map((license) => [license.name, license]))

it("lists every dependency of the app", () => {
  const names = Object.keys(dependencies).filter((name) => !name.startsWith("@utaori/"))

  expect(names.filter((name) => !licensesByName.has(name))).toEqual([])
})

it("lists the dependencies of the app's workspace packages", () => {
  expect(licensesByName.get("encoding-japanese").text).toContain("Permission is hereby granted")
})

it("omits server and development dependencies", () => {
  expect(["fastify", "vitest"].filter((name) => licensesByName.has(name))).toEqual([])
})

it("includes the license of the font itself", () => {
  expect(licensesByName.get("@expo-google-fonts/inter").text).toContain("SIL OPEN FONT LICENSE")
})
