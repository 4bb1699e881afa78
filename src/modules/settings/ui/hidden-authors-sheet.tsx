import { useMutation } from "@tanstack/react-query"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import type { Session } from "@/modules/account/schema"
import { unhideAuthor } from "@/modules/shared-lyrics/hidden-authors"
import { useSharedLyricsStore } from "@/modules/shared-lyrics/store"
import { useServices } from "@/services/services"
import { Banner } from "@/ui/banner"
import { Pill } from "@/ui/pill"
import { Sheet } from "@/ui/sheet"
import { Text } from "@/ui/text"

export function HiddenAuthorsSheet({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation()
  const services = useServices()
  const hiddenHandles = useSharedLyricsStore((state) => state.hiddenHandles)
  const removal = useMutation({
    mutationFn: (handle: string) => unhideAuthor(services, session, handle),
  })

  return (
    <Sheet title={t("online.hiddenAuthors.title")}>
      {removal.isError && <Banner message={t("common.saveFailed")} />}
      {hiddenHandles.length === 0 && (
        <Text className="pb-3 text-muted">{t("online.hiddenAuthors.empty")}</Text>
      )}
      {hiddenHandles.map((handle) => (
        <View key={handle} className="min-h-13 flex-row items-center gap-3">
          <Text numberOfLines={1} className="flex-1 font-medium">
            @{handle}
          </Text>
          <Pill
            label={t("online.hiddenAuthors.unhide")}
            aria-label={t("online.hiddenAuthors.unhideAuthor", { handle })}
            onPress={() => removal.mutate(handle)}
          />
        </View>
      ))}
    </Sheet>
  )
}
