import type { ExpoConfig } from "expo/config"

/**
 * Registers an https `returnUrl` as an iOS universal link and a verified Android App Link.
 * A custom-scheme URL needs nothing beyond `config.scheme`.
 */
export function withAuthReturnLink(
  config: ExpoConfig,
  { returnUrl }: { returnUrl: string | undefined }
): ExpoConfig {
  if (!returnUrl) return config
  if (!URL.canParse(returnUrl)) {
    throw new TypeError(
      `EXPO_PUBLIC_AUTH_RETURN_URL must be an absolute URL, received ${returnUrl}`
    )
  }
  const { protocol, hostname, pathname } = new URL(returnUrl)
  if (protocol !== "https:") return config

  return {
    ...config,
    ios: {
      ...config.ios,
      // ASWebAuthenticationSession accepts an https callback from iOS 17.4, and verifies it through
      // webcredentials.
      deploymentTarget: "17.4",
      associatedDomains: [`applinks:${hostname}`, `webcredentials:${hostname}`],
    },
    android: {
      ...config.android,
      intentFilters: [
        {
          action: "VIEW",
          autoVerify: true,
          category: ["BROWSABLE", "DEFAULT"],
          data: [{ scheme: "https", host: hostname, path: pathname }],
        },
      ],
    },
  }
}
