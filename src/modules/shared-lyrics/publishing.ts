import { MAX_PUBLISH_SIZE_BYTES, publishRequestSchema } from "@utaori/api-contract"
import type { LyricDocument } from "@utaori/lyrics"
import { exportAlrc } from "@utaori/lyrics/formats"
import type { z } from "zod"

import { queryClient } from "@/lib/query-client"
import { getFailureReason } from "@/modules/account/request-error"
import type { Session } from "@/modules/account/schema"
import type { Services } from "@/services/services"

import { createLyricApi } from "./api"
import { getFavoritesRefreshOptions } from "./queries"
import { sharedLyricKeys } from "./query-keys"

export const publishFieldsSchema = publishRequestSchema.omit({ content: true })

export type PublishFields = z.infer<typeof publishFieldsSchema>

/** The file has no metadata other than what the user confirmed. */
function createFileContent({ language, lines }: LyricDocument, fields?: PublishFields): string {
  return exportAlrc({ ...fields, language, lines })
}

export function isTooLargeToPublish(document: LyricDocument): boolean {
  return new TextEncoder().encode(createFileContent(document)).length > MAX_PUBLISH_SIZE_BYTES
}

function resetLyricLists(session: Session): void {
  void queryClient.resetQueries({ queryKey: sharedLyricKeys.searches(session) })
  void queryClient.resetQueries({ queryKey: sharedLyricKeys.published(session) })
}

/** A retry sends the same content, so the server creates no duplicate. */
export async function publishLyric(
  services: Services,
  session: Session,
  document: LyricDocument,
  fields: PublishFields
): Promise<void> {
  const content = createFileContent(document, fields)
  await createLyricApi(services, session).publishLyric({ ...fields, content })
  resetLyricLists(session)
}

export async function unpublishLyric(
  services: Services,
  session: Session,
  remoteId: string
): Promise<void> {
  try {
    await createLyricApi(services, session).unpublishLyric(remoteId)
  } catch (error) {
    // A retry after a lost response finds the lyric already deleted.
    if (getFailureReason(error) !== "notFound") throw error
  }
  resetLyricLists(session)
  void queryClient.prefetchQuery(getFavoritesRefreshOptions(services, session))
}
