import type { SessionResponse } from "@utaori/api-contract"
import type { FastifyInstance, FastifyRequest } from "fastify"

import { computeHash, generateToken } from "../crypto"
import { ApiError } from "../http/errors"
import type { Account, Store } from "../store"
import { generateHandle } from "./handle"

declare module "fastify" {
  interface FastifyRequest {
    accountId: string | undefined
  }
}

const SESSION_LIFETIME_MS = 90 * 24 * 60 * 60 * 1000
const MAX_HANDLE_ATTEMPTS = 10

async function findOrCreateAccount(store: Store, subjectHash: string): Promise<Account> {
  for (let attemptIndex = 0; attemptIndex < MAX_HANDLE_ATTEMPTS; attemptIndex++) {
    const account = await store.findOrCreateAccount(subjectHash, generateHandle())
    if (account) return account
  }
  throw new Error(`No unused handle was generated in ${MAX_HANDLE_ATTEMPTS} attempts`)
}

export async function createSession(store: Store, subjectHash: string): Promise<SessionResponse> {
  const { id, handle } = await findOrCreateAccount(store, subjectHash)
  const sessionToken = generateToken()
  const expiresAt = new Date(Date.now() + SESSION_LIFETIME_MS)
  await store.createSession(id, computeHash(sessionToken), expiresAt)
  return { sessionToken, anonId: id, handle, expiresAt: expiresAt.toISOString() }
}

export function getAccountId({ accountId }: FastifyRequest): string {
  if (accountId) return accountId
  throw new ApiError("unauthorized", "The Bearer token is missing, unknown or expired")
}

/** Makes every route of `scope` answer 401 without a valid session. */
export function requireSession(scope: FastifyInstance, store: Store): void {
  scope.addHook("onRequest", async (request) => {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1]
    if (token) request.accountId = await store.findSessionAccountId(computeHash(token))
  })
  // preParsing runs after the rate limiter, so a rejected request is counted, and before the body
  // is read.
  scope.addHook("preParsing", async (request) => {
    getAccountId(request)
  })
}
