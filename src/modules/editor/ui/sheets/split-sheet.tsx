import {
  getCharacterOffsets,
  splitAtOffsets,
  splitUnit,
  type UnitPosition,
} from "@utaori/lyrics/edit"
import { xor } from "es-toolkit/array"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import { cn } from "tailwind-variants"

import { Sheet } from "@/ui/sheet"
import { Text } from "@/ui/text"

import { updateUnits } from "../../actions/editing"
import type { SessionProps } from "../../session"
import { SheetActions } from "./sheet-actions"
import { SheetHeading } from "./sheet-heading"

interface SplitSheetProps extends SessionProps {
  position: UnitPosition
  text: string
}

export function SplitSheet({ session, position, text }: SplitSheetProps): ReactElement {
  const { t } = useTranslation()
  const [selectedOffsets, setSelectedOffsets] = useState<number[]>([])
  const characterOffsets = getCharacterOffsets(text)
  const splitOffsets = characterOffsets.filter((offset) => selectedOffsets.includes(offset))

  return (
    <Sheet>
      <SheetHeading
        text={splitAtOffsets(text, splitOffsets).join(" · ")}
        detail={t("editor.split.hint")}
      />
      <View className="flex-row flex-wrap gap-1.5 pt-2">
        {splitAtOffsets(text, characterOffsets).map((character, index) => {
          const offset = characterOffsets[index - 1] ?? 0
          const isChecked = splitOffsets.includes(offset)
          return (
            <Pressable
              key={offset}
              role="checkbox"
              aria-label={t("editor.split.before", { text: character.trim() })}
              aria-checked={isChecked}
              disabled={offset === 0}
              className={cn(
                "min-h-13 min-w-12 items-center justify-center rounded-xl px-2 active:opacity-60",
                offset === 0 ? "border border-border" : "bg-default",
                isChecked && "bg-foreground"
              )}
              onPress={() => setSelectedOffsets(xor(selectedOffsets, [offset]))}
            >
              <Text className={cn("text-xl font-semibold", isChecked && "text-background")}>
                {character.trim()}
              </Text>
            </Pressable>
          )
        })}
      </View>
      <SheetActions
        label={t("editor.split.apply")}
        isDisabled={splitOffsets.length === 0}
        onConfirm={() =>
          updateUnits(session, position, (line) =>
            splitUnit(line, position.wordIndex, splitOffsets)
          )
        }
      />
    </Sheet>
  )
}
