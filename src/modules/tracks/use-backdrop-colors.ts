import { useQuery } from "@tanstack/react-query"

import { useServices } from "@/services/services"
import { type ColorPair, darkenForBackdrop, getPlaceholderColors } from "@/ui/colors"

import type { Track } from "./schema"

const LOADING_COLORS: ColorPair = ["#27272a", "#18181b"]

/** Returns two colors of the cover, or of the placeholder if the cover is absent or unreadable. */
export function useBackdropColors({ title, coverUri }: Track): ColorPair {
  const { fileStore, getImageColors } = useServices()
  const { data: coverColors, isPending } = useQuery({
    queryKey: ["cover-colors", coverUri],
    queryFn: () => (coverUri === null ? null : getImageColors(fileStore.getUri(coverUri))),
    placeholderData: (previousColors) => previousColors,
    staleTime: Infinity,
  })
  const [topColor, bottomColor] = isPending
    ? LOADING_COLORS
    : (coverColors ?? getPlaceholderColors(title))
  return [darkenForBackdrop(topColor), darkenForBackdrop(bottomColor)]
}
