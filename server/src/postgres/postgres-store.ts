import { sql } from "drizzle-orm"

import type { Store } from "../store"
import { createAccountStore } from "./account-store"
import type { Database } from "./database"
import { createExpiringRecordStore } from "./expiring-record-store"
import { createLyricListStore } from "./lyric-list-store"
import { createLyricStore } from "./lyric-store"

export function createPostgresStore(database: Database): Store {
  return {
    ...createAccountStore(database),
    ...createExpiringRecordStore(database),
    ...createLyricListStore(database),
    ...createLyricStore(database),
    async checkConnection() {
      await database.execute(sql`select 1`)
    },
  }
}
