import { clearCacheFolder } from "./shelf";
import { transfers } from "./transfers";

/** A printed recovery sheet holds the database's secret, and so do the URLs that release 1 let the phone cache. */
export async function clearSecretsFromCaches(): Promise<void> {
  clearCacheFolder("reports");
  await transfers?.clearHttpCache();
}
