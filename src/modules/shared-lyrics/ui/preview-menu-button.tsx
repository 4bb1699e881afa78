import Delete02Icon from "@hugeicons/core-free-icons/Delete02Icon"
import Flag02Icon from "@hugeicons/core-free-icons/Flag02Icon"
import MoreHorizontalIcon from "@hugeicons/core-free-icons/MoreHorizontalIcon"
import UserBlock01Icon from "@hugeicons/core-free-icons/UserBlock01Icon"
import { useMutation } from "@tanstack/react-query"
import type { SharedLyricRef } from "@utaori/api-contract"
import { Spinner } from "heroui-native/spinner"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import type { Session } from "@/modules/account/schema"
import { runWithRetryDialog } from "@/modules/account/ui/retry-dialog"
import { useServices } from "@/services/services"
import { requestConfirmation } from "@/ui/confirmation"
import { IconButton } from "@/ui/icon-button"
import { MenuRow } from "@/ui/menu-row"
import { Sheet } from "@/ui/sheet"
import { showSheet } from "@/ui/sheet-store"
import { showToast } from "@/ui/toast"

import { hideAuthor } from "../hidden-authors"
import { closePreview } from "../preview-navigation"
import { unpublishLyric } from "../publishing"
import { ReportSheet } from "./report-sheet"

export function PreviewMenuButton({
  session,
  lyric,
}: {
  session: Session
  lyric: SharedLyricRef
}): ReactElement {
  const { t } = useTranslation()
  const services = useServices()
  const { remoteId, title, authorHandle: handle } = lyric
  const unpublishing = useMutation({
    mutationFn: () => unpublishLyric(services, session, remoteId),
  })

  async function confirmUnpublish(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("online.unpublish.title", { title }),
      message: t("online.unpublish.message"),
      confirmLabel: t("online.unpublish.action"),
      isDestructive: true,
    })
    if (
      isConfirmed &&
      (await runWithRetryDialog(t("online.unpublish.failed"), unpublishing.mutateAsync))
    ) {
      closePreview(remoteId)
      showToast(t("online.unpublish.done"))
    }
  }

  async function hideLyricAuthor(): Promise<void> {
    await hideAuthor(services, session, handle)
    closePreview(remoteId)
    showToast(t("online.hiddenAuthors.hidden", { handle }), t("online.hiddenAuthors.undoHint"))
  }

  function showMenu(): Promise<void> {
    return showSheet(
      <Sheet>
        {handle === session.handle ? (
          <MenuRow
            isDestructive
            icon={Delete02Icon}
            label={t("online.unpublish.action")}
            onPress={confirmUnpublish}
          />
        ) : (
          <>
            <MenuRow
              icon={UserBlock01Icon}
              label={t("online.hiddenAuthors.hide", { handle })}
              description={t("online.hiddenAuthors.hideDescription")}
              onPress={hideLyricAuthor}
            />
            <MenuRow
              isDestructive
              icon={Flag02Icon}
              label={t("online.report.title")}
              onPress={() => showSheet(<ReportSheet remoteId={remoteId} />)}
            />
          </>
        )}
      </Sheet>
    )
  }

  if (unpublishing.isPending) return <Spinner className="m-2.5" />
  return (
    <IconButton
      icon={MoreHorizontalIcon}

      label={t("online.preview.menu")}
      onPress={showMenu}
    />
  )
}
