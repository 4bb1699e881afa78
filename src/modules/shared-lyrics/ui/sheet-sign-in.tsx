import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { SignInButtons } from "@/modules/account/ui/sign-in-buttons"
import { ActionButton } from "@/ui/action-button"
import { dismissSheet } from "@/ui/sheet-store"

/** Replaces a form's buttons while there is no session. */
export function SheetSignIn(): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      <SignInButtons />
      <ActionButton variant="ghost" label={t("common.cancel")} onPress={dismissSheet} />
    </>
  )
}
