import { eq } from "drizzle-orm"

import type { Database } from "./database"
import { accounts, lyrics, reports } from "./schema"

interface ReportRow extends Omit<typeof reports.$inferSelect, "reporterId"> {
  title: string
  artist: string
  authorHandle: string
}

/** Lists every open report, oldest first. */
export function listReports(database: Database): Promise<ReportRow[]> {
  return database
    .select({
      lyricId: reports.lyricId,
      title: lyrics.title,
      artist: lyrics.artist,
      authorHandle: accounts.handle,
      reason: reports.reason,
      comment: reports.comment,
      reportedAt: reports.reportedAt,
    })
    .from(reports)
    .innerJoin(lyrics, eq(lyrics.id, reports.lyricId))
    .innerJoin(accounts, eq(accounts.id, lyrics.authorId))
    .orderBy(reports.reportedAt)
}

/** Returns the number of deleted reports. */
export async function deleteReports(database: Database, lyricId: number): Promise<number> {
  const { rowCount } = await database.delete(reports).where(eq(reports.lyricId, lyricId))
  return rowCount ?? 0
}
