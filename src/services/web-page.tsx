import type { ReactElement } from "react"
import { WebView } from "react-native-webview"

export interface WebPageProps {
  url: string
  onLoad: () => void
  /** On Android it can follow `onLoad` of the same request. */
  onError: () => void
}

export function NativeWebPage({ url, onLoad, onError }: WebPageProps): ReactElement {
  return (
    <WebView
      source={{ uri: url }}
      onLoad={onLoad}
      onError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  )
}
