import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon"
import WifiOff01Icon from "@hugeicons/core-free-icons/WifiOff01Icon"
import { useLocales } from "expo-localization"
import { Redirect } from "expo-router"
import { Spinner } from "heroui-native/spinner"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { useIsOnline } from "@/modules/account/connectivity"
import { useServices } from "@/services/services"
import { ActionButton } from "@/ui/action-button"
import { EmptyState } from "@/ui/empty-state"
import { Screen } from "@/ui/screen"
import { Text } from "@/ui/text"

import { useDictionaryStore } from "../store"
import { createTranslationUrl } from "../translation-url"

function OfflineState(): ReactElement {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon={WifiOff01Icon}
      title={t("dictionary.web.offlineTitle")}
      message={t("dictionary.web.offlineMessage")}
    />
  )
}

function TranslationPage({ url, text }: { url: string; text: string }): ReactElement {
  const { t } = useTranslation()
  const { WebPage } = useServices()
  const [status, setStatus] = useState<"loading" | "loaded" | "failed">("loading")
  const isOnline = useIsOnline()

  // A request that failed for lack of a network is sent again when the network returns.
  if (!isOnline && status === "failed") setStatus("loading")
  if (!isOnline && status !== "loaded") return <OfflineState />
  if (status === "failed")
    return (
      <EmptyState
        icon={Alert02Icon}
        title={t("dictionary.web.failedTitle")}
        message={t("dictionary.web.failedMessage")}
      >
        <ActionButton label={t("common.retry")} onPress={() => setStatus("loading")} />
      </EmptyState>
    )

  return (
    <View className="flex-1 pb-safe">
      <WebPage url={url} onLoad={() => setStatus("loaded")} onError={() => setStatus("failed")} />
      {status === "loading" && (
        <View
          accessible
          role="progressbar"
          aria-label={t("dictionary.web.loading")}
          className="absolute inset-0 items-center justify-center gap-2 bg-background px-8"
        >
          <Spinner size="lg" />
          <Text numberOfLines={4} className="mt-3 text-center text-lg font-semibold">
            {text}
          </Text>
          <Text className="text-center text-sm text-muted">{t("dictionary.web.loading")}</Text>
        </View>
      )}
    </View>
  )
}

export function TranslationScreen(): ReactElement {
  const { t } = useTranslation()
  const languageTags = useLocales().map((locale) => locale.languageTag)
  const source = useDictionaryStore((state) => state.translationSource)
  if (!source) return <Redirect href="/" />

  const url = createTranslationUrl(source.text, source.language, languageTags)
  return (
    <Screen hasBackButton title={t("dictionary.translateOnWeb")}>
      <TranslationPage url={url} text={source.text} />
    </Screen>
  )
}
