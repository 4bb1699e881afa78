import GlobalSearchIcon from "@hugeicons/core-free-icons/GlobalSearchIcon"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { useSession } from "@/modules/account/store"
import { useServices } from "@/services/services"
import { EmptyState } from "@/ui/empty-state"
import { Screen } from "@/ui/screen"

import { useSearchCriteria } from "../use-search-criteria"
import { SearchView } from "./search-view"
import { SignInCard } from "./sign-in-card"

export function SearchScreen(): ReactElement {
  const { t } = useTranslation()
  const { serverConfig } = useServices()
  const session = useSession()
  // The criteria are held here, so that a prefilled query outlasts the sign-in.
  const controls = useSearchCriteria()

  function renderContent(): ReactElement {
    if (session) return <SearchView key={session.anonId} session={session} {...controls} />
    if (serverConfig) return <SignInCard />
    return (
      <EmptyState
        icon={GlobalSearchIcon}
        title={t("online.notConfiguredTitle")}
        message={t("online.notConfiguredMessage")}
      />
    )
  }

  return <Screen title={t("app.tabs.search")}>{renderContent()}</Screen>
}
