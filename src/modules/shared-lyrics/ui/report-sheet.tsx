import { MAX_REPORT_COMMENT_LENGTH, REPORT_REASONS, type ReportReason } from "@utaori/api-contract"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import { cn } from "tailwind-variants"

import { useSession } from "@/modules/account/store"
import { useServices } from "@/services/services"
import { Sheet } from "@/ui/sheet"
import { Text } from "@/ui/text"
import { TextField } from "@/ui/text-field"

import { createLyricApi } from "../api"
import { useSheetRequest } from "../use-sheet-request"
import { SheetSignIn } from "./sheet-sign-in"
import { SubmitButtons } from "./submit-buttons"

interface ReasonRowProps {
  reason: ReportReason
  isSelected: boolean
  onSelect: (reason: ReportReason) => void
}

function ReasonRow({ reason, isSelected, onSelect }: ReasonRowProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      className="min-h-11 flex-row items-center gap-3 active:opacity-60"
      onPress={() => onSelect(reason)}
    >
      <View
        className={cn(
          "size-5.5 rounded-full",
          isSelected ? "border-7 border-accent" : "border-2 border-muted"
        )}
      />
      <Text className="flex-1 font-medium">{t(`online.report.reasons.${reason}`)}</Text>
    </Pressable>
  )
}

export function ReportSheet({ remoteId }: { remoteId: string }): ReactElement {
  const { t } = useTranslation()
  const services = useServices()
  const session = useSession()
  const request = useSheetRequest(t("online.report.sent"))
  const [reason, setReason] = useState<ReportReason | null>(null)
  const [comment, setComment] = useState("")

  function submitReport(): void {
    if (!session || !reason) return
    const report = { reason, comment: comment.trim() || undefined }
    request.send(() => createLyricApi(services, session).reportLyric(remoteId, report))
  }

  return (
    <Sheet title={t("online.report.title")} isDismissible={comment === ""}>
      <View className="gap-4">
        <View role="radiogroup">
          {REPORT_REASONS.map((option) => (
            <ReasonRow
              key={option}
              reason={option}
              isSelected={option === reason}
              onSelect={setReason}
            />
          ))}
        </View>
        <TextField
          label={t("online.report.comment")}
          value={comment}
          maxLength={MAX_REPORT_COMMENT_LENGTH}
          multiline
          textAlignVertical="top"
          className="h-19 py-3"
          onChangeText={setComment}
        />
        {session ? (
          <SubmitButtons
            label={t("online.report.send")}
            request={request}
            isDisabled={!reason}
            onSubmit={submitReport}
          />
        ) : (
          <SheetSignIn />
        )}
      </View>
    </Sheet>
  )
}
