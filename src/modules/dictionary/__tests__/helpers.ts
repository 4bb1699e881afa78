import { fireEvent, screen, within } from "@testing-library/react-native"

import { advanceTime, createPhoneServices, launchPlayer } from "../../../../dev/testing/render-app"
import { seedTrack } from "../../../../dev/testing/seed"

export const WORD_TIMED_LYRICS = [
  "[00:02.00]<00:02.00>まだ<00:03.00>帰れない<00:04.00>",
  "[00:04.00]<00:04.00>明<00:04.50>日<00:05.00>へ <00:05.50>Hello<00:06.00>",
  "[00:08.00]<00:08.00>明日<00:09.00>も<00:10.00>",
].join("\n")

/** Opens Now Playing on the track "song", with the track "next" after it in the queue. */
export async function launchSong({ services = createPhoneServices(), ...trackFields } = {}) {
  await seedTrack(services, "song", { lyricText: WORD_TIMED_LYRICS, ...trackFields })
  await seedTrack(services, "next")
  await launchPlayer(services, ["song", "next"])
  return services
}

export function getLyricTexts(text) {
  return within(screen.getByTestId("lyric-pane")).queryAllByText(text)
}

export async function tapWord(text, tapCount = 1) {
  for (let tapIndex = 0; tapIndex < tapCount; tapIndex++) {
    await fireEvent.press(getLyricTexts(text)[0])
  }
  await advanceTime(350)
  await advanceTime(50)
}
