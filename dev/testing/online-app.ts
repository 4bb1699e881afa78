import { fireEvent, screen, within } from "@testing-library/react-native"

import { advanceTime, createPhoneServices, fireLayout, launchApp, press } from "./render-app"
import { connectTestApi } from "./test-api"

/** Lets requests finish, and gives each Legend List the size that it needs to show its rows. */
export async function layOutLists() {
  await advanceTime(100)
  for (const list of screen.queryAllByTestId(/^(result|preview|track-picker)-list$/))
    await fireLayout(list)
  await advanceTime(100)
}

/** Launches the app as Aoi. `prepare` runs first, to seed the phone or the server. */
export async function launchSignedIn(initialUrl = "/search", prepare = async (_app) => {}) {
  const services = createPhoneServices()
  const api = connectTestApi(services)
  const app = { services, api, session: await api.signInAs("Aoi") }
  await prepare(app)
  await launchApp(services, initialUrl)
  await layOutLists()
  return app
}

export async function pressAndLayOut(name, role = "button") {
  await press(name, role)
  await layOutLists()
}

export function getSearchInput() {
  return screen.getByPlaceholderText("Song title or artist")
}

export async function searchFor(query) {
  await fireEvent.changeText(getSearchInput(), query)
  await advanceTime(300)
  await layOutLists()
}

export function listResultTitles() {
  return screen
    .queryAllByTestId("result-row")
    .map((row) => within(row).getAllByText(/./)[0].props.children)
}

export async function openResult(title) {
  await searchFor(title)
  await pressAndLayOut(new RegExp(`^${title}`))
}
