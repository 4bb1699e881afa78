import { lyricLineSchema } from "@utaori/lyrics"
import { z } from "zod"

import { idSchema, lyricTimingSchema } from "@/modules/tracks/schema"

/** One version of a track's lyrics. A line or a word is identified by its index. */
export const lyricSchema = z.object({
  id: idSchema,
  trackId: idSchema,
  format: z.enum(["lrc", "alrc"]),
  timing: lyricTimingSchema,
  language: z.string(),
  source: z.enum(["imported", "edited", "online", "sample"]),
  remoteId: z.string().optional(),
  updatedAt: z.iso.datetime(),
  lines: z.array(lyricLineSchema),
})

export type Lyric = z.infer<typeof lyricSchema>
