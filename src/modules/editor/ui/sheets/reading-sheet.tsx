import { getLine, type UnitPosition } from "@utaori/lyrics/edit"
import { getAuthoredReadings, getWordRanges, hasOverlap, setReading } from "@utaori/lyrics/readings"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { updateLine } from "../../actions/editing"
import type { SessionProps } from "../../session"
import { TextSheet } from "./text-sheet"

/** Edits the reading of a unit, or of all the units that share one with it. */
export function ReadingSheet({
  session,
  position,
}: SessionProps & { position: UnitPosition }): ReactElement | null {
  const { t } = useTranslation()
  const { lines, context } = session.store.getState()
  const { text, words } = getLine(lines, position.lineIndex)
  const wordRange = getWordRanges(words)[position.wordIndex]
  if (!wordRange) return null

  const readingRange = getAuthoredReadings(words).find((range) => hasOverlap(range, wordRange))
  const { startOffset, endOffset } = readingRange ?? wordRange
  const subject = text.slice(startOffset, endOffset)

  return (
    <TextSheet
      subject={subject}
      label={t("editor.reading.label")}
      initialValue={readingRange?.reading ?? ""}
      placeholder={context
        .tokenize?.(subject)
        .map((token) => token.reading)
        .join("")}
      onSubmit={(reading) =>
        updateLine(session, position.lineIndex, (line) =>
          setReading(line, { startOffset, endOffset, reading })
        )
      }
    />
  )
}
