import BookOpen01Icon from "@hugeicons/core-free-icons/BookOpen01Icon"
import { Skeleton } from "heroui-native/skeleton"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { ActionButton } from "@/ui/action-button"
import { EmptyState } from "@/ui/empty-state"
import { Text } from "@/ui/text"

import { reopenAssets } from "../queries"

export function LookupSkeleton({ word }: { word: string }): ReactElement {
  const { t } = useTranslation()
  return (
    <View accessible role="progressbar" aria-label={t("skeleton.label")} className="gap-4 py-4">
      <Text className="text-[32px] leading-10.5 font-bold">{word}</Text>
      <View className="gap-4 opacity-50">
        <View className="flex-row gap-2">
          {[0, 1, 2].map((cardIndex) => (
            <View key={cardIndex} className="flex-1">
              <Skeleton variant="pulse" className="h-16 rounded-xl" />
            </View>
          ))}
        </View>
        <Skeleton variant="pulse" className="mt-2 h-4 w-4/5 rounded-full" />
        <Skeleton variant="pulse" className="h-4 w-3/5 rounded-full" />
        <Skeleton variant="pulse" className="mt-2 h-24 rounded-xl" />
      </View>
    </View>
  )
}

export function LookupError(): ReactElement {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon={BookOpen01Icon}
      title={t("dictionary.unavailableTitle")}
      message={t("dictionary.unavailableMessage")}
    >
      <ActionButton label={t("common.retry")} onPress={reopenAssets} />
    </EmptyState>
  )
}
