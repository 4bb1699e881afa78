import Globe02Icon from "@hugeicons/core-free-icons/Globe02Icon"
import { type ReactElement, useEffect, useEffectEvent } from "react"

import type { WebPageProps } from "@/services/web-page"
import { EmptyState } from "@/ui/empty-state"
import { Text } from "@/ui/text"

const LOAD_DURATION_MS = 1500

/** A browser cannot embed a site that forbids frames, so this shows a link to the page. */
export function BrowserWebPage({ url, onLoad, onError }: WebPageProps): ReactElement {
  const finishLoading = useEffectEvent(() => (navigator.onLine ? onLoad() : onError()))
  useEffect(() => {
    const timer = setTimeout(() => finishLoading(), LOAD_DURATION_MS)
    return () => clearTimeout(timer)
  }, [])

  return (
    <EmptyState icon={Globe02Icon} title="Web view" message="A phone shows this page here.">
      <a href={url} target="_blank" rel="noreferrer" style={{ wordBreak: "break-all" }}>
        <Text className="text-sm text-accent">{url}</Text>
      </a>
    </EmptyState>
  )
}
