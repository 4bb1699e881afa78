import { useMutation } from "@tanstack/react-query"
import { router } from "expo-router"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import type { Session } from "@/modules/account/schema"
import { signOut } from "@/modules/account/session"
import { useSession } from "@/modules/account/store"
import { runWithRetryDialog } from "@/modules/account/ui/retry-dialog"
import { deleteOnlineData } from "@/modules/shared-lyrics/account-data"
import { useSharedLyricsStore } from "@/modules/shared-lyrics/store"
import { useServices } from "@/services/services"
import { requestConfirmation } from "@/ui/confirmation"
import { SettingsGroup } from "@/ui/settings-group"
import { SettingsRow } from "@/ui/settings-row"
import { showSheet } from "@/ui/sheet-store"
import { reportFailure, showToast } from "@/ui/toast"

import { HiddenAuthorsSheet } from "./hidden-authors-sheet"

function SignedInGroup({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation()
  const services = useServices()
  const hiddenAuthorCount = useSharedLyricsStore((state) => state.hiddenHandles.length)
  const deletion = useMutation({ mutationFn: () => deleteOnlineData(services, session) })

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("online.account.signOutTitle"),
      message: t("online.account.signOutMessage"),
      confirmLabel: t("online.account.signOut"),
    })
    if (isConfirmed) await signOut(services)
  }

  async function confirmDeletion(): Promise<void> {
    const appleNote = session.provider === "apple" ? `\n\n${t("online.account.appleNote")}` : ""
    const isConfirmed = await requestConfirmation({
      title: t("online.account.deleteTitle"),
      message: t("online.account.deleteMessage") + appleNote,
      confirmLabel: t("common.delete"),
      isDestructive: true,
    })
    if (!isConfirmed) return
    const isDeleted = await runWithRetryDialog(
      t("online.account.deleteFailed"),
      deletion.mutateAsync
    )
    if (isDeleted) showToast(t("online.account.deleted"))
  }

  return (
    <SettingsGroup title={t("online.account.title")}>
      <SettingsRow
        label={`@${session.handle}`}
        description={t(`online.account.providers.${session.provider}`)}
      />
      <SettingsRow
        label={t("online.hiddenAuthors.title")}
        value={String(hiddenAuthorCount)}
        onPress={() => showSheet(<HiddenAuthorsSheet session={session} />)}
      />
      <SettingsRow
        label={t("online.account.signOut")}
        onPress={deletion.isPending ? undefined : () => reportFailure(confirmSignOut())}
      />
      <SettingsRow
        isDestructive
        label={t("online.account.deleteData")}
        value={deletion.isPending ? t("online.account.deleting") : undefined}
        onPress={deletion.isPending ? undefined : () => void confirmDeletion()}
      />
    </SettingsGroup>
  )
}

export function AccountGroup(): ReactElement {
  const { t } = useTranslation()
  const { serverConfig } = useServices()
  const session = useSession()
  if (session) return <SignedInGroup session={session} />

  return (
    <SettingsGroup title={t("online.account.title")}>
      {serverConfig ? (
        <SettingsRow
          label={t("online.account.signIn")}
          description={t("online.account.signInDescription")}
          onPress={() => router.navigate("/search")}
        />
      ) : (
        <SettingsRow
          label={t("online.notConfiguredTitle")}
          description={t("online.notConfiguredMessage")}
        />
      )}
    </SettingsGroup>
  )
}
