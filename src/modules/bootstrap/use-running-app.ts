import { useEffect, useState } from "react"

import { queryClient } from "@/lib/query-client"
import { useServices } from "@/services/services"
import { closeConfirmation } from "@/ui/confirmation"
import { unmountSheet } from "@/ui/sheet-store"

import { type RunningApp, startApp } from "./start-app"

/** Returns null during start-up. A start-up failure is thrown to the error boundary. */
export function useRunningApp(): RunningApp | null {
  const services = useServices()
  const [result, setResult] = useState<{ app: RunningApp } | { error: unknown } | null>(null)

  useEffect(() => {
    const startup = startApp(services).then(
      (app) => ({ app }),
      (error: unknown) => ({ error })
    )
    void startup.then(setResult)
    return () => {
      unmountSheet()
      closeConfirmation()
      queryClient.clear()
      void startup.then((startupResult) => "app" in startupResult && startupResult.app.stop())
    }
  }, [services])

  if (result && "error" in result) throw result.error
  return result && result.app
}
