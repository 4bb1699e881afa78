import type { Voice } from "@utaori/lyrics"
import { findFirstUntimedUnit, getUnitText } from "@utaori/lyrics/edit"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import { cn } from "tailwind-variants"
import { useStore } from "zustand"
import { useShallow } from "zustand/react/shallow"

import { VOICE_COLORS } from "@/ui/colors"
import { Text } from "@/ui/text"

import { playFromUnit } from "../actions/selection"
import { findReusableLine } from "../actions/tapping"
import { seekBeforeUnit } from "../playhead"
import type { EditorState, SessionProps } from "../session"
import { useTapResponder } from "./use-tap-responder"

const BUTTON_CLASS_NAME = "mt-1 h-24 items-center justify-center gap-0.5 rounded-3xl px-4"
const CAPTION_CLASS_NAME = "text-xs font-bold tracking-widest"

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
function FinishedButton({ session }: SessionProps): ReactElement {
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
    <Pressable
      role="button"
      className={cn(BUTTON_CLASS_NAME, "bg-foreground/12 active:opacity-60")}
      onPress={() => (untimedUnit ? playFromUnit(session, untimedUnit) : playPreview())}
    >
      <Text className={cn(CAPTION_CLASS_NAME, "text-foreground/65")}>
        {t(`editor.tap.${status}.caption`)}
      </Text>
      <Text numberOfLines={1} className="text-xl font-bold">
        {t(`editor.tap.${status}.action`)}
      </Text>
    </Pressable>
  )
}

export function TapButton({ session }: SessionProps): ReactElement {
  const { t } = useTranslation()
  const { text, voice, isWholeLine, isReusing } = useStore(session.store, useShallow(getNextUnit))
  const isFinished = useStore(session.store, (state) => state.context.cursor === null)
  const { isPressed, heldText, responderProps } = useTapResponder(session)
  if (isFinished && !isPressed) return <FinishedButton session={session} />

  const caption = t(isReusing ? "editor.tap.reuseCaption" : "editor.tap.caption")
  return (
    <View
      {...responderProps}
      accessible
      testID="tap-button"
      role="button"
      aria-label={t("editor.tap.label", { text })}
      style={{ backgroundColor: VOICE_COLORS[voice], pointerEvents: "box-only" }}
      className={cn(BUTTON_CLASS_NAME, isPressed && "scale-[0.985] opacity-80")}
    >
      <Text selectable={false} className={cn(CAPTION_CLASS_NAME, "text-background/70")}>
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
