import { getLyricTiming, type LyricDocument } from "@utaori/lyrics"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { useSession } from "@/modules/account/store"
import { useServices } from "@/services/services"
import { ActionButton } from "@/ui/action-button"
import { Banner } from "@/ui/banner"
import { Sheet } from "@/ui/sheet"
import { dismissSheet } from "@/ui/sheet-store"
import { Text } from "@/ui/text"

import { isTooLargeToPublish, type PublishFields } from "../publishing"
import { PublishForm } from "./publish-form"
import { SheetSignIn } from "./sheet-sign-in"

/** Returns the reason why no account can publish `document`, or null. */
function useRefusalMessage(document: LyricDocument): string | null {
  const { t } = useTranslation()
  const { serverConfig } = useServices()
  if (!serverConfig) return t("online.notConfiguredMessage")
  if (getLyricTiming(document.lines) === "none") return t("online.publish.untimed")
  return isTooLargeToPublish(document) ? t("online.errors.tooLarge") : null
}

/** `document.title` and `document.artist` prefill the form. A signed-out user signs in first. */
export function PublishSheet({ document }: { document: LyricDocument }): ReactElement {
  const { t } = useTranslation()
  const session = useSession()
  const refusalMessage = useRefusalMessage(document)
  // The edits are held here, so that they outlast a session that expires during the upload.
  const [editedFields, setEditedFields] = useState<PublishFields | null>(null)

  function renderContent(): ReactElement {
    if (refusalMessage !== null)
      return (
        <>
          <Banner message={refusalMessage} />
          <ActionButton variant="tertiary" label={t("common.close")} onPress={dismissSheet} />
        </>
      )
    if (!session)
      return (
        <>
          <Text className="text-muted">{t("online.publish.signInFirst")}</Text>
          <SheetSignIn />
        </>
      )
    return (
      <PublishForm
        session={session}
        document={document}
        fields={editedFields ?? { title: document.title ?? "", artist: document.artist ?? "" }}
        onChange={setEditedFields}
      />
    )
  }

  return (
    <Sheet title={t("online.publish.title")} isDismissible={editedFields === null}>
      <View className="gap-3">{renderContent()}</View>
    </Sheet>
  )
}
