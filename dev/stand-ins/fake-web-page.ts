import { createElement, type ReactElement } from "react"

import type { WebPageProps } from "@/services/web-page"

/** Loads nothing. A test reads `url` from the element, and fires its "load" or "error" event. */
export function FakeWebPage(props: WebPageProps): ReactElement {
  return createElement("WebPage", { testID: "web-page", ...props })
}
