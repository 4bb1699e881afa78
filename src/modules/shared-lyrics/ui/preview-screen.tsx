import ArrowLeft01Icon from "@hugeicons/core-free-icons/ArrowLeft01Icon"
import { LegendList } from "@legendapp/list/react-native"
import { LinearGradient } from "expo-linear-gradient"
import { router, useFocusEffect } from "expo-router"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import type { Session } from "@/modules/account/schema"
import { useSession } from "@/modules/account/store"
import { FailureState } from "@/modules/account/ui/request-failure"
import { darkenForBackdrop, getPlaceholderColors, setAlpha } from "@/ui/colors"
import { DarkScreen } from "@/ui/dark-screen"
import { IconButton } from "@/ui/icon-button"
import { SkeletonRows } from "@/ui/skeleton-rows"
import { Text } from "@/ui/text"

import { useSharedFile } from "../queries"
import { type PreviewTarget, useSharedLyricsStore } from "../store"
import { ApplyButton } from "./apply-button"
import { PreviewHeader } from "./preview-header"
import { PreviewLine } from "./preview-line"
import { PreviewMenuButton } from "./preview-menu-button"

const ESTIMATED_LINE_HEIGHT = 48

function Preview({ session, target }: { session: Session; target: PreviewTarget }): ReactElement {
  const { t } = useTranslation()
  const { lyric } = target
  const { data: file, error, refetch } = useSharedFile(session, lyric.remoteId)
  const backdropColor = darkenForBackdrop(getPlaceholderColors(lyric.title)[0])

  return (
    <View className="flex-1 pt-safe pb-safe">
      <LinearGradient
        colors={[setAlpha(backdropColor, 0.8), setAlpha(backdropColor, 0)]}
        locations={[0, 0.85]}
        style={StyleSheet.absoluteFill}
      />
      <View className="h-14 flex-row items-center px-3">
        <IconButton icon={ArrowLeft01Icon} label={t("common.back")} onPress={() => router.back()} />
        <Text className="flex-1 text-center font-semibold">{t("online.preview.title")}</Text>
        <PreviewMenuButton session={session} lyric={lyric} />
      </View>
      <LegendList
        testID="preview-list"
        style={{ flex: 1 }}
        data={file?.document.lines ?? []}
        keyExtractor={(_line, lineIndex) => String(lineIndex)}
        estimatedItemSize={ESTIMATED_LINE_HEIGHT}
        recycleItems
        renderItem={({ item }) => <PreviewLine line={item} />}
        ListHeaderComponent={<PreviewHeader session={session} lyric={lyric} />}
        ListEmptyComponent={
          error ? (
            <FailureState error={error} onRetry={() => refetch()} />
          ) : (
            <SkeletonRows rowCount={4} hasArtwork={false} className="px-6" />
          )
        }
      />
      <View className="border-t border-border px-6 py-3">
        <ApplyButton target={target} file={file} />
      </View>
    </View>
  )
}

function returnToSearch(): void {
  router.dismissTo("/search")
}

function SearchRedirect(): null {
  useFocusEffect(returnToSearch)
  return null
}

/** The screen is dark, because the voice colors are legible only on a dark background. */
export function PreviewScreen(): ReactElement {
  const session = useSession()
  const target = useSharedLyricsStore((state) => state.previewTarget)
  return (
    <DarkScreen>
      {session && target ? <Preview session={session} target={target} /> : <SearchRedirect />}
    </DarkScreen>
  )
}
