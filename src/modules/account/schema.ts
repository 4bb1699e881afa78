import { authProviderSchema } from "@utaori/api-contract"
import { z } from "zod"

export const accountSchema = z.object({
  anonId: z.string(),
  provider: authProviderSchema,
  /** The generated public name under which the account's lyrics are published. */
  handle: z.string(),
  signedInAt: z.iso.datetime(),
})

export interface Session extends z.infer<typeof accountSchema> {
  token: string
}
