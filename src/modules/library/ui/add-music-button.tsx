import Add01Icon from "@hugeicons/core-free-icons/Add01Icon"
import type { ComponentProps, ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { useServices } from "@/services/services"
import { ActionButton } from "@/ui/action-button"

import { pickAndAddMusic } from "../add-music/actions"
import { useIsImporting } from "../add-music/store"

type AddMusicButtonProps = Pick<
  ComponentProps<typeof ActionButton>,
  "variant" | "className" | "isDisabled"
>

export function AddMusicButton({ isDisabled, ...props }: AddMusicButtonProps): ReactElement {
  const { t } = useTranslation()
  const services = useServices()
  const isImporting = useIsImporting()
  return (
    <ActionButton
      icon={Add01Icon}
      label={t("addMusic.title")}
      isDisabled={isDisabled || isImporting}
      onPress={() => void pickAndAddMusic(services)}
      {...props}
    />
  )
}
