import type { LyricDocument } from "@utaori/lyrics"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import type { Session } from "@/modules/account/schema"
import { LyricStats } from "@/modules/lyrics/ui/lyric-stats"
import { useServices } from "@/services/services"
import { Banner } from "@/ui/banner"
import { Text } from "@/ui/text"
import { TextField } from "@/ui/text-field"

import { type PublishFields, publishFieldsSchema, publishLyric } from "../publishing"
import { useSheetRequest } from "../use-sheet-request"
import { SubmitButtons } from "./submit-buttons"

const FIELD_NAMES = ["title", "artist"] as const
const EXCERPT_LINE_COUNT = 2

interface PublishFormProps {
  session: Session
  document: LyricDocument
  fields: PublishFields
  onChange: (fields: PublishFields) => void
}

export function PublishForm({
  session,
  document,
  fields,
  onChange,
}: PublishFormProps): ReactElement {
  const { t } = useTranslation()
  const services = useServices()
  const [wasSubmitted, setWasSubmitted] = useState(false)
  const request = useSheetRequest(t("online.publish.published"), t("online.publish.publishedHint"))
  const validation = publishFieldsSchema.safeParse(fields)
  const textLines = document.lines.filter((line) => line.text.trim() !== "")
  const untimedLineCount = textLines.filter((line) => line.startMs === null).length

  function getFieldError(name: keyof PublishFields): string | undefined {
    const issue = validation.error?.issues.find(({ path }) => path[0] === name)
    if (!issue || !wasSubmitted) return undefined
    return issue.code === "too_big"
      ? t("online.publish.tooLong", { maxLength: String(issue.maximum) })
      : t(`online.publish.required.${name}`)
  }

  function submitForm(): void {
    setWasSubmitted(true)
    if (validation.success)
      request.send(() => publishLyric(services, session, document, validation.data))
  }

  return (
    <>
      <View className="gap-2 rounded-xl border border-border p-3">
        <LyricStats lines={textLines} />
        <View>
          {textLines.slice(0, EXCERPT_LINE_COUNT).map((line, lineIndex) => (
            <Text key={lineIndex} numberOfLines={1} className="text-sm font-medium">
              {line.text}
            </Text>
          ))}
        </View>
      </View>
      {untimedLineCount > 0 && (
        <Banner message={t("online.publish.untimedLines", { count: untimedLineCount })} />
      )}
      <Text className="text-sm text-muted">
        {t("online.publish.note", { handle: session.handle })}
      </Text>
      {/* The fields come last, so that the buttons stay with them above the keyboard. */}
      {FIELD_NAMES.map((name) => (
        <TextField
          key={name}
          label={t(`online.publish.fields.${name}`)}
          value={fields[name]}
          errorMessage={getFieldError(name)}
          returnKeyType="done"
          autoCorrect={false}
          onChangeText={(text) => onChange({ ...fields, [name]: text })}
        />
      ))}
      <SubmitButtons label={t("online.publish.action")} request={request} onSubmit={submitForm} />
    </>
  )
}
