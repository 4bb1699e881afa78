import "./global.css"

import { registerRootComponent } from "expo"
import { ExpoRoot } from "expo-router"
import { preventAutoHideAsync } from "expo-splash-screen"
import type { ReactElement } from "react"

import { type Services, ServicesContext } from "@/services/services"

export function registerApp(services: Services): void {
  const routeContext = require.context("./app")

  function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routeContext} />
      </ServicesContext>
    )
  }

  void preventAutoHideAsync()
  registerRootComponent(App)
}
