import { Dialog } from "heroui-native/dialog"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, useWindowDimensions, View } from "react-native"

import { formatDateTime } from "@/lib/format-date-time"
import { useServices } from "@/services/services"
import { ActionButton } from "@/ui/action-button"
import { Banner } from "@/ui/banner"
import { ProgressBar } from "@/ui/progress-bar"
import { reportFailure } from "@/ui/toast"

import { confirmRestore, previewRestore } from "../actions"
import { resetBackupState, type RestoreStep } from "../store"
import { RestoreDetails } from "./restore-details"

const MAX_BODY_HEIGHT_FRACTION = 0.6

type DialogState = "preview" | "upToDate" | "progress" | "completed" | "stopped" | "failed"

function getDialogState(step: RestoreStep): DialogState {
  if (step.name === "summary") return step.counts.outcome
  return step.counts.trackCount + step.counts.settingCount === 0 ? "upToDate" : step.name
}

/** Damaged versions are known only after the restore has read them. */
function getDamagedCount({ name, counts, backup }: RestoreStep): number {
  return name === "summary" ? counts.damagedCount : backup.header.trackCount - backup.tracks.length
}

function DialogButtons({ step }: { step: RestoreStep }): ReactElement {
  const { t } = useTranslation()
  const services = useServices()
  if (step.name === "progress") {
    const stopRestore = (): void => step.controller.abort()
    return <ActionButton variant="ghost" label={t("backup.stop")} onPress={stopRestore} />
  }

  switch (getDialogState(step)) {
    case "preview":
      return (
        <>
          <ActionButton variant="ghost" label={t("common.cancel")} onPress={resetBackupState} />
          <ActionButton label={t("backup.restore")} onPress={() => confirmRestore(services)} />
        </>
      )
    case "failed":
      return (
        <>
          <ActionButton variant="ghost" label={t("common.close")} onPress={resetBackupState} />
          <ActionButton
            label={t("common.retry")}
            onPress={() => reportFailure(previewRestore(services, step.backup))}
          />
        </>
      )
    default:
      return <ActionButton label={t("common.done")} onPress={resetBackupState} />
  }
}

export function RestoreDialog({
  step,
  percentage,
}: {
  step: RestoreStep
  percentage: number
}): ReactElement {
  const { t, i18n } = useTranslation()
  const maxHeight = useWindowDimensions().height * MAX_BODY_HEIGHT_FRACTION
  const state = getDialogState(step)
  const title = t(`backup.dialog.${state}.title`)
  const date = formatDateTime(step.backup.header.createdAt, i18n.language)
  const damagedCount = getDamagedCount(step)

  return (
    <Dialog isOpen onOpenChange={state === "progress" ? undefined : resetBackupState}>
      <Dialog.Portal unstable_accessibilityContainerViewIsModal>
        <Dialog.Overlay />
        <Dialog.Content isSwipeable={false} className="gap-2">
          <Dialog.Title aria-live="polite" className="font-semibold">
            {title}
          </Dialog.Title>
          <ScrollView
            style={{ maxHeight }}
            contentContainerClassName="gap-3"
            alwaysBounceVertical={false}
          >
            <Dialog.Description>{t(`backup.dialog.${state}.message`, { date })}</Dialog.Description>
            {damagedCount > 0 && <Banner message={t("backup.damaged", { count: damagedCount })} />}
            {state === "progress" ? (
              <ProgressBar label={title} fraction={percentage / 100} />
            ) : (
              <RestoreDetails
                caption={t(step.name === "summary" ? "backup.added" : "backup.toBeAdded")}
                counts={step.counts}
              />
            )}
          </ScrollView>
          <View className="mt-4 flex-row flex-wrap justify-end gap-2">
            <DialogButtons step={step} />
          </View>
        </Dialog.Content>
      </Dialog.Portal>
    </Dialog>
  )
}
