import { LegendList, type LegendListRef } from "@legendapp/list/react-native"
import type { UnitPosition } from "@utaori/lyrics/edit"
import { range } from "es-toolkit/math"
import { type ReactElement, useCallback, useEffect, useMemo, useRef, useState } from "react"
import { View } from "react-native"
import { useStore } from "zustand"

import type { EditorState, SessionProps } from "../session"
import { LineRow } from "./line-row"

const ROW_HEIGHT = 60
/** The fractions of the free height that stay visible above and below the next unit. */
const CONTEXT_FRACTIONS = { start: 0.2, end: 0.55 }

function getFollowedPosition({ textEdit, context }: EditorState): UnitPosition | null {
  return textEdit ? { lineIndex: textEdit.lineIndex, wordIndex: 0 } : context.cursor
}

/** The list holds only indexes, and each row subscribes to its line, so a tap renders one row. */
export function LineList({ session }: SessionProps): ReactElement {
  const { store } = session
  const listRef = useRef<LegendListRef>(null)
  const lineCount = useStore(store, (state) => state.lines.length)
  const lineIndexes = useMemo(() => range(lineCount), [lineCount])
  const [initialIndex] = useState(() => getFollowedPosition(store.getState())?.lineIndex ?? 0)
  const [height, setHeight] = useState(0)
  // A line can wrap into more rows of chips than the list shows.
  const [chipOffsets] = useState(() => new Map<string, number>())

  useEffect(() => {
    if (height === 0) return undefined

    function revealPosition(state: EditorState): void {
      const position = getFollowedPosition(state)
      if (!position) return
      const freeHeight = Math.max(0, height - ROW_HEIGHT)
      const chipRegion = {
        itemOffset: chipOffsets.get(`${position.lineIndex}:${position.wordIndex}`) ?? 0,
        itemLength: ROW_HEIGHT,
        viewportMargin: {
          start: freeHeight * CONTEXT_FRACTIONS.start,
          end: freeHeight * CONTEXT_FRACTIONS.end,
        },
      }
      void listRef.current?.scrollIndexIntoView({
        index: position.lineIndex,
        ...(!state.textEdit && chipRegion),
      })
    }

    revealPosition(store.getState())
    return store.subscribe((state, previous) => {
      if (state.context.cursor !== previous.context.cursor) revealPosition(state)
    })
  }, [store, height, chipOffsets])

  const handleChipLayout = useCallback(
    ({ lineIndex, wordIndex }: UnitPosition, offsetY: number) =>
      void chipOffsets.set(`${lineIndex}:${wordIndex}`, offsetY),
    [chipOffsets]
  )

  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <LegendList
        ref={listRef}
        testID="editor-lines"
        data={lineIndexes}
        keyExtractor={String}
        estimatedItemSize={ROW_HEIGHT}
        initialScrollIndex={initialIndex > 1 ? initialIndex - 1 : undefined}
        recycleItems={false}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
        contentContainerStyle={{ paddingTop: 4, paddingBottom: 24 }}
        renderItem={({ item: lineIndex }) => (
          <LineRow session={session} lineIndex={lineIndex} onChipLayout={handleChipLayout} />
        )}
      />
    </View>
  )
}
