import { fireEvent, screen } from "@testing-library/react-native"

import { launchSignedIn } from "../../../../dev/testing/online-app"
import { press } from "../../../../dev/testing/render-app"

it("signs out after a confirmation, without a request", async () => {
  const { api } = await launchSignedIn("/settings")
  api.requestLines.length = 0

  await press("Sign out")
  await fireEvent.press(screen.getAllByRole("button", { name: "Sign out" }).at(-1))

  expect(await screen.findByRole("button", { name: /^Sign in/ })).toBeOnTheScreen()
  expect(api.requestLines).toEqual([])
})

it("deletes nothing when the confirmation is cancelled", async () => {
  const { api } = await launchSignedIn("/settings")

  await press("Delete online data")
  await press("Cancel")

  expect(api.requestLines).not.toContain("DELETE /me/data")
})

it("offers Retry after a failed deletion, and then signs out", async () => {
  const { api } = await launchSignedIn("/settings")
  api.setFault({ kind: "internal_error", count: 1 })

  await press("Delete online data")
  await press("Delete")
  await press("Retry")

  expect(screen.getByText("Your online data was deleted")).toBeOnTheScreen()
  expect(screen.getByRole("button", { name: /^Sign in/ })).toBeOnTheScreen()
})

it("does not let a 401 pass for a completed deletion", async () => {
  const { api } = await launchSignedIn("/settings")
  api.setFault({ kind: "unauthorized" })

  await press("Delete online data")
  await press("Delete")

  expect(screen.getByText("Couldn’t confirm the deletion")).toBeOnTheScreen()
})
