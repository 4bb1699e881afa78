import type { ReportReason, SharedLyricRef } from "@utaori/api-contract"
import { sql } from "drizzle-orm"
import {
  bigint,
  check,
  customType,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from "drizzle-orm/pg-core"

import type { SignInAttempt } from "../store"

const bytea = customType<{ data: Buffer }>({ dataType: () => "bytea" })

export const accounts = pgTable("accounts", {
  id: uuid("id").primaryKey().defaultRandom(),
  subjectHash: text("subject_hash").notNull().unique(),
  handle: text("handle").notNull().unique(),
})

export const sessions = pgTable(
  "sessions",
  {
    tokenHash: text("token_hash").primaryKey(),
    accountId: uuid("account_id")
      .notNull()
      .references(() => accounts.id, { onDelete: "cascade" }),
    expiresAt: timestamp("expires_at", { withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.accountId), index().on(table.expiresAt)]
)

export const signInAttempts = pgTable("sign_in_attempts", {
  keyHash: text("key_hash").primaryKey(),
  attempt: jsonb("attempt").$type<SignInAttempt>().notNull(),
  expiresAt: timestamp("expires_at", { withTimezone: true }).notNull(),
})

/** A migration makes this table UNLOGGED, so that counting a request does not wait for the disk. */
export const rateLimitCounters = pgTable("rate_limit_counters", {
  keyHash: text("key_hash").primaryKey(),
  requestCount: integer("request_count").notNull(),
  expiresAt: timestamp("expires_at", { withTimezone: true }).notNull(),
})

export const lyrics = pgTable(
  "lyrics",
  {
    id: bigint("id", { mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    authorId: uuid("author_id")
      .notNull()
      .references(() => accounts.id, { onDelete: "cascade" }),
    favoriteCount: integer("favorite_count").notNull().default(0),
    searchText: text("search_text").notNull(),
    searchKeys: integer("search_keys").array().notNull(),
    title: text("title").notNull(),
    artist: text("artist").notNull(),
    timing: text("timing").$type<SharedLyricRef["timing"]>().notNull(),
    publishHash: text("publish_hash").notNull(),
  },
  (table) => [
    unique().on(table.authorId, table.publishHash),
    index("lyrics_popularity_index").on(table.favoriteCount, table.id),
    // With fastupdate, every search would also scan a list of pending entries.
    index("lyrics_search_keys_index").using("gin", table.searchKeys).with({ fastupdate: "off" }),
    check("lyrics_favorite_count_check", sql`${table.favoriteCount} >= 0`),
  ]
)

/** Separate from `lyrics`, which keeps the rows that a search reads small. */
export const lyricFiles = pgTable("lyric_files", {
  lyricId: bigint("lyric_id", { mode: "number" })
    .primaryKey()
    .references(() => lyrics.id, { onDelete: "cascade" }),
  content: bytea("content").notNull(),
})

export const favorites = pgTable(
  "favorites",
  {
    lyricId: bigint("lyric_id", { mode: "number" })
      .notNull()
      .references(() => lyrics.id, { onDelete: "cascade" }),
    accountId: uuid("account_id")
      .notNull()
      .references(() => accounts.id, { onDelete: "cascade" }),
    sequenceNumber: bigint("sequence_number", { mode: "number" }).generatedAlwaysAsIdentity(),
  },
  (table) => [
    primaryKey({ columns: [table.lyricId, table.accountId] }),
    index().on(table.accountId, table.sequenceNumber),
  ]
)

export const reports = pgTable(
  "reports",
  {
    lyricId: bigint("lyric_id", { mode: "number" })
      .notNull()
      .references(() => lyrics.id, { onDelete: "cascade" }),
    reporterId: uuid("reporter_id")
      .notNull()
      .references(() => accounts.id, { onDelete: "cascade" }),
    reason: text("reason").$type<ReportReason>().notNull(),
    comment: text("comment").notNull(),
    reportedAt: timestamp("reported_at", { withTimezone: true }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.lyricId, table.reporterId] }),
    index().on(table.reporterId),
  ]
)
