import { useMutation } from "@tanstack/react-query"
import { type ComponentRef, type ReactElement, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { type TextInput, View } from "react-native"

import { updateTrack } from "@/modules/tracks/actions"
import type { Track } from "@/modules/tracks/schema"
import { MAX_TAG_LENGTH } from "@/modules/tracks/tags"
import { useServices } from "@/services/services"
import { FormButtons } from "@/ui/form-buttons"
import { Banner } from "@/ui/banner"
import { Sheet } from "@/ui/sheet"
import { dismissSheet } from "@/ui/sheet-store"
import { TextField } from "@/ui/text-field"

export function EditTrackSheet({ track }: { track: Track }): ReactElement {
  const { t } = useTranslation()
  const services = useServices()
  const artistInputRef = useRef<ComponentRef<typeof TextInput>>(null)
  const [title, setTitle] = useState(track.title)
  const [artist, setArtist] = useState(track.artist)
  const hasTitle = title.trim() !== ""
  const mutation = useMutation({
    mutationFn: () =>
      updateTrack(services, track.id, { title: title.trim(), artist: artist.trim() }),
    onSuccess: dismissSheet,
  })

  function saveChanges(): void {
    if (hasTitle) mutation.mutate()
  }

  return (
    <Sheet
      title={t("library.edit.heading")}
      isDismissible={title === track.title && artist === track.artist}
    >
      <View className="gap-4 pt-1">
        <TextField
          label={t("library.edit.title")}
          value={title}
          maxLength={MAX_TAG_LENGTH}
          errorMessage={hasTitle ? undefined : t("library.edit.titleRequired")}
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={setTitle}
          onSubmitEditing={() => artistInputRef.current?.focus()}
        />
        <TextField
          ref={artistInputRef}
          label={t("library.edit.artist")}
          placeholder={t("common.unknownArtist")}
          value={artist}
          maxLength={MAX_TAG_LENGTH}
          autoCorrect={false}
          returnKeyType="done"
          onChangeText={setArtist}
          onSubmitEditing={saveChanges}
        />
        {mutation.isError && <Banner message={t("common.saveFailed")} />}
        <FormButtons
          className="mt-1"
          submitLabel={t("common.save")}
          isDisabled={!hasTitle}
          isPending={mutation.isPending}
          onSubmit={saveChanges}
        />
      </View>
    </Sheet>
  )
}
