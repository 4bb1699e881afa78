import SquareLock02Icon from "@hugeicons/core-free-icons/SquareLock02Icon"
import { useMutation } from "@tanstack/react-query"
import { AUTH_PROVIDERS, type AuthProvider } from "@utaori/api-contract"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { useServices } from "@/services/services"
import { Banner } from "@/ui/banner"
import { Icon } from "@/ui/icon"
import { Text } from "@/ui/text"

import { useIsOnline } from "../connectivity"
import { signIn } from "../session"
import { useAccountStore } from "../store"
import { ProviderButton } from "./provider-button"

/** Shows its messages inline, because a native sheet covers toasts. */
export function SignInButtons(): ReactElement {
  const { t } = useTranslation()
  const services = useServices()
  const isOnline = useIsOnline()
  const hasSessionExpired = useAccountStore((state) => state.hasSessionExpired)
  const attempt = useMutation({
    mutationFn: (provider: AuthProvider) => signIn(services, provider),
  })

  function getMessage(): string | null {
    if (attempt.isPending) return null
    if (!isOnline) return t("online.signIn.offline")
    if (attempt.isError) return t("online.signIn.failed")
    if (attempt.data === null) return t("online.signIn.cancelled")
    return hasSessionExpired ? t("online.errors.signedOut") : null
  }
  const message = getMessage()

  return (
    <View className="gap-3">
      {message !== null && <Banner message={message} />}
      {AUTH_PROVIDERS.map((provider) => (
        <ProviderButton
          key={provider}
          provider={provider}
          pendingProvider={attempt.isPending ? attempt.variables : null}
          onPress={() => attempt.mutate(provider)}
        />
      ))}
      <View className="mt-1 flex-row items-center justify-center gap-1.5">
        <Icon icon={SquareLock02Icon} size={14} color="muted" />
        <Text className="shrink text-xs text-muted">{t("online.signIn.privacy")}</Text>
      </View>
    </View>
  )
}
