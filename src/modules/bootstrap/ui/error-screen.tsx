import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon"
import type { ErrorBoundaryProps } from "expo-router"
import { hide as hideSplashScreen } from "expo-splash-screen"
import { HeroUINativeProviderRaw } from "heroui-native/provider-raw"
import { type ReactElement, useEffect } from "react"
import { View } from "react-native"

import { i18n } from "@/i18n/i18n"
import { ActionButton } from "@/ui/action-button"
import { EmptyState } from "@/ui/empty-state"
import { Text } from "@/ui/text"

import { stopApp } from "../use-running-app"

/** Replaces the root layout, with its providers, after a render error or a start-up failure. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => hideSplashScreen(), [])

  return (
    <HeroUINativeProviderRaw config={{ devInfo: { stylingPrinciples: false } }}>
      <View className="flex-1 bg-background px-6 pt-safe pb-safe-offset-6">
        <EmptyState
          icon={Alert02Icon}
          title={i18n.t("app.errorTitle")}
          message={i18n.t("app.errorMessage")}
        >
          <ActionButton label={i18n.t("app.restart")} onPress={() => stopApp().then(retry)} />
        </EmptyState>
        <Text selectable numberOfLines={4} className="text-center text-xs text-muted">
          {error.message}
        </Text>
      </View>
    </HeroUINativeProviderRaw>
  )
}
