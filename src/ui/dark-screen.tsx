import { useFocusEffect } from "expo-router"
import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import { ScopedTheme, useUniwind } from "uniwind"
import { create } from "zustand"

export const useDarkScreenStore = create(() => ({ focusedCount: 0 }))

function registerFocusedDarkScreen(): () => void {
  useDarkScreenStore.setState(({ focusedCount }) => ({ focusedCount: focusedCount + 1 }))
  return () =>
    useDarkScreenStore.setState(({ focusedCount }) => ({ focusedCount: focusedCount - 1 }))
}

/** A screen that is dark in both themes. The bars and overlays follow it while it is focused. */
export function DarkScreen({ children }: { children: ReactNode }): ReactElement {
  useFocusEffect(registerFocusedDarkScreen)
  return (
    <ScopedTheme theme="dark">
      <View className="flex-1 bg-background">{children}</View>
    </ScopedTheme>
  )
}

/** Returns the theme of the focused screen. */
export function useScreenTheme(): "light" | "dark" {
  const { theme } = useUniwind()
  return useDarkScreenStore((state) => state.focusedCount > 0) ? "dark" : theme
}
