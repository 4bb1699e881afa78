import { readServerConfig } from "@/services/server-config"

/**
 * Keeps expo-router from navigating to the sign-in return link, which expo-auth-session consumes.
 * If that link launched the app, the PKCE verifier is lost, so the sign-in card is shown again.
 */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string
  initial: boolean
}): string | null {
  const [baseUrl] = path.split(/[?#]/)
  if (baseUrl !== readServerConfig()?.authReturnUrl) return path
  return initial ? "/search" : null
}
