import { router } from "expo-router"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView } from "react-native"

import { formatSignedNumber } from "@/lib/format"
import { BackupGroup } from "@/modules/backup/ui/backup-group"
import { useAreLearnerToolsAllowed } from "@/modules/settings-store/use-learner-tools"
import { useSetting } from "@/modules/settings-store/use-setting"
import { Screen } from "@/ui/screen"
import { SettingsGroup } from "@/ui/settings-group"
import { SettingsRow, SwitchRow } from "@/ui/settings-row"

import { AccountGroup } from "./account-group"
import { AboutGroup } from "./about-group"
import { AppearanceGroup } from "./appearance-group"

type SwitchName = "showFurigana" | "showRomaji" | "showTranslation" | "advancedEnabled"

function SettingSwitch({ name }: { name: SwitchName }): ReactElement {
  const { t } = useTranslation()
  const [isChecked, setIsChecked] = useSetting(name)
  return (
    <SwitchRow
      label={t(`settings.${name}.label`)}
      description={t(`settings.${name}.description`)}
      isChecked={isChecked}
      onChange={setIsChecked}
    />
  )
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation()
  const [globalOffsetMs] = useSetting("globalOffsetMs")
  const areLearnerToolsAllowed = useAreLearnerToolsAllowed()

  return (
    <Screen title={t("app.tabs.settings")}>
      <ScrollView contentContainerClassName="gap-6 px-4 pt-2 pb-8">
        <AccountGroup />
        <AppearanceGroup />
        <SettingsGroup title={t("settings.readings")}>
          <SettingSwitch name="showFurigana" />
          {areLearnerToolsAllowed && <SettingSwitch name="showRomaji" />}
          <SettingSwitch name="showTranslation" />
        </SettingsGroup>
        <SettingsGroup title={t("syncOffset.offset")}>
          <SettingsRow
            label={t("syncOffset.title")}
            description={t("settings.syncDescription")}
            value={t("syncOffset.value", { value: formatSignedNumber(globalOffsetMs) })}
            onPress={() => router.push("/sync-offset")}
          />
        </SettingsGroup>
        <BackupGroup />
        <SettingsGroup title={t("settings.advanced")}>
          <SettingSwitch name="advancedEnabled" />
        </SettingsGroup>
        <AboutGroup />
      </ScrollView>
    </Screen>
  )
}
