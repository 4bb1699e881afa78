import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { useServices } from "@/services/services"
import { SettingsGroup } from "@/ui/settings-group"
import { SettingsRow } from "@/ui/settings-row"

import { backUpLyrics, pickBackupToRestore } from "../actions"
import { useBackupStore } from "../store"
import { RestoreDialog } from "./restore-dialog"

export function BackupGroup(): ReactElement {
  const { t } = useTranslation()
  const services = useServices()
  const activity = useBackupStore((state) => state.activity)
  const restoreStep = useBackupStore((state) => state.restoreStep)
  const percentage = useBackupStore((state) => state.percentage)

  return (
    <View>
      <SettingsGroup title={t("backup.title")}>
        <SettingsRow
          label={t("backup.backUp")}
          description={t("backup.backUpDescription")}
          value={activity === "backingUp" ? `${percentage}%` : undefined}
          onPress={() => backUpLyrics(services)}
        />
        <SettingsRow
          label={t("backup.restore")}
          description={t("backup.restoreDescription")}
          value={activity === "opening" ? t("backup.opening") : undefined}
          onPress={() => pickBackupToRestore(services)}
        />
      </SettingsGroup>
      {restoreStep && <RestoreDialog step={restoreStep} percentage={percentage} />}
    </View>
  )
}
