import { getFirstStartMs, shiftAllTags } from "@utaori/lyrics/edit"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { formatSignedNumber } from "@/lib/format"
import { Pill } from "@/ui/pill"
import { Sheet } from "@/ui/sheet"
import { Text } from "@/ui/text"

import { commitEdit } from "../../actions/history"
import { formatTagTime } from "../../format-tag-time"
import { readPlayheadMs } from "../../playhead"
import type { SessionProps } from "../../session"
import { useHasAudio } from "../../use-editor-playback"
import { SheetActions } from "./sheet-actions"

const STEPS_MS = [-1000, -100, -10, 10, 100, 1000]

export function ShiftSheet({ session }: SessionProps): ReactElement {
  const { t } = useTranslation()
  const { lines } = session.store.getState()
  const firstStartMs = getFirstStartMs(lines) ?? 0
  const hasAudio = useHasAudio(session.track.id)
  const [shiftMs, setShiftMs] = useState(0)

  return (
    <Sheet title={t("editor.shift.title")}>
      <Text
        aria-live="polite"
        className="pt-3 text-center text-4xl leading-12 font-bold tabular-nums"
      >
        {t("editor.shift.value", { value: formatSignedNumber(shiftMs) })}
      </Text>
      <Text className="text-center text-sm text-muted tabular-nums">
        {t("editor.shift.firstLine", { time: formatTagTime(firstStartMs + shiftMs) })}
      </Text>
      <View className="mt-5 flex-row gap-px overflow-hidden rounded-full">
        {STEPS_MS.map((stepMs) => (
          <Pressable
            key={stepMs}
            role="button"
            aria-label={t("editor.shift.value", { value: formatSignedNumber(stepMs) })}
            className="h-12 min-w-11 grow items-center justify-center bg-default active:opacity-60"
            onPress={() => setShiftMs(Math.max(-firstStartMs, shiftMs + stepMs))}
          >
            <Text className="text-[13px] font-semibold tabular-nums">
              {formatSignedNumber(stepMs)}
            </Text>
          </Pressable>
        ))}
      </View>
      {hasAudio && (
        <Pill
          label={t("editor.shift.toPlayhead")}
          className="mt-2 self-center"
          onPress={() => setShiftMs(readPlayheadMs(session.player) - firstStartMs)}
        />
      )}
      <SheetActions
        label={t("editor.shift.apply")}
        isDisabled={shiftMs === 0}
        onConfirm={() => commitEdit(session, shiftAllTags(lines, shiftMs))}
      />
    </Sheet>
  )
}
