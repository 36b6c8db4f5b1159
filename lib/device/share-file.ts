import { Directory, File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { downloads } from "./downloads";

/** Opens the system's share sheet. It does not say whether the file was sent. */
export function shareFile(
  uri: string,
  { mimeType, title }: { mimeType: string; title: string },
): Promise<void> {
  return shareAsync(uri, { mimeType, dialogTitle: title });
}

/** Copies a file into a folder that the owner picks, never over another. Resolves to false if they pick none. */
export async function saveToFolder(uri: string): Promise<boolean> {
  const folder = await Directory.pickDirectoryAsync().catch((failure: Error) => {
    if (!/cancelled/i.test(failure.message)) throw failure;
  });
  if (!folder) return false;
  await new File(uri).copy(folder);
  return true;
}

/** Resolves to where the file went, if anywhere. From Android 11 the folder picker refuses Downloads itself. */
export async function saveFile(uri: string, mimeType: string): Promise<"downloads" | "folder" | undefined> {
  if (await downloads?.save(uri, mimeType)) return "downloads";
  return (await saveToFolder(uri)) ? "folder" : undefined;
}
