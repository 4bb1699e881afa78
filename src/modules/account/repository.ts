import { readRecord, removeRecord, writeRecord } from "@/lib/record-storage"
import type { Services } from "@/services/services"

import { accountSchema, type Session } from "./schema"

const ACCOUNT_KEY = "account"
const TOKEN_KEY = "session-token"

/** A session exists only while both the account record and the token do. */
export async function readSession({ storage, secureStore }: Services): Promise<Session | null> {
  const account = await readRecord(storage, ACCOUNT_KEY, accountSchema)
  if (!account) {
    // The iOS keychain can still hold the token of an earlier installation.
    await secureStore.removeItem(TOKEN_KEY)
    return null
  }
  const token = await secureStore.getItem(TOKEN_KEY)
  return token === null ? null : { ...account, token }
}

export async function writeSession(
  { storage, secureStore }: Services,
  { token, ...account }: Session
): Promise<void> {
  // In this order, an interruption cannot pair the token with another account's record.
  await removeRecord(storage, ACCOUNT_KEY)
  await secureStore.setItem(TOKEN_KEY, token)
  await writeRecord(storage, ACCOUNT_KEY, accountSchema, account)
}

export async function removeSession({ storage, secureStore }: Services): Promise<void> {
  await Promise.all([removeRecord(storage, ACCOUNT_KEY), secureStore.removeItem(TOKEN_KEY)])
}
