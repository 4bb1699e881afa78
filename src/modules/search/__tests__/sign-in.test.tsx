import { screen } from "@testing-library/react-native"

import {
  getSearchInput,
  launchSignedIn,
  openResult,
  pressAndLayOut,
} from "../../../../dev/testing/online-app"
import {
  advanceTime,
  createPhoneServices,
  launchApp,
  launchPlayer,
  press,
} from "../../../../dev/testing/render-app"
import { seedTrack } from "../../../../dev/testing/seed"
import { connectTestApi } from "../../../../dev/testing/test-api"

it("acceptance 10: Search shows the sign-in card, and local playback still works", async () => {
  const services = createPhoneServices()
  await seedTrack(services, "kite")
  await launchPlayer(services, ["kite"])

  await press("Search", "tab")
  await press("Play")
  await advanceTime(500)

  expect(screen.getByRole("button", { name: "Sign in with Google" })).toBeOnTheScreen()
  expect(screen.getByRole("button", { name: "Sign in with Apple" })).toBeOnTheScreen()
  expect(services.audioEngine.playlist.currentTime).toBeGreaterThan(0)
})

it("keeps the query from Find online across the sign-in", async () => {
  const services = createPhoneServices()
  connectTestApi(services).chooseAccount("Aoi")
  await seedTrack(services, "kite", { title: "Two Clocks (Live)", artist: "June" })
  await launchApp(services, "/search?trackId=kite")

  await pressAndLayOut("Sign in with Apple")

  expect(getSearchInput()).toHaveDisplayValue("Two Clocks June")
})

it.each([
  ["cancelled", async () => null, /canceled or refused/],
  ["failed", () => Promise.reject(new Error("temporarily_unavailable")), /Couldn’t sign in/],
])(
  "shows a message after a %s sign-in",
  async (_outcome, requestAuthorization, expectedMessage) => {
    await launchApp({ ...createPhoneServices(), requestAuthorization }, "/search")

    await press("Sign in with Google")

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
    expect(screen.getByRole("button", { name: "Sign in with Google" })).toBeEnabled()
  }
)

it("returns from the preview to the sign-in card on a 401", async () => {
  const { api } = await launchSignedIn()
  api.setFault({ kind: "unauthorized", pathPrefix: "/lyrics/r1/file" })

  await openResult("Sample")

  expect(screen.getByText(/You’ve been signed out/)).toBeOnTheScreen()
  expect(screen.getByRole("button", { name: "Sign in with Google" })).toBeOnTheScreen()
})

it("starts without waiting for the server", async () => {
  const { session } = await launchSignedIn(
    "/settings",
    async ({ api }) => void api.delayResponses("GET")
  )

  expect(screen.getByText(`@${session.handle}`)).toBeOnTheScreen()
})

it("says that online features are not set up in a build without a server", async () => {
  await launchApp({ ...createPhoneServices(), serverConfig: null }, "/search")

  expect(screen.getByText("Online features aren’t set up")).toBeOnTheScreen()
})
