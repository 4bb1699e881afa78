import FavouriteIcon from "@hugeicons/core-free-icons/FavouriteIcon"
import type { SharedLyricRef } from "@utaori/api-contract"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Pressable } from "react-native"
import { useShallow } from "zustand/shallow"

import { i18n } from "@/i18n/i18n"
import { getFailureMessageKey, isRetryable } from "@/modules/account/request-error"
import type { Session } from "@/modules/account/schema"
import { isCurrentSession } from "@/modules/account/store"
import { type Services, useServices } from "@/services/services"
import { Icon } from "@/ui/icon"
import { Text } from "@/ui/text"
import { showErrorToast } from "@/ui/toast"

import { getDisplayedLyric } from "../favorite-state"
import { changeFavorite } from "../favorites"
import { type FavoriteChange, useSharedLyricsStore } from "../store"

function submitChange(services: Services, session: Session, change: FavoriteChange): void {
  changeFavorite(services, session, change).catch((error: unknown) => {
    if (!isCurrentSession(session)) return
    const retryAction = {
      label: i18n.t("common.retry"),
      onPress: () => submitChange(services, session, change),
    }
    showErrorToast(
      i18n.t("online.favorite.failed"),
      i18n.t(getFailureMessageKey(error)),
      isRetryable(error) ? retryAction : undefined
    )
  })
}

export function FavoriteButton({
  session,
  lyric,
}: {
  session: Session
  lyric: SharedLyricRef
}): ReactElement {
  const { t } = useTranslation()
  const services = useServices()
  const { isFavorite, favoriteCount } = useSharedLyricsStore(
    useShallow((state) => getDisplayedLyric(state, lyric))
  )

  return (
    <Pressable
      role="switch"
      aria-checked={isFavorite}
      aria-label={t("online.favorite.label", { title: lyric.title, count: favoriteCount })}
      className="min-h-14 min-w-14 items-center justify-center gap-0.5 active:scale-90 active:opacity-60"
      onPress={() => submitChange(services, session, { lyric, isFavorite: !isFavorite })}
    >
      <Icon icon={FavouriteIcon} color={isFavorite ? "danger" : "muted"} isFilled={isFavorite} />
      <Text className="text-xs font-medium text-muted tabular-nums">{favoriteCount}</Text>
    </Pressable>
  )
}
