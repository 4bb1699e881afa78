export const DEFAULT_AUTH_RETURN_URL = "utaori://sign-in"

export interface ServerConfig {
  /** Has no trailing slash. */
  apiUrl: string
  /** The URL to which sign-in returns. The server compares it exactly. */
  authReturnUrl: string
}

/** Returns null for a build without a server. Expo inlines both variables at build time. */
export function readServerConfig(): ServerConfig | null {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL
  if (!apiUrl) return null
  return {
    apiUrl: apiUrl.replace(/\/$/, ""),
    authReturnUrl: process.env.EXPO_PUBLIC_AUTH_RETURN_URL || DEFAULT_AUTH_RETURN_URL,
  }
}
