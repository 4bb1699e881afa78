import type { AuthProvider, ReportRequest, SharedLyricRef } from "@utaori/api-contract"

import type { MatchTier, SearchFields } from "./lyrics/search"

export interface Account {
  /** The `anonId` of the API. */
  id: string
  handle: string
}

/** The state that one request of a sign-in leaves for the next. It never holds an ID token. */
export interface SignInAttempt {
  provider: AuthProvider
  appReturnUrl: string
  appState: string
  appCodeChallenge: string
  nonce: string
  providerCodeVerifier: string
  /** The provider's authorization response, present between the callback and the code exchange. */
  providerResponse?: { code: string; iss?: string }
}

export interface AccountStore {
  /** Returns undefined when `subjectHash` is new and another account has `handle`. */
  findOrCreateAccount(subjectHash: string, handle: string): Promise<Account | undefined>
  /** Atomically deletes the account with its favorites, lyrics, reports and sessions. */
  deleteAccount(accountId: string): Promise<void>
  createSession(accountId: string, tokenHash: string, expiresAt: Date): Promise<void>
  findSessionAccountId(tokenHash: string): Promise<string | undefined>
}

export interface RateLimitCounter {
  requestCount: number
  expiresAt: Date
}

export interface ExpiringRecordStore {
  saveSignInAttempt(keyHash: string, attempt: SignInAttempt, expiresAt: Date): Promise<void>
  /** Deletes and returns an unexpired attempt. Of concurrent callers, at most one receives it. */
  consumeSignInAttempt(keyHash: string): Promise<SignInAttempt | undefined>
  /** Counts a request in a fixed window, which starts at the first request after the last expired. */
  incrementRateLimitCounter(keyHash: string, windowMs: number): Promise<RateLimitCounter>
}

export interface NewLyric
  extends SearchFields, Pick<SharedLyricRef, "title" | "artist" | "timing"> {
  authorId: string
  content: Buffer
  /** Covers title, artist and content. It is unique per author, which makes a retry idempotent. */
  publishHash: string
}

export interface LyricSummary extends Omit<SharedLyricRef, "remoteId"> {
  id: number
}

export type SearchSortKey = [tierIndex: number, favoriteCount: number, lyricId: number]
export type SequenceSortKey = [sequenceNumber: number]

export interface PageRequest<SortKey> {
  /** The `sortKey` of the last row of the previous page. */
  after?: SortKey
  limit: number
}

export interface ListedLyric<SortKey> {
  lyric: LyricSummary
  sortKey: SortKey
}

/** `accountId` is the requesting account, which determines `isFavorite`. */
export interface LyricListStore {
  /** Orders by the first matching tier, then by descending favorite count and id. */
  searchLyrics(
    accountId: string,
    tiers: readonly MatchTier[],
    page: PageRequest<SearchSortKey>
  ): Promise<ListedLyric<SearchSortKey>[]>
  listFavorites(
    accountId: string,
    page: PageRequest<SequenceSortKey>
  ): Promise<ListedLyric<SequenceSortKey>[]>
  listPublishedLyrics(
    accountId: string,
    page: PageRequest<SequenceSortKey>
  ): Promise<ListedLyric<SequenceSortKey>[]>
}

/** A method with a boolean result returns whether the lyric existed. */
export interface LyricStore {
  findOrCreateLyric(lyric: NewLyric): Promise<{ lyric: LyricSummary; isCreated: boolean }>
  findLyricContent(lyricId: number): Promise<Buffer | undefined>
  findLyricAuthorId(lyricId: number): Promise<string | undefined>
  deleteLyric(lyricId: number): Promise<boolean>
  setFavorite(accountId: string, lyricId: number, isFavorite: boolean): Promise<boolean>
  saveReport(accountId: string, lyricId: number, report: ReportRequest): Promise<boolean>
}

/** All state of the server. */
export interface Store extends AccountStore, ExpiringRecordStore, LyricListStore, LyricStore {
  checkConnection(): Promise<void>
}

/** Thrown by a write whose account was deleted after the request was authenticated. */
export class AccountDeletedError extends Error {}
