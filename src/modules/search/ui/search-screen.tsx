import GlobalSearchIcon from "@hugeicons/core-free-icons/GlobalSearchIcon"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { EmptyState } from "@/ui/empty-state"
import { Screen } from "@/ui/screen"

export function SearchScreen(): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen title={t("app.tabs.search")}>
      <EmptyState
        icon={GlobalSearchIcon}
        title={t("online.notConfiguredTitle")}
        message={t("online.notConfiguredMessage")}
      />
    </Screen>
  )
}
