import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView } from "react-native"

import { Screen } from "@/ui/screen"
import { SettingsGroup } from "@/ui/settings-group"
import { SettingsRow } from "@/ui/settings-row"
import { showSheet } from "@/ui/sheet-store"
import { Text } from "@/ui/text"

import { IPADIC_LICENSE_ID } from "../license-schema"
import { openLink } from "../open-link"
import { useLicenses } from "../use-licenses"
import { LicenseSheet } from "./license-sheet"

const LINK_URLS = {
  edict: "https://www.edrdg.org/wiki/index.php/JMdict-EDICT_Dictionary_Project",
  kanjidic: "https://www.edrdg.org/wiki/index.php/KANJIDIC_Project",
  edrdgLicense: "https://www.edrdg.org/edrdg/licence.html",
  creativeCommons: "https://creativecommons.org/licenses/by-sa/3.0/",
  jsut: "https://github.com/sarulab-speech/jsut-label",
}

function LinkRow({ name }: { name: keyof typeof LINK_URLS }): ReactElement {
  const { t } = useTranslation()
  return (
    <SettingsRow
      label={t(`about.credits.links.${name}`)}
      onPress={() => openLink(LINK_URLS[name])}
    />
  )
}

function Paragraph({ text }: { text: string }): ReactElement {
  return <Text className="p-4 text-sm leading-5.5 text-muted">{text}</Text>
}

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation()
  const ipadicLicense = useLicenses().data?.find(({ id }) => id === IPADIC_LICENSE_ID)

  return (
    <Screen hasBackButton title={t("about.credits.title")}>
      <ScrollView contentContainerClassName="gap-6 px-4 pt-2 pb-safe-offset-8">
        <SettingsGroup title={t("about.credits.dictionaryTitle")}>
          <Paragraph text={t("about.credits.dictionary")} />
          <LinkRow name="edict" />
          <LinkRow name="kanjidic" />
          <LinkRow name="edrdgLicense" />
          <LinkRow name="creativeCommons" />
        </SettingsGroup>
        <SettingsGroup title={t("about.credits.readingsTitle")}>
          <Paragraph text={t("about.credits.ipadic")} />
          {ipadicLicense && (
            <SettingsRow
              label={t("about.credits.ipadicNotice")}
              onPress={() => showSheet(<LicenseSheet license={ipadicLicense} />)}
            />
          )}
          <Paragraph text={t("about.credits.corpora")} />
          <LinkRow name="jsut" />
        </SettingsGroup>
        <SettingsGroup title={t("about.credits.sampleTitle")}>
          <Paragraph text={t("about.credits.sample")} />
        </SettingsGroup>
      </ScrollView>
    </Screen>
  )
}
