import LinkSquare02Icon from "@hugeicons/core-free-icons/LinkSquare02Icon"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Badge } from "@/ui/badge"
import { Pill } from "@/ui/pill"
import { Sheet } from "@/ui/sheet"
import { Text } from "@/ui/text"

import type { PackageLicense } from "../license-schema"
import { openLink } from "../open-link"

export function LicenseSheet({ license }: { license: PackageLicense }): ReactElement {
  const { t } = useTranslation()
  const { name, version, licenseName, author, url, text } = license

  return (
    <Sheet title={name}>
      <View className="mb-3 flex-row flex-wrap items-center gap-x-1.5">
        {!!licenseName && <Badge color="accent" label={licenseName} />}
        <Badge label={version} />
        {url !== undefined && (
          <Pill
            icon={LinkSquare02Icon}
            label={t("about.licenses.source")}
            className="ml-auto"
            onPress={() => openLink(url)}
          />
        )}
      </View>
      {text === "" && !!author && <Text className="mb-1 text-sm font-medium">{author}</Text>}
      <Text selectable className="text-[13px] leading-5 text-muted">
        {text || t("about.licenses.noText")}
      </Text>
    </Sheet>
  )
}
