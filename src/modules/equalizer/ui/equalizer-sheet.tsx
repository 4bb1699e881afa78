import SlidersVerticalIcon from "@hugeicons/core-free-icons/SlidersVerticalIcon"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { useSetting } from "@/modules/settings-store/use-setting"
import { Banner } from "@/ui/banner"
import { Pill } from "@/ui/pill"
import { Sheet } from "@/ui/sheet"
import { showSheet } from "@/ui/sheet-store"

import { EQUALIZER_PRESETS, getPresetName } from "../presets"
import { useEqualizerStore } from "../store"
import { BandSliders } from "./band-sliders"

function EqualizerSheet(): ReactElement {
  const { t } = useTranslation()
  const isAvailable = useEqualizerStore((state) => state.isAvailable)
  const [bandsDb, setBandsDb] = useSetting("equalizerBandsDb")
  const presetName = getPresetName(bandsDb)

  return (
    // A vertical drag moves a slider, so it must not also move the sheet.
    <Sheet title={t("equalizer.title")} isDraggable={false}>
      <View className="gap-3">
        {!isAvailable && <Banner message={t("equalizer.unavailable")} />}
        <View className="flex-row flex-wrap gap-x-2">
          {EQUALIZER_PRESETS.map((preset) => (
            <Pill
              key={preset.name}
              role="radio"
              label={t(`equalizer.presets.${preset.name}`)}
              isSelected={preset.name === presetName}
              onPress={() => setBandsDb([...preset.bandsDb])}
            />
          ))}
          {presetName === "custom" && (
            <Pill isSelected role="radio" label={t("equalizer.presets.custom")} />
          )}
        </View>
        <BandSliders bandsDb={bandsDb} onChange={setBandsDb} />
      </View>
    </Sheet>
  )
}

/** Opens the equalizer sheet, and is highlighted unless the bands are flat. */
export function EqualizerButton(): ReactElement {
  const { t } = useTranslation()
  const [bandsDb] = useSetting("equalizerBandsDb")
  return (
    <Pill
      icon={SlidersVerticalIcon}
      aria-label={t("equalizer.title")}
      isSelected={getPresetName(bandsDb) !== "flat"}
      onPress={() => showSheet(<EqualizerSheet />)}
    />
  )
}
