import type { BottomSheetRef } from "heroui-native/bottom-sheet"
import { cloneElement, createRef, type ReactElement } from "react"
import { create } from "zustand"

/** At most one sheet is open. */
export const useSheetStore = create<{ sheet: ReactElement | null }>(() => ({ sheet: null }))
export const openSheetRef = createRef<BottomSheetRef>()

let presentationCount = 0

export function unmountSheet(): void {
  useSheetStore.setState({ sheet: null })
}

/** Resolves once the sheet is gone. iOS cannot present a picker or another sheet before that. */
export async function dismissSheet(): Promise<void> {
  await openSheetRef.current?.dismiss()
  unmountSheet()
}

/** Replaces the open sheet with `sheet`, an element that renders `Sheet`. Its props are fixed. */
export async function showSheet(sheet: ReactElement): Promise<void> {
  await dismissSheet()
  presentationCount += 1
  useSheetStore.setState({ sheet: cloneElement(sheet, { key: presentationCount }) })
}

export function useIsSheetOpen(): boolean {
  return useSheetStore((state) => state.sheet !== null)
}
