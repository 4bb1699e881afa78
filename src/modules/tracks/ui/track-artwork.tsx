import type { ReactElement } from "react"

import { useServices } from "@/services/services"
import { Artwork } from "@/ui/artwork"

import type { Track } from "../schema"

export function TrackArtwork({
  track,
  ...props
}: {
  track: Track
  size: number
  className?: string
}): ReactElement {
  const { fileStore } = useServices()
  const uri = track.coverUri === null ? undefined : fileStore.getUri(track.coverUri)
  return <Artwork title={track.title} uri={uri} {...props} />
}
