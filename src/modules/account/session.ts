import { type AuthProvider, sessionResponseSchema, tokenResponseSchema } from "@utaori/api-contract"
import { noop } from "es-toolkit/function"

import type { Services } from "@/services/services"

import { type ApiRequest, getServerConfig, sendRequest } from "./api-client"
import { readSession, removeSession, writeSession } from "./repository"
import { getFailureReason, RequestError } from "./request-error"
import type { Session } from "./schema"
import { isCurrentSession, useAccountStore } from "./store"

/** Reads the device only. An unreadable session counts as signed out, and stays in storage. */
export async function loadSession(services: Services): Promise<void> {
  const session = services.serverConfig && (await readSession(services).catch(() => null))
  useAccountStore.setState({ session, hasSessionExpired: false })
}

/** Resolves to null, with nothing changed, if the user cancels or the provider refuses. */
export async function signIn(services: Services, provider: AuthProvider): Promise<Session | null> {
  const { apiUrl, authReturnUrl } = getServerConfig(services)
  const grant = await services.requestAuthorization(
    `${apiUrl}/auth/${provider}/authorize`,
    authReturnUrl
  )
  if (!grant) return null

  async function postJson(path: string, body: object): Promise<unknown> {
    return JSON.parse(await sendRequest(services, { method: "POST", path, body }))
  }

  const { idToken } = tokenResponseSchema.parse(await postJson("/auth/token", grant))
  const { sessionToken, anonId, handle } = sessionResponseSchema.parse(
    await postJson("/auth/session", { provider, idToken })
  )
  const signedInAt = new Date().toISOString()
  const session = { token: sessionToken, anonId, handle, provider, signedInAt }
  await writeSession(services, session)
  useAccountStore.setState({ session, hasSessionExpired: false })
  return session
}

export async function signOut(
  services: Services,
  { hasSessionExpired = false } = {}
): Promise<void> {
  useAccountStore.setState({ session: null, hasSessionExpired })
  await removeSession(services)
}

function assertCurrentSession(session: Session): void {
  if (!isCurrentSession(session))
    throw new RequestError("signedOut", `the session of anonId ${session.anonId} has ended`)
}

/**
 * Sends `request` with the token of `session`. A 401 ends that session, and never a later one.
 * Once the session has ended, no request is sent and a late response is discarded.
 */
export async function sendAuthorizedRequest(
  services: Services,
  session: Session,
  request: ApiRequest
): Promise<string> {
  assertCurrentSession(session)
  const text = await sendRequest(services, request, session.token).catch(async (error: unknown) => {
    assertCurrentSession(session)
    if (getFailureReason(error) === "signedOut") {
      // A refused token that cannot be removed is refused again after the next launch.
      await signOut(services, { hasSessionExpired: true }).catch(noop)
    }
    throw error
  })
  assertCurrentSession(session)
  return text
}
