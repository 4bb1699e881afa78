import LibraryIcon from "@hugeicons/core-free-icons/LibraryIcon"
import PlayCircleIcon from "@hugeicons/core-free-icons/PlayCircleIcon"
import Search01Icon from "@hugeicons/core-free-icons/Search01Icon"
import Settings01Icon from "@hugeicons/core-free-icons/Settings01Icon"
import { type BottomTabBarProps, Tabs } from "expo-router/js-tabs"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import { cn } from "tailwind-variants"
import { ScopedTheme } from "uniwind"

import { MiniPlayer } from "@/modules/mini-player/ui/mini-player"
import { useCurrentTrack } from "@/modules/playback/store"
import { useScreenTheme } from "@/ui/dark-screen"
import { Icon } from "@/ui/icon"
import { Text } from "@/ui/text"

const TABS = [
  { routeName: "index", labelKey: "app.tabs.library", icon: LibraryIcon },
  { routeName: "now-playing", labelKey: "app.tabs.nowPlaying", icon: PlayCircleIcon },
  { routeName: "search", labelKey: "app.tabs.search", icon: Search01Icon },
  { routeName: "settings", labelKey: "app.tabs.settings", icon: Settings01Icon },
] as const

function TabBar({ state, navigateToTab }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation()
  const track = useCurrentTrack()
  const theme = useScreenTheme()
  const activeRouteName = state.routes[state.index]?.name

  return (
    <ScopedTheme theme={theme}>
      {track && activeRouteName !== "now-playing" && <MiniPlayer track={track} />}
      <View
        testID="tab-bar"
        role="tablist"
        className="flex-row border-t border-border bg-background pb-safe"
      >
        {TABS.map(({ routeName, labelKey, icon }) => {
          const route = state.routes.find(({ name }) => name === routeName)
          const isActive = routeName === activeRouteName
          return (
            <Pressable
              key={routeName}
              role="tab"
              aria-selected={isActive}
              className="h-14 flex-1 items-center justify-center gap-0.5 active:opacity-60"
              onPress={() => route && navigateToTab(route.key)}
            >
              <Icon icon={icon} size={24} color={isActive ? "foreground" : "muted"} />
              <Text
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
                className={cn("text-xs font-semibold", !isActive && "text-muted")}
              >
                {t(labelKey)}
              </Text>
            </Pressable>
          )
        })}
      </View>
    </ScopedTheme>
  )
}

export function TabsLayout(): ReactElement {
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  )
}
