import {
  type ReactElement,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react"
import { type NativeScrollEvent, type NativeSyntheticEvent, View } from "react-native"
import Animated from "react-native-reanimated"

import { RowGeometry, WINDOW_RADIUS } from "./row-geometry"
import { useSpringScroll } from "./use-spring-scroll"

const RESUME_DELAY_MS = 3000
/** While the user scrolls, the window moves in steps of this many rows. */
const WINDOW_STEP = 3
const EDGE_PADDING = 28

interface FollowingScrollViewProps {
  /** Must not change while mounted. */
  rowCount: number
  /** The row to center, or -1 for a plain list that starts at the top. */
  focusedIndex: number
  /** A row to hold at the top instead, where a sheet does not cover it, or -1. */
  pinnedIndex: number
  viewportHeight: number
  isFollowingPaused: boolean
  renderRow: (rowIndex: number, isAutoScrolling: () => boolean) => ReactElement | null
}

/**
 * Keeps one row centered, and yields to the user's scrolling. It mounts a window of rows that
 * moves with `focusedIndex`; a virtualized list would instead commit during the scroll animation.
 */
export function FollowingScrollView({
  rowCount,
  focusedIndex,
  pinnedIndex,
  viewportHeight,
  isFollowingPaused,
  renderRow,
}: FollowingScrollViewProps): ReactElement {
  const { scrollRef, scrollToOffset, stopScrolling, isAutoScrolling, isScrollingByUser } =
    useSpringScroll(viewportHeight)
  const [geometry] = useState(() => new RowGeometry(rowCount))
  const [isBrowsing, setIsBrowsing] = useState(false)
  const [centerIndex, setCenterIndex] = useState(focusedIndex < 0 ? WINDOW_STEP * 2 : focusedIndex)
  const resumeTimer = useRef<ReturnType<typeof setTimeout>>(undefined)
  const isDragging = useRef(false)

  const isFollowing = focusedIndex >= 0 && pinnedIndex < 0 && !isBrowsing && !isFollowingPaused
  if (isFollowing && centerIndex !== focusedIndex) setCenterIndex(focusedIndex)

  const padding = focusedIndex < 0 ? EDGE_PADDING : viewportHeight / 2
  // The first commit has few rows, so that a song opens sooner.
  const rowCountBelow = useDeferredValue(WINDOW_RADIUS, WINDOW_STEP)
  const { startIndex, endIndex, heightAbove, heightBelow } = geometry.getWindow(
    centerIndex,
    rowCountBelow
  )

  function getTopAlignedOffset(rowIndex: number): number {
    return padding + geometry.getTopY(rowIndex) - EDGE_PADDING
  }

  function scrollToTargetRow(): void {
    if (pinnedIndex >= 0) scrollToOffset(getTopAlignedOffset(pinnedIndex))
    if (!isFollowing) return
    // Centering a row that is taller than the viewport would hide its start.
    scrollToOffset(Math.min(geometry.getCenterY(focusedIndex), getTopAlignedOffset(focusedIndex)))
  }

  function restartResumeTimer(): void {
    setIsBrowsing(true)
    clearTimeout(resumeTimer.current)
    if (!isDragging.current)
      resumeTimer.current = setTimeout(() => setIsBrowsing(false), RESUME_DELAY_MS)
  }

  function setIsDragging(newValue: boolean): void {
    isDragging.current = newValue
    stopScrolling()
    restartResumeTimer()
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    if (!isScrollingByUser(nativeEvent.contentOffset.y)) return
    restartResumeTimer()
    const rowIndex = geometry.findRowIndex(
      nativeEvent.contentOffset.y + viewportHeight / 2 - padding
    )
    if (Math.abs(rowIndex - centerIndex) >= WINDOW_STEP) setCenterIndex(rowIndex)
  }

  function handleRowLayout(rowIndex: number, height: number): void {
    // The rows of a hidden screen have no height.
    if (height === 0) return
    geometry.setHeight(rowIndex, height)
    if (rowIndex <= focusedIndex) scrollToTargetRow()
  }

  const onTargetChange = useEffectEvent(scrollToTargetRow)
  useEffect(() => onTargetChange(), [focusedIndex, pinnedIndex, isFollowing, viewportHeight])
  useEffect(() => () => clearTimeout(resumeTimer.current), [])

  return (
    <Animated.ScrollView
      ref={scrollRef}
      showsVerticalScrollIndicator={false}
      scrollEventThrottle={48}
      // Rows mounted above the viewport replace estimated heights, which would shift the content.
      maintainVisibleContentPosition={isFollowing ? undefined : { minIndexForVisible: 0 }}
      contentContainerStyle={{
        paddingTop: padding + heightAbove,
        paddingBottom: (pinnedIndex < 0 ? padding : viewportHeight) + heightBelow,
      }}
      onScroll={handleScroll}
      onScrollBeginDrag={() => setIsDragging(true)}
      onScrollEndDrag={() => setIsDragging(false)}
    >
      {Array.from({ length: endIndex - startIndex }, (_, offset) => startIndex + offset).map(
        (rowIndex) => (
          <View
            key={rowIndex}
            collapsable={false}
            onLayout={({ nativeEvent }) => handleRowLayout(rowIndex, nativeEvent.layout.height)}
          >
            {renderRow(rowIndex, isAutoScrolling)}
          </View>
        )
      )}
    </Animated.ScrollView>
  )
}
