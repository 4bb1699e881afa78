import { computeHash } from "../crypto"
import type { SignInAttempt, Store } from "../store"

/**
 * Each request of a sign-in consumes the attempt under one single-use secret and saves it under the
 * next: `state` until the callback, `code` until the exchange, and `nonce` until the session.
 */
const SECRET_LIFETIMES_MS = { state: 15 * 60_000, code: 2 * 60_000, nonce: 2 * 60_000 }

type SecretKind = keyof typeof SECRET_LIFETIMES_MS

function computeKeyHash(kind: SecretKind, secret: string): string {
  return computeHash(`${kind}:${secret}`)
}

export function saveAttempt(
  store: Store,
  kind: SecretKind,
  secret: string,
  attempt: SignInAttempt
): Promise<void> {
  const expiresAt = new Date(Date.now() + SECRET_LIFETIMES_MS[kind])
  return store.saveSignInAttempt(computeKeyHash(kind, secret), attempt, expiresAt)
}

export function consumeAttempt(
  store: Store,
  kind: SecretKind,
  secret: string
): Promise<SignInAttempt | undefined> {
  return store.consumeSignInAttempt(computeKeyHash(kind, secret))
}
