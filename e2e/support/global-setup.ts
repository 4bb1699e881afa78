import { startPreviewServer } from "../../dev/preview-server"

/** Serves the preview, and the production routes on a temporary PostgreSQL database. */
export default async function startServers() {
  // dev/api consists of ES modules, and Playwright loads this file as CommonJS.
  const { startDevApi } = await import("../../dev/api/start-dev-api")
  const { createTemporaryDatabase } = await import("../../dev/api/temporary-database")

  const previewServer = await startPreviewServer()
  const database = await createTemporaryDatabase()
  const api = await startDevApi({
    host: "127.0.0.1",
    port: 0,
    databaseUrl: database.url,
    configOverrides: { logLevel: "silent" },
    appReturnUrls: [`${previewServer.url}/sign-in`],
  })
  previewServer.setApiUrl(api.url)
  process.env.PREVIEW_URL = previewServer.url
  process.env.API_URL = api.url

  return async function stopServers() {
    previewServer.stop()
    await api.stop()
    await database.drop()
  }
}
