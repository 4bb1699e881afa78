import type { AuthProvider } from "@utaori/api-contract"
import { Spinner } from "heroui-native/spinner"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Pressable } from "react-native"
import { cn } from "tailwind-variants"
import { useUniwind } from "uniwind"

import { Text } from "@/ui/text"

import { AppleLogo, GoogleLogo } from "./provider-logos"

/** The providers' guidelines fix these colors, so they are not theme tokens. */
const BRAND_STYLES = {
  google: {
    Logo: GoogleLogo,
    light: { backgroundColor: "#ffffff", borderColor: "#747775", color: "#1f1f1f" },
    dark: { backgroundColor: "#131314", borderColor: "#8e918f", color: "#e3e3e3" },
  },
  apple: {
    Logo: AppleLogo,
    light: { backgroundColor: "#000000", borderColor: "#000000", color: "#ffffff" },
    dark: { backgroundColor: "#ffffff", borderColor: "#ffffff", color: "#000000" },
  },
}

interface ProviderButtonProps {
  provider: AuthProvider
  /** The provider with which a sign-in is in progress. It disables both buttons. */
  pendingProvider: AuthProvider | null
  onPress: () => void
}

export function ProviderButton({
  provider,
  pendingProvider,
  onPress,
}: ProviderButtonProps): ReactElement {
  const { t } = useTranslation()
  const { theme } = useUniwind()
  const { Logo } = BRAND_STYLES[provider]
  const { color, ...surfaceStyle } = BRAND_STYLES[provider][theme]
  const isPending = pendingProvider === provider

  return (
    <Pressable
      role="button"
      aria-busy={isPending}
      disabled={pendingProvider !== null}
      style={surfaceStyle}
      className={cn(
        "min-h-12 flex-row items-center justify-center gap-2.5 rounded-3xl border px-4 py-2 active:opacity-70",
        pendingProvider !== null && !isPending && "opacity-40"
      )}
      onPress={onPress}
    >
      {isPending ? <Spinner size="sm" color={color} /> : <Logo color={color} />}
      <Text style={{ color }} className="shrink font-medium">
        {t(`online.signIn.${provider}`)}
      </Text>
    </Pressable>
  )
}
