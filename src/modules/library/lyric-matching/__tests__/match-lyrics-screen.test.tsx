import { fireEvent, screen } from "@testing-library/react-native"

import { getTrack } from "@/modules/tracks/store"

import {
  advanceTime,
  createPhoneServices,
  fireLayout,
  launchApp,
  press,
} from "../../../../../dev/testing/render-app"
import { seedTrack } from "../../../../../dev/testing/seed"

const CONTENT = "[00:01.00]red"

async function layOutList(testId) {
  await fireLayout(screen.getByTestId(testId))
  await advanceTime(200)
}

async function chooseFiles(files) {
  const services = createPhoneServices()
  await seedTrack(services, "kite", { title: "Red Kite" })
  await seedTrack(services, "sea", { title: "Blue Sea" })
  await launchApp(services, "/match-lyrics")
  services.filePicker.nextFiles = files
  await press("Choose files")
  await layOutList("match-list")
}

async function openTrackPicker() {
  await chooseFiles([
    { name: "red kite (final).lrc", content: CONTENT },
    { name: "empty.lrc", content: "" },
  ])
  await press(/Choose track/)
  await layOutList("track-picker-list")
}

it("shows each file's track, or why it cannot be read", async () => {
  await chooseFiles([
    { name: "kite.lrc", content: CONTENT },
    { name: "sea.lrc", content: "" },
  ])

  const [matchedRow, invalidRow] = screen.getAllByTestId("match-row")
  expect(matchedRow).toHaveTextContent(/kite\.lrc.*Red Kite/)
  expect(invalidRow).toHaveTextContent(/The file is empty/)
  expect(screen.getByRole("button", { name: "Import 1 file" })).toBeOnTheScreen()
})

it("lists the likely track first in the picker", async () => {
  await openTrackPicker()

  expect(screen.getAllByTestId("track-picker-row")[0]).toHaveTextContent(/Red Kite.*Likely match/)
})

it("says when the picker's filter finds no track", async () => {
  await openTrackPicker()

  await fireEvent.changeText(screen.getByLabelText("Filter by title or artist"), "zebra")
  await advanceTime(200)

  expect(screen.getByText("No tracks found")).toBeOnTheScreen()
})

it("imports a file to the chosen track", async () => {
  await openTrackPicker()

  await press(/^Blue Sea/)
  await press("Import 1 file")

  expect(screen.getByText("1 lyric file imported")).toBeOnTheScreen()
  expect(getTrack("sea").lyricTiming).toBe("line")
})

it("opens the warnings of an imported file", async () => {
  await chooseFiles([{ name: "kite.lrc", content: `${CONTENT}\nkite` }])
  await press("Import 1 file")

  await press(/^kite\.lrc/)

  expect(screen.getByText("1 line has no time")).toBeOnTheScreen()
})

it("renders only the visible rows of 500 files", async () => {
  await chooseFiles(
    Array.from({ length: 500 }, (_, index) => ({ name: `${index}.lrc`, content: CONTENT }))
  )

  expect(screen.getByRole("radio", { name: "All 500" })).toBeChecked()
  expect(screen.getAllByTestId("match-row").length).toBeLessThan(30)
})
