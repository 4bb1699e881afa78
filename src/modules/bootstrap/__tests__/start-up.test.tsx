import { screen } from "@testing-library/react-native"

import { createPhoneServices, launchApp, press } from "../../../../dev/testing/render-app"

it("keeps the UI language after a restart", async () => {
  const services = await launchApp(createPhoneServices(), "/settings")
  await press(/Language/)
  await press("日本語", "radio")

  await launchApp(services)

  expect(screen.getByRole("tab", { name: "ライブラリ" })).toBeOnTheScreen()
})

it("shows a setting that cannot be saved", async () => {
  const services = await launchApp(createPhoneServices(), "/settings")
  jest.spyOn(services.storage, "setItem").mockRejectedValue(new Error("database or disk is full"))

  await press(/Furigana/, "switch")

  expect(screen.getAllByText(/Couldn’t save/)[0]).toBeOnTheScreen()
})

describe("an unreadable record", () => {
  async function launchWithUnreadableRecord(key) {
    const services = createPhoneServices()
    await services.storage.setItem(key, "{")
    return launchApp(services)
  }

  it("is reported at launch", async () => {
    await launchWithUnreadableRecord("setting:theme")

    expect(screen.getAllByText("1 saved item couldn’t be read")[0]).toBeOnTheScreen()
  })

  it.each(["setting:theme", "track:sample"])(
    "at %s is not overwritten by a default",
    async (key) => {
      const { storage } = await launchWithUnreadableRecord(key)

      expect(await storage.getItem(key)).toBe("{")
    }
  )
})

it("recovers from a start-up failure through the error screen", async () => {
  // React logs the error that the boundary catches.
  const logError = jest.spyOn(console, "error").mockImplementation(() => {})
  const services = createPhoneServices()
  const getAllKeys = jest
    .spyOn(services.storage, "getAllKeys")
    .mockRejectedValue(new Error("database is locked"))
  await launchApp(services)
  getAllKeys.mockRestore()
  logError.mockRestore()

  await press("Restart Utaori")

  expect(await screen.findByRole("tab", { name: "Library" })).toBeOnTheScreen()
})
