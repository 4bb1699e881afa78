import { randomUUID } from "node:crypto"
import type { Account, RateLimitCounter, SignInAttempt, Store } from "@utaori/server"

import { createInMemoryLyricStore } from "./in-memory-lyric-store"

function getUnexpiredRecord<Value extends { expiresAt: Date }>(
  records: Map<string, Value>,
  key: string
): Value | undefined {
  const record = records.get(key)
  return record && record.expiresAt > new Date() ? record : undefined
}

export function createInMemoryStore(): Store {
  const accounts = new Map<string, Account & { subjectHash: string }>()
  const sessions = new Map<string, { accountId: string; expiresAt: Date }>()
  const attempts = new Map<string, { attempt: SignInAttempt; expiresAt: Date }>()
  const counters = new Map<string, RateLimitCounter>()
  const { deleteAccountRecords, ...lyricStore } = createInMemoryLyricStore(accounts)

  return {
    ...lyricStore,

    async checkConnection() {},

    async findOrCreateAccount(subjectHash, handle) {
      const allAccounts = [...accounts.values()]
      const existingAccount = allAccounts.find((account) => account.subjectHash === subjectHash)
      if (existingAccount) return existingAccount
      if (allAccounts.some((account) => account.handle === handle)) return undefined
      const account = { id: randomUUID(), handle, subjectHash }
      accounts.set(account.id, account)
      return account
    },

    async deleteAccount(accountId) {
      deleteAccountRecords(accountId)
      for (const [tokenHash, session] of sessions) {
        if (session.accountId === accountId) sessions.delete(tokenHash)
      }
      accounts.delete(accountId)
    },

    async createSession(accountId, tokenHash, expiresAt) {
      sessions.set(tokenHash, { accountId, expiresAt })
    },

    async findSessionAccountId(tokenHash) {
      return getUnexpiredRecord(sessions, tokenHash)?.accountId
    },

    async saveSignInAttempt(keyHash, attempt, expiresAt) {
      attempts.set(keyHash, { attempt, expiresAt })
    },

    async consumeSignInAttempt(keyHash) {
      const record = getUnexpiredRecord(attempts, keyHash)
      attempts.delete(keyHash)
      return record?.attempt
    },

    async incrementRateLimitCounter(keyHash, windowMs) {
      const previousCounter = getUnexpiredRecord(counters, keyHash)
      const counter = {
        requestCount: (previousCounter?.requestCount ?? 0) + 1,
        expiresAt: previousCounter?.expiresAt ?? new Date(Date.now() + windowMs),
      }
      counters.set(keyHash, counter)
      return counter
    },
  }
}
