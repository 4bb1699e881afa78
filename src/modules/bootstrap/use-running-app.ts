import { useEffect, useState } from "react"

import { queryClient } from "@/lib/query-client"
import { type Services, useServices } from "@/services/services"
import { closeConfirmation } from "@/ui/confirmation"
import { unmountSheet } from "@/ui/sheet-store"

import { type RunningApp, startApp } from "./start-app"

type StartupResult = { app: RunningApp } | { error: unknown }

// Android unmounts the React tree whenever it destroys the activity. Playback must outlive that.
let startup: Promise<StartupResult> | undefined

function startAppOnce(services: Services): Promise<StartupResult> {
  startup ??= startApp(services).then(
    (app) => ({ app }),
    (error: unknown) => ({ error })
  )
  return startup
}

/** The next mount of the root layout starts the app again. */
export async function stopApp(): Promise<void> {
  const result = await startup
  startup = undefined
  if (result && "app" in result) result.app.stop()
  queryClient.clear()
}

/** Returns null during start-up. A start-up failure is thrown to the error boundary. */
export function useRunningApp(): RunningApp | null {
  const services = useServices()
  const [result, setResult] = useState<StartupResult | null>(null)

  useEffect(() => {
    void startAppOnce(services).then(setResult)
    return () => {
      unmountSheet()
      closeConfirmation()
    }
  }, [services])

  if (result && "error" in result) throw result.error
  return result && result.app
}
