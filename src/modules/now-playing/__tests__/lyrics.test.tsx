import { screen } from "@testing-library/react-native"

import {
  advanceTime,
  createPhoneServices,
  launchPlayer,
  press,
} from "../../../../dev/testing/render-app"
import { seedTrack } from "../../../../dev/testing/seed"

it("highlights the line that is being sung", async () => {
  const services = createPhoneServices()
  await seedTrack(services, "kite", {
    lyricText: "[00:01.00]<00:01.00>red <00:02.00>kite<00:03.00>\n[00:04.00]blue sea",
  })
  await launchPlayer(services, ["kite"])
  await press("Play")
  await advanceTime(1500)
  expect(screen.getByRole("button", { name: "red kite" })).toBeSelected()
})
