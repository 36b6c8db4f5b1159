import { Directory, File, Paths } from "expo-file-system";
import { newId } from "./ids";

/** A folder of the cache for files that are handed to other apps, which may read them a while later. */
export interface Shelf {
  clearOld(): void;
  /** Where a new file goes. Each has a folder named by its time, so that two of one name never replace each other. */
  placeFor(fileName: string): File;
}

export function cacheShelf(name: string, keptMs: number): Shelf {
  return {
    clearOld() {
      const shelf = new Directory(Paths.cache, name);
      for (const folder of shelf.exists ? shelf.list() : []) {
        const recent = Math.abs(Date.now() - parseInt(folder.name, 10)) <= keptMs;
        if (!recent) folder.delete();
      }
    },
    placeFor(fileName) {
      const folder = new Directory(Paths.cache, name, `${Date.now()}-${newId()}`);
      folder.create({ intermediates: true });
      return new File(folder, fileName);
    },
  };
}

/** For a folder of the cache that a library fills and never empties. */
export function clearCacheFolder(name: string): void {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}
