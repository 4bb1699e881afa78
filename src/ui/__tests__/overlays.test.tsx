import { act, screen } from "@testing-library/react-native"
import { AccessibilityInfo, Keyboard } from "react-native"

import { advanceTime, launchApp, press } from "../../../dev/testing/render-app"
import { Banner } from "../banner"
import { MenuRow } from "../menu-row"
import { Sheet } from "../sheet"
import { openSheetRef, showSheet } from "../sheet-store"
import { showErrorToast } from "../toast"

async function launchWithSheet(sheet) {
  await launchApp()
  await act(() => showSheet(sheet))
}

it("runs a row's action once if it is pressed again while the sheet closes", async () => {
  const deleteLine = jest.fn()
  await launchWithSheet(
    <Sheet>
      <MenuRow label="Delete line" onPress={deleteLine} />
    </Sheet>
  )
  openSheetRef.current.dismiss.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 300))
  )

  await press("Delete line")
  await press("Delete line")
  await advanceTime(300)

  expect(deleteLine).toHaveBeenCalledTimes(1)
})

describe("Android's back button on a sheet that is not dismissible", () => {
  async function pressBackOnForm() {
    await launchWithSheet(<Sheet title="Form" isDismissible={false} />)
    const isHandled = await act(async () => openSheetRef.current.props.onBackPress())
    await advanceTime(50)
    return isHandled
  }

  it("does not reach the screen behind the sheet", async () => {
    expect(await pressBackOnForm()).toBe(true)
  })

  it("keeps the sheet if the user keeps editing", async () => {
    await pressBackOnForm()

    await press("Keep editing")

    expect(screen.getByText("Form")).toBeOnTheScreen()
  })

  it("closes the sheet if the user discards the changes", async () => {
    await pressBackOnForm()

    await press("Discard")

    expect(screen.queryByText("Form")).toBeNull()
  })
})

it("announces a banner to screen readers", async () => {
  await launchWithSheet(
    <Sheet>
      <Banner message="Sign-in failed" />
    </Sheet>
  )

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Sign-in failed")
})

it("hides the keyboard when it shows an error toast", async () => {
  await launchApp()
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss")

  await act(() => showErrorToast("Save failed"))

  expect(dismissKeyboard).toHaveBeenCalled()
})
