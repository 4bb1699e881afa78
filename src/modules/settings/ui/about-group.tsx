import Constants from "expo-constants"
import { router } from "expo-router"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { SettingsGroup } from "@/ui/settings-group"
import { SettingsRow } from "@/ui/settings-row"

import { openLink } from "../open-link"

export function AboutGroup(): ReactElement {
  const { t } = useTranslation()
  const contactEmail = process.env.EXPO_PUBLIC_CONTACT_EMAIL

  return (
    <SettingsGroup title={t("about.title")}>
      <SettingsRow label={t("about.version")} value={Constants.expoConfig?.version} />
      <SettingsRow label={t("about.privacy.title")} onPress={() => router.push("/about/privacy")} />
      <SettingsRow label={t("about.credits.title")} onPress={() => router.push("/about/credits")} />
      <SettingsRow
        label={t("about.licenses.title")}
        onPress={() => router.push("/about/licenses")}
      />
      {!!contactEmail && (
        <SettingsRow
          label={t("about.contact")}
          description={contactEmail}
          onPress={() => openLink(`mailto:${contactEmail}`)}
        />
      )}
    </SettingsGroup>
  )
}
