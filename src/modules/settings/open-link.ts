import { Linking } from "react-native"

import { i18n } from "@/i18n/i18n"
import { reportFailure } from "@/ui/toast"

export function openLink(url: string): void {
  reportFailure(Linking.openURL(url), i18n.t("about.linkFailed"))
}
