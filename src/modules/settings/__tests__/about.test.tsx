import { screen } from "@testing-library/react-native"
import { Linking } from "react-native"

import { createPhoneServices, launchApp, press } from "../../../../dev/testing/render-app"

afterEach(() => {
  delete process.env.EXPO_PUBLIC_CONTACT_EMAIL
})

it("credits the dictionary and shows the IPADIC notice", async () => {
  await launchApp(createPhoneServices(), "/settings")

  await press("Credits")
  await press("IPADIC notice")

  expect(screen.getByText(/Electronic Dictionary Research and Development Group/)).toBeVisible()
  expect(screen.getByText(/^Copyright 2000, .* NO WARRANTY /)).toBeVisible()
})

it("has no contact row without an address", async () => {
  await launchApp(createPhoneServices(), "/settings")

  expect(screen.getByText("Privacy")).toBeVisible()
  expect(screen.queryByText("Contact")).toBeNull()
})

it("opens a message to the contact address", async () => {
  process.env.EXPO_PUBLIC_CONTACT_EMAIL = "help@utaori.test"
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true)
  await launchApp(createPhoneServices(), "/settings")

  await press(/^Contact/)

  expect(openUrl).toHaveBeenCalledWith("mailto:help@utaori.test")
})
