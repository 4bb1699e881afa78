export { ErrorScreen as ErrorBoundary } from "@/modules/bootstrap/ui/error-screen"
export { RootLayout as default } from "@/modules/bootstrap/ui/root-layout"

export const unstable_settings = { anchor: "(tabs)" }
