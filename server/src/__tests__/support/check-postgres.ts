import { createTemporaryDatabase } from "../../../../dev/api/temporary-database"

/** Fails the run once, with the cause, when the tests could not create their databases. */
export default async function checkPostgres() {
  const database = await createTemporaryDatabase()
  await database.drop()
}
