import { router } from "expo-router"

import { pickTextFiles } from "@/modules/lyrics/pick-text-files"
import type { Services } from "@/services/services"

import { loadLyricFiles } from "./actions"

/** Lets the user pick many lyric files, and opens the screen that matches them to tracks. */
export async function pickLyricFilesToMatch(services: Services): Promise<void> {
  const files = await pickTextFiles(services, { multiple: true })
  if (files.length === 0) return
  const loading = loadLyricFiles(services, files)
  router.navigate("/match-lyrics")
  await loading
}
