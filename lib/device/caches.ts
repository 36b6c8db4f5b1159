import { Directory, Paths } from "expo-file-system";
import { transfers } from "./transfers";

/** A printed recovery sheet holds the database's secret, and so do the URLs that release 1 let the phone cache. */
export async function clearSecretsFromCaches(): Promise<void> {
  const printed = new Directory(Paths.cache, "reports");
  if (printed.exists) printed.delete();
  await transfers?.clearHttpCache();
}
