import MusicNote03Icon from "@hugeicons/core-free-icons/MusicNote03Icon"
import Search01Icon from "@hugeicons/core-free-icons/Search01Icon"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"

import { ActionButton } from "@/ui/action-button"
import { EmptyState } from "@/ui/empty-state"

import { AddMusicButton } from "./add-music-button"

/** The share of the window below the sample's row. A list's footer cannot grow to fill it. */
const FREE_HEIGHT_FRACTION = 0.58

export function NoMusicState(): ReactElement {
  const { t } = useTranslation()
  const minHeight = useWindowDimensions().height * FREE_HEIGHT_FRACTION
  return (
    <View style={{ minHeight }}>
      <EmptyState
        icon={MusicNote03Icon}
        title={t("library.noMusicTitle")}
        message={t("library.noMusicMessage")}
      >
        <AddMusicButton className="px-6" />
      </EmptyState>
    </View>
  )
}

export function NoMatchesState({ onClear }: { onClear: () => void }): ReactElement {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon={Search01Icon}
      title={t("library.noMatchesTitle")}
      message={t("library.noMatchesMessage")}
    >
      <ActionButton variant="tertiary" label={t("library.clearFilters")} onPress={onClear} />
    </EmptyState>
  )
}
