import { Skeleton } from "heroui-native/skeleton"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { cn } from "tailwind-variants"

const TITLE_WIDTH_CLASS_NAMES = ["w-3/5", "w-2/5", "w-3/4", "w-1/2"]

interface SkeletonRowsProps {
  rowCount?: number
  hasArtwork?: boolean
  className?: string
}

/** The loading state of a list with 76 point rows. */
export function SkeletonRows({
  rowCount = 6,
  hasArtwork = true,
  className,
}: SkeletonRowsProps): ReactElement {
  const { t } = useTranslation()
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("skeleton.label")}
      className={cn("px-4", className)}
    >
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} className="h-19 flex-row items-center gap-3 opacity-60">
          {hasArtwork && <Skeleton variant="pulse" className="size-14 rounded-lg" />}
          <View className="flex-1 gap-2.5">
            <Skeleton
              variant="pulse"
              className={cn(
                "h-3.5 rounded-full",
                TITLE_WIDTH_CLASS_NAMES[rowIndex % TITLE_WIDTH_CLASS_NAMES.length]
              )}
            />
            <Skeleton variant="pulse" className="h-2.5 w-1/4 rounded-full" />
          </View>
        </View>
      ))}
    </View>
  )
}
