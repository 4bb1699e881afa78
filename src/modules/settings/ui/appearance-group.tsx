import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { type Settings, settingsSchema } from "@/modules/settings-store/schema"
import { useSetting } from "@/modules/settings-store/use-setting"
import { OptionSheet } from "@/ui/option-sheet"
import { SettingsGroup } from "@/ui/settings-group"
import { SettingsRow } from "@/ui/settings-row"
import { showSheet } from "@/ui/sheet-store"

type OptionName = "uiLanguage" | "theme" | "lyricSize"

function SettingOptionRow({ name }: { name: OptionName }): ReactElement {
  const { t } = useTranslation()
  const [selectedValue, setSelectedValue] = useSetting(name)
  const title = t(`settings.${name}`)
  const values: Settings[OptionName][] = settingsSchema.shape[name].options
  const options = values.map((value) => ({ value, label: t(`settings.options.${value}`) }))

  return (
    <SettingsRow
      label={title}
      value={t(`settings.options.${selectedValue}`)}
      onPress={() =>
        showSheet(
          <OptionSheet
            title={title}
            options={options}
            value={selectedValue}
            onChange={setSelectedValue}
          />
        )
      }
    />
  )
}

export function AppearanceGroup(): ReactElement {
  const { t } = useTranslation()
  return (
    <SettingsGroup title={t("settings.appearance")}>
      <SettingOptionRow name="uiLanguage" />
      <SettingOptionRow name="theme" />
      <SettingOptionRow name="lyricSize" />
    </SettingsGroup>
  )
}
