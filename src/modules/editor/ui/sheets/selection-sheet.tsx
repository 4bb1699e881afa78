import Eraser01Icon from "@hugeicons/core-free-icons/Eraser01Icon"
import Link01Icon from "@hugeicons/core-free-icons/Link01Icon"
import Menu01Icon from "@hugeicons/core-free-icons/Menu01Icon"
import ScissorIcon from "@hugeicons/core-free-icons/ScissorIcon"
import TextFontIcon from "@hugeicons/core-free-icons/TextFontIcon"
import {
  getCharacterOffsets,
  getLine,
  mergeUnits,
  setWordEnd,
  type TagPosition,
} from "@utaori/lyrics/edit"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { isJapanese } from "@/modules/dictionary/line-tokens"
import { MenuRow } from "@/ui/menu-row"
import { Sheet } from "@/ui/sheet"
import { showSheet } from "@/ui/sheet-store"

import { updateLine, updateUnits } from "../../actions/editing"
import { formatTagTime } from "../../format-tag-time"
import type { SessionProps } from "../../session"
import { LineSheet } from "./line-sheet"
import { ReadingSheet } from "./reading-sheet"
import { SheetHeading } from "./sheet-heading"
import { SplitSheet } from "./split-sheet"

/** The options of the selected word or, in line mode, of its line. */
export function SelectionSheet({
  session,
  tag,
}: SessionProps & { tag: TagPosition }): ReactElement {
  const { t } = useTranslation()
  const { lines, context } = session.store.getState()
  const { lineIndex, wordIndex } = tag
  const [word, nextWord] = getLine(lines, lineIndex).words.slice(wordIndex)
  const lineSheet = <LineSheet session={session} lineIndex={lineIndex} />
  if (context.mode === "line" || !word) return lineSheet

  const times = [word.startMs, word.endMs].filter((timeMs) => timeMs !== null).map(formatTagTime)
  return (
    <Sheet>
      <SheetHeading text={word.text} detail={times.join(" – ") || t("editor.unit.untimed")} />
      {word.endMs !== null && (
        <MenuRow
          icon={Eraser01Icon}
          label={t("editor.unit.clearEnd")}
          onPress={() =>
            updateLine(session, lineIndex, (line) => setWordEnd(line, wordIndex, null))
          }
        />
      )}
      {getCharacterOffsets(word.text).length > 0 && (
        <MenuRow
          icon={ScissorIcon}
          label={t("editor.split.title")}
          onPress={() =>
            showSheet(<SplitSheet session={session} position={tag} text={word.text} />)
          }
        />
      )}
      {nextWord && (
        <MenuRow
          icon={Link01Icon}
          label={t("editor.unit.merge", { text: nextWord.text.trim() })}
          onPress={() =>
            updateUnits(session, tag, (line) => mergeUnits(line, wordIndex, context.tokenize))
          }
        />
      )}
      {(isJapanese(context.language) || word.reading !== undefined) && (
        <MenuRow
          icon={TextFontIcon}
          label={t("editor.reading.edit")}
          onPress={() => showSheet(<ReadingSheet session={session} position={tag} />)}
        />
      )}
      <MenuRow
        icon={Menu01Icon}
        label={t("editor.unit.lineOptions")}
        onPress={() => showSheet(lineSheet)}
      />
    </Sheet>
  )
}
