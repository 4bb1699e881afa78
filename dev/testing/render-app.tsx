import { act, fireEvent, screen } from "@testing-library/react-native"
import { renderRouter } from "expo-router/testing-library"
import { Platform } from "react-native"

import { stopApp } from "@/modules/bootstrap/use-running-app"
import { writePosition, writeQueue } from "@/modules/playback/repository"
import { ServicesContext } from "@/services/services"

import { createTestServices } from "./test-services"

afterEach(stopApp)

export function createPhoneServices() {
  return createTestServices(Platform.OS)
}

/** Advances the fake timers, and with them the audio and the animations. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs))
}

/** Mounts the screens without restarting the app, as a recreated Android activity does. */
export async function mountScreens(services, initialUrl = "/") {
  // renderRouter discards pending fake timers, and Reanimated would wait for their frames forever.
  if ("clock" in setTimeout) await advanceTime(100)
  await renderRouter("./src/app", {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  })
  await advanceTime(100)
  await advanceTime(100)
}

/** Launches the whole app. Calling it again with the same `services` simulates a restart. */
export async function launchApp(services = createPhoneServices(), initialUrl = "/") {
  if (!screen.isDetached) await screen.unmount()
  await stopApp()
  await mountScreens(services, initialUrl)
  return services
}

/** Launches the app on Now Playing, with the first of `trackIds` paused at `positionMs`. */
export async function launchPlayer(services, trackIds, positionMs = 0) {
  await writeQueue(services.storage, trackIds)
  await writePosition(services.storage, trackIds[0], positionMs)
  await launchApp(services, "/now-playing")
  await layOutLyricPanes()
}

/** Jest has no layout engine, so a view that waits for its size needs this event. */
export async function fireLayout(element, { width = 390, height = 600 } = {}) {
  // A list row is measured by the container that the list wraps around it.
  if (!element.props.onLayout) return fireLayout(element.parent, { width, height })
  await fireEvent(element, "layout", { nativeEvent: { layout: { x: 0, y: 0, width, height } } })
}

export async function layOutLyricPanes() {
  for (const pane of screen.queryAllByTestId("lyric-pane")) await fireLayout(pane)
  await advanceTime(50)
}

/** Presses a control and lets the resulting work finish. */
export async function press(name, role = "button") {
  await fireEvent.press(await screen.findByRole(role, { name }))
  await advanceTime(50)
}

/** Steps a slider as a screen reader does. A negative `stepCount` decrements. */
export async function adjustSlider(name, stepCount) {
  const actionName = stepCount > 0 ? "increment" : "decrement"
  for (let step = 0; step < Math.abs(stepCount); step++) {
    await fireEvent(screen.getByRole("adjustable", { name }), "accessibilityAction", {
      nativeEvent: { actionName },
    })
  }
}
