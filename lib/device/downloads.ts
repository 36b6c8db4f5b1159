import { requireOptionalNativeModule } from "expo";

interface DownloadsModule {
  /** Whether any installed app takes a shared file of this type. */
  hasShareTarget(mimeType: string): Promise<boolean>;
  /** False before Android 10, where writing to Downloads takes a permission that we do not ask for. */
  canSave(): boolean;
  /** Resolves to false where it cannot. */
  save(fileUri: string, mimeType: string): Promise<boolean>;
}

/** modules/downloads, which only Android has. */
export const downloads = requireOptionalNativeModule<DownloadsModule>("Downloads");
