import type { ReactElement } from "react"

import { FormButtons } from "@/ui/form-buttons"
import { dismissSheetAndRun } from "@/ui/sheet-store"

interface SheetActionsProps {
  label: string
  isDisabled?: boolean
  onConfirm: () => void
}

export function SheetActions({ label, isDisabled, onConfirm }: SheetActionsProps): ReactElement {
  return (
    <FormButtons
      className="mt-6"
      submitLabel={label}
      isDisabled={isDisabled}
      onSubmit={() => dismissSheetAndRun(onConfirm)}
    />
  )
}
