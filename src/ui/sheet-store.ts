import type { BottomSheetRef } from "heroui-native/bottom-sheet"
import { cloneElement, createRef, type ReactElement } from "react"
import { create } from "zustand"

/** At most one sheet is open. */
export const useSheetStore = create<{ sheet: ReactElement | null }>(() => ({ sheet: null }))
export const openSheetRef = createRef<BottomSheetRef>()

let presentationCount = 0
let isDismissing = false

export function unmountSheet(): void {
  isDismissing = false
  useSheetStore.setState({ sheet: null })
}

/** Resolves once the sheet is gone. iOS cannot present a picker or another sheet before that. */
export async function dismissSheet(): Promise<void> {
  isDismissing = true
  try {
    await openSheetRef.current?.dismiss()
  } finally {
    unmountSheet()
  }
}

/** A closing sheet stays pressable, so a call during the animation is ignored. */
export async function dismissSheetAndRun(action: () => unknown): Promise<void> {
  if (isDismissing) return
  await dismissSheet()
  await action()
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
