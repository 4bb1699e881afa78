import { requireNativeModule } from "expo"
import { Platform } from "react-native"

interface BackupExclusionModule {
  excludeFromBackup(directoryUri: string): Promise<void>
}

/** Keeps an existing directory and its contents out of the system's backups. */
export async function excludeFromBackup(directoryUri: string): Promise<void> {
  // Android has no per-file flag: the backup rules in app.config.ts exclude all of the app's files.
  if (Platform.OS === "android") return
  const nativeModule = requireNativeModule<BackupExclusionModule>("BackupExclusion")
  await nativeModule.excludeFromBackup(directoryUri)
}
