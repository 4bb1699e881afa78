import CloudAlertIcon from "@hugeicons/core-free-icons/CloudAlertIcon"
import type { UseQueryResult } from "@tanstack/react-query"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ActionButton } from "@/ui/action-button"
import { Banner } from "@/ui/banner"
import { EmptyState } from "@/ui/empty-state"

import { getFailureMessageKey, isRetryable } from "../request-error"

export interface RequestFailure {
  error: Error
  isRetrying?: boolean
  onRetry: () => void
}

export function getQueryFailure({
  error,
  isFetching,
  refetch,
}: UseQueryResult): RequestFailure | null {
  return error && { error, isRetrying: isFetching, onRetry: () => void refetch() }
}

/** For a screen that has nothing else to show. */
export function FailureState({ error, isRetrying, onRetry }: RequestFailure): ReactElement {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon={CloudAlertIcon}
      title={t("online.loadFailed")}
      message={t(getFailureMessageKey(error))}
    >
      {isRetryable(error) && (
        <ActionButton
          label={t("common.retry")}
          isPending={isRetrying}
          className="min-w-36"
          onPress={onRetry}
        />
      )}
    </EmptyState>
  )
}

export function FailureBanner({ error, isRetrying, onRetry }: RequestFailure): ReactElement {
  const { t } = useTranslation()
  return (
    <Banner icon={CloudAlertIcon} message={t(getFailureMessageKey(error))}>
      <ActionButton
        variant="ghost"
        className="-mr-3"
        label={t("common.retry")}
        isPending={isRetrying}
        onPress={onRetry}
      />
    </Banner>
  )
}
