import { z } from "zod"

export const IPADIC_LICENSE_ID = "mecab-ipadic"

/** One line of assets/generated/licenses.jsonl. */
export const packageLicenseSchema = z.object({
  id: z.string(),
  name: z.string(),
  version: z.string(),
  /** An SPDX expression. */
  licenseName: z.string().optional(),
  author: z.string().optional(),
  url: z.string().optional(),
  /** Empty when the package has no license file. */
  text: z.string(),
})

export type PackageLicense = z.infer<typeof packageLicenseSchema>
