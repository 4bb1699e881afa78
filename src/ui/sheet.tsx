import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon"
import { LinearGradient } from "expo-linear-gradient"
import { BottomSheet } from "heroui-native/bottom-sheet"
import {
  type ComponentProps,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  useRef,
} from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, useWindowDimensions } from "react-native"

import { setAlpha } from "./colors"
import { confirmDiscardChanges } from "./confirmation"
import { IconButton } from "./icon-button"
import { dismissSheet, openSheetRef, unmountSheet } from "./sheet-store"

const MAX_BODY_HEIGHT_FRACTION = 0.72

/** Starts above the content's top padding. */
const TINT_STYLE = { position: "absolute", top: -28, left: 0, right: 0, height: 200 } as const

interface SheetProps {
  title?: string
  /** The ref of a list in `children`. The list sets its own height and horizontal padding. */
  listRef?: ComponentProps<typeof BottomSheet>["scrollableRef"]
  /** When false, a close button replaces the drag gesture. */
  isDraggable?: boolean
  /** Set it to false to protect typed text: gestures are ignored, and Android's back asks first. */
  isDismissible?: boolean
  /** Colors the top of the sheet with a faint gradient. */
  tintColor?: string
  children: ReactNode
}

async function dismissAfterConfirmation(): Promise<void> {
  if (await confirmDiscardChanges()) await dismissSheet()
}

/** The frame of a sheet that `showSheet` opens. It fits its content, and scrolls when too tall. */
export function Sheet({
  title,
  listRef,
  isDraggable = true,
  isDismissible = true,
  tintColor,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation()
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null)
  const maxHeight = useWindowDimensions().height * MAX_BODY_HEIGHT_FRACTION

  // Unless this returns true, a sheet that is not dismissible lets the screen behind it go back.
  function handleBackPress(): boolean {
    if (!isDismissible) void dismissAfterConfirmation()
    return true
  }

  return (
    <BottomSheet
      ref={openSheetRef}
      initialDetentIndex={0}
      cornerRadius={32}
      dimOpacity={0.3}
      dismissible={isDismissible}
      draggable={isDraggable}
      grabber={isDraggable}
      grabberOptions={{ color: "#8e8e9380", adaptive: false }}
      scrollableRef={listRef ?? scrollRef}
      onBackPress={handleBackPress}
      onDidDismiss={unmountSheet}
    >
      <BottomSheet.Content className="px-0 pt-7">
        {tintColor !== undefined && (
          <LinearGradient
            colors={[setAlpha(tintColor, 0.16), setAlpha(tintColor, 0)]}
            style={TINT_STYLE}
          />
        )}
        {title !== undefined && (
          <BottomSheet.Title className="px-5 pb-3 text-xl font-semibold">{title}</BottomSheet.Title>
        )}
        {listRef ? (
          children
        ) : (
          <ScrollView
            ref={scrollRef}
            style={{ maxHeight }}
            contentContainerClassName="px-5"
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        )}
        {!isDraggable && (
          <IconButton
            icon={Cancel01Icon}
            size={20}
            label={t("common.close")}
            className="absolute -top-2 right-3"
            onPress={dismissSheet}
          />
        )}
      </BottomSheet.Content>
    </BottomSheet>
  )
}
