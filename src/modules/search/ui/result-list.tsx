import { LegendList } from "@legendapp/list/react-native"
import type { SharedLyricRef } from "@utaori/api-contract"
import { type ReactElement, useState } from "react"
import { ScrollView, type ScrollViewProps, View } from "react-native"

import {
  FailureBanner,
  FailureState,
  type RequestFailure,
} from "@/modules/account/ui/request-failure"
import { SkeletonRows } from "@/ui/skeleton-rows"
import { Text } from "@/ui/text"

import type { SearchViewProps } from "../use-search-criteria"
import { ResultRow, useResultRowHeight } from "./result-row"

const KEYBOARD_PROPS = {
  keyboardShouldPersistTaps: "handled",
  keyboardDismissMode: "on-drag",
  automaticallyAdjustKeyboardInsets: true,
} satisfies ScrollViewProps

interface ResultListProps extends SearchViewProps {
  lyrics: readonly SharedLyricRef[]
  caption?: string
  /** Selects the skeleton instead of `emptyState` while `lyrics` is empty. */
  isLoading: boolean
  /** Dims `lyrics`, which belong to the previous query. */
  isOutdated?: boolean
  failure: RequestFailure | null
  emptyState: ReactElement
  footer?: ReactElement | null
  onRefresh: () => Promise<unknown>
  onEndReached?: () => void
}

export function ResultList({
  session,
  criteria: { trackId },
  lyrics,
  caption,
  isLoading,
  isOutdated,
  failure,
  emptyState,
  footer,
  onRefresh,
  onEndReached,
}: ResultListProps): ReactElement {
  const rowHeight = useResultRowHeight()
  const [isRefreshing, setIsRefreshing] = useState(false)

  async function refreshList(): Promise<void> {
    setIsRefreshing(true)
    await onRefresh()
    setIsRefreshing(false)
  }

  if (lyrics.length === 0) {
    const placeholder = isLoading ? <SkeletonRows /> : emptyState
    return (
      <ScrollView contentContainerClassName="grow" {...KEYBOARD_PROPS}>
        {failure ? <FailureState {...failure} /> : placeholder}
      </ScrollView>
    )
  }

  return (
    <>
      {failure && (
        <View className="px-4 py-1">
          <FailureBanner {...failure} />
        </View>
      )}
      <LegendList
        key={rowHeight}
        testID="result-list"
        style={{ flex: 1, opacity: isOutdated ? 0.5 : 1 }}
        data={lyrics}
        extraData={trackId}
        keyExtractor={(lyric) => lyric.remoteId}
        getFixedItemSize={() => rowHeight}
        recycleItems
        renderItem={({ item }) => <ResultRow session={session} lyric={item} trackId={trackId} />}
        ListHeaderComponent={
          caption === undefined ? null : (
            <Text
              role="heading"
              className="px-4 pt-2 pb-1 text-xs font-semibold text-muted uppercase"
            >
              {caption}
            </Text>
          )
        }
        ListFooterComponent={footer}
        refreshing={isRefreshing}
        onRefresh={refreshList}
        onEndReached={onEndReached}
        {...KEYBOARD_PROPS}
      />
    </>
  )
}
