import { QueryClientProvider } from "@tanstack/react-query"
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router"
import { hide as hideSplashScreen } from "expo-splash-screen"
import { StatusBar } from "expo-status-bar"
import { useThemeColor } from "heroui-native/hooks"
import { type HeroUINativeConfig, HeroUINativeProvider } from "heroui-native/provider"
import { type ReactElement, useEffect } from "react"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { ScopedTheme, useUniwind } from "uniwind"

import { i18n } from "@/i18n/i18n"
import { queryClient } from "@/lib/query-client"
import { PlayerContext } from "@/modules/playback/player-context"
import { ConfirmationHost } from "@/ui/confirmation"
import { useScreenTheme } from "@/ui/dark-screen"
import { useSheetStore } from "@/ui/sheet-store"
import { MAX_FONT_SCALE } from "@/ui/text"
import { showErrorToast, ToastHost } from "@/ui/toast"

import { useAppearanceSettings } from "../use-appearance-settings"
import { useRunningApp } from "../use-running-app"

/** The tab bar, the mini player and a gap. */
const TOAST_BOTTOM_OFFSET = 136

function SheetHost(): ReactElement | null {
  return useSheetStore((state) => state.sheet)
}

/** The navigation theme colors what shows between screens during a transition. */
function ThemedStack(): ReactElement {
  const baseTheme = useUniwind().theme === "dark" ? DarkTheme : DefaultTheme
  const background = useThemeColor("background")

  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
      <Stack screenOptions={{ headerShown: false }} />
    </ThemeProvider>
  )
}

export function RootLayout(): ReactElement | null {
  useAppearanceSettings()
  const app = useRunningApp()
  const { theme } = useUniwind()
  const screenTheme = useScreenTheme()
  const insets = useSafeAreaInsets()

  useEffect(() => {
    if (!app) return
    hideSplashScreen()
    const count = app.unreadableRecordCount
    if (count > 0)
      showErrorToast(
        i18n.t("app.unreadableRecords", { count }),
        i18n.t("app.unreadableRecordsKept")
      )
  }, [app])

  if (!app) return null

  const config: HeroUINativeConfig = {
    devInfo: { stylingPrinciples: false },
    textProps: { maxFontSizeMultiplier: MAX_FONT_SCALE },
    textInputProps: { maxFontSizeMultiplier: MAX_FONT_SCALE },
    toast: {
      defaultProps: { placement: "bottom" },
      insets: { bottom: insets.bottom + TOAST_BOTTOM_OFFSET },
    },
  }

  // Sheets, dialogs and toasts take the theme of the screen behind them. Screens take the user's.
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <PlayerContext value={app.player}>
          <ScopedTheme theme={screenTheme}>
            <HeroUINativeProvider config={config}>
              <ScopedTheme theme={theme}>
                <ThemedStack />
              </ScopedTheme>
              <StatusBar style={screenTheme === "dark" ? "light" : "dark"} />
              <SheetHost />
              <ConfirmationHost />
              <ToastHost />
            </HeroUINativeProvider>
          </ScopedTheme>
        </PlayerContext>
      </QueryClientProvider>
    </GestureHandlerRootView>
  )
}
