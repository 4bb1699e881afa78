import { useQuery, type UseQueryResult } from "@tanstack/react-query"

import { useServices } from "@/services/services"

import { type PackageLicense, packageLicenseSchema } from "./license-schema"

export function useLicenses(): UseQueryResult<PackageLicense[]> {
  const { openAsset } = useServices()
  return useQuery({
    queryKey: ["licenses"],
    queryFn: async () => {
      const asset = await openAsset("generated/licenses.jsonl")
      const text = new TextDecoder().decode(asset.readBytes(0, asset.sizeBytes))
      return text.split("\n").map((line) => packageLicenseSchema.parse(JSON.parse(line)))
    },
    staleTime: Infinity,
  })
}
