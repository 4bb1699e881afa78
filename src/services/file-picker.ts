import { type DocumentPickerOptions, getDocumentAsync } from "expo-document-picker"

export interface PickedFile {
  uri: string
  /** The name that the user sees. The last segment of `uri` can differ from it. */
  name: string
}

export interface FilePicker {
  /** Resolves to no files if the user cancels. */
  pickFiles(options: DocumentPickerOptions): Promise<PickedFile[]>
}

export const expoFilePicker: FilePicker = {
  async pickFiles(options) {
    const { assets } = await getDocumentAsync(options)
    return assets ?? []
  },
}
