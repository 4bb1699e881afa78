import Delete02Icon from "@hugeicons/core-free-icons/Delete02Icon"
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable"

import { Icon } from "@/ui/icon"
import { Text } from "@/ui/text"

interface SwipeToDeleteProps {
  itemId: string
  isEnabled: boolean
  /** The row stays open until the returned promise settles. */
  onDelete: () => Promise<unknown>
  children: ReactNode
}

function DeleteIndicator(): ReactElement {
  const { t } = useTranslation()
  return (
    <View aria-hidden className="flex-1 items-center justify-center gap-1 bg-danger">
      <Icon icon={Delete02Icon} color="danger-foreground" />
      <Text className="text-xs font-semibold text-danger-foreground">{t("common.delete")}</Text>
    </View>
  )
}

export function SwipeToDelete({
  itemId,
  isEnabled,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null)
  // The indicator is mounted on demand, which keeps the rows of a scrolling list cheap.
  const [isSwiping, setIsSwiping] = useState(false)
  // The list reuses a deleted item's row for another item.
  useEffect(() => swipeableRef.current?.reset(), [itemId])

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      overshootRight={false}
      renderRightActions={() => <View className="w-26">{isSwiping && <DeleteIndicator />}</View>}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableWillOpen={() => onDelete().finally(() => swipeableRef.current?.close())}
      onSwipeableClose={() => setIsSwiping(false)}
    >
      {children}
    </Swipeable>
  )
}
