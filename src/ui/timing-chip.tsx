import type { LyricTiming } from "@utaori/lyrics"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Badge } from "./badge"

const TIMING_COLORS = { none: "default", line: "success", word: "accent" } as const

export function TimingChip({ timing }: { timing: LyricTiming }): ReactElement {
  const { t } = useTranslation()
  return <Badge label={t(`common.timing.${timing}`)} color={TIMING_COLORS[timing]} />
}
