import type { Voice } from "@utaori/lyrics"
import { findFirstUntimedUnit, getUnitText } from "@utaori/lyrics/edit"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { cn } from "tailwind-variants"
import { useStore } from "zustand"
import { useShallow } from "zustand/react/shallow"

import { ActionButton } from "@/ui/action-button"
import { VOICE_COLORS } from "@/ui/colors"
import { Text } from "@/ui/text"

import { playFromUnit } from "../actions/selection"
import { findReusableLine } from "../actions/tapping"
import { seekBeforeUnit } from "../playhead"
import type { EditorState, SessionProps } from "../session"
import { useTapResponder } from "./use-tap-responder"

const PANEL_CLASS_NAME = "mt-1 h-24 items-center justify-center rounded-3xl px-4"

interface NextUnit {
  text: string
  voice: Voice
  isWholeLine: boolean
  isReusing: boolean
}

/** After the last tap this is the last unit, which the user may still be holding. */
function getNextUnit(state: EditorState): NextUnit {
  const { cursor, selection, mode } = state.context
  const position = cursor ?? selection ?? { lineIndex: 0, wordIndex: 0 }
  const isReusing = state.isReuseEnabled && findReusableLine(state) !== undefined
  const isWholeLine = isReusing || mode === "line"
  return {
    text: getUnitText(state.lines, position, isWholeLine ? "line" : "word"),
    voice: state.lines[position.lineIndex]?.voice ?? 1,
    isWholeLine,
    isReusing,
  }
}

/** Replaces TAP after the last unit. It starts a pass over what is untimed, or the preview. */
function FinishedPanel({ session }: SessionProps): ReactElement {
  const { t } = useTranslation()
  const untimedUnit = useStore(
    session.store,
    useShallow(({ lines, context }) => findFirstUntimedUnit(lines, context.mode))
  )
  const status = untimedUnit ? "incomplete" : "complete"

  function playPreview(): void {
    session.store.setState({ isPreviewing: true })
    seekBeforeUnit(session, { lineIndex: 0, wordIndex: 0 })
    session.player.play()
  }

  return (
    <View className={cn(PANEL_CLASS_NAME, "flex-row gap-3 bg-foreground/8")}>
      <View className="flex-1 pl-1">
        <Text numberOfLines={1} className="text-lg font-bold">
          {t(`editor.tap.${status}.title`)}
        </Text>
        <Text numberOfLines={2} className="text-xs text-muted">
          {t(`editor.tap.${status}.message`)}
        </Text>
      </View>
      <ActionButton
        label={t(`editor.tap.${status}.action`)}
        onPress={() => (untimedUnit ? playFromUnit(session, untimedUnit) : playPreview())}
      />
    </View>
  )
}

export function TapButton({ session }: SessionProps): ReactElement {
  const { t } = useTranslation()
  const { text, voice, isWholeLine, isReusing } = useStore(session.store, useShallow(getNextUnit))
  const isFinished = useStore(session.store, (state) => state.context.cursor === null)
  const { isPressed, heldText, responderProps } = useTapResponder(session)
  if (isFinished && !isPressed) return <FinishedPanel session={session} />

  const caption = t(isReusing ? "editor.tap.reuseCaption" : "editor.tap.caption")
  return (
    <View
      {...responderProps}
      accessible
      testID="tap-button"
      role="button"
      aria-label={t("editor.tap.label", { text })}
      style={{ backgroundColor: VOICE_COLORS[voice], pointerEvents: "box-only" }}
      className={cn(PANEL_CLASS_NAME, "gap-0.5", isPressed && "scale-[0.985] opacity-80")}
    >
      <Text selectable={false} className="text-xs font-bold tracking-widest text-background/70">
        {heldText === null ? caption : t("editor.tap.holdCaption")}
      </Text>
      <Text
        selectable={false}
        numberOfLines={isWholeLine ? 2 : 1}
        maxFontSizeMultiplier={1.2}
        className={cn(
          "text-center font-bold text-background",
          isWholeLine ? "text-xl leading-6.5" : "text-[32px] leading-10"
        )}
      >
        {heldText ?? text}
      </Text>
    </View>
  )
}
