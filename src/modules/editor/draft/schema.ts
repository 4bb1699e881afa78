import { lyricLineSchema } from "@utaori/lyrics"
import { z } from "zod"

const indexSchema = z.int().nonnegative()

/** Text that is still being typed, or the lyrics as they were when the editor opened. */
export const draftBaseSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("text"), text: z.string() }),
  z.object({
    kind: z.literal("lines"),
    language: z.string(),
    lines: z.array(lyricLineSchema),
    isUnsaved: z.boolean(),
  }),
])

const draftProgressSchema = z.object({
  language: z.string(),
  mode: z.enum(["line", "word"]),
  cursor: z.object({ lineIndex: indexSchema, wordIndex: indexSchema }).nullable(),
})

/** Consecutive edits of the base, and the editor's state after the last of them. */
export const journalPageSchema = z.object({
  splices: z.array(
    z.object({ startIndex: indexSchema, deleteCount: indexSchema, lines: z.array(lyricLineSchema) })
  ),
  progress: draftProgressSchema,
})

export type DraftBase = z.infer<typeof draftBaseSchema>
export type DraftProgress = z.infer<typeof draftProgressSchema>
export type JournalPage = z.infer<typeof journalPageSchema>
