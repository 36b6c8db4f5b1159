import { getDocumentAsync } from "expo-document-picker";
import { File, FileMode } from "expo-file-system";
import { downloads } from "./downloads";
import { CHUNK_BYTES, type GrowingFile, type PickedFile } from "./file-types";
import { saveFile, saveToFolder, shareFile } from "./share-file";
import { cacheShelf, clearCacheFolder } from "./shelf";

/** A copy can be large, so it is kept for an hour only. */
const outgoing = cacheShelf("outgoing", 3_600_000);

/** Reads one of our cached files, and deletes it. */
async function* chunksOf(file: File): AsyncGenerator<Uint8Array> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    for (let left = file.size; left > 0; left -= CHUNK_BYTES) {
      yield handle.readBytes(Math.min(left, CHUNK_BYTES));
      // Reading is synchronous; this lets a tap on Cancel through.
      await new Promise((resolve) => setTimeout(resolve));
    }
  } finally {
    handle.close();
    if (file.exists) file.delete();
  }
}

/** Any type may be picked, because messaging apps pass a copy on under other types. */
export async function pickFile(): Promise<PickedFile | undefined> {
  // A file that was refused unread is still there.
  clearCacheFolder("DocumentPicker");
  // The picker reads a stream to its end. `File.copy` takes a stream's size for 0, and copies that much.
  const picked = await getDocumentAsync({ copyToCacheDirectory: true }).catch((failure: Error) => {
    // A second tap, before the first one's picker has come up.
    if (!/picking in progress/i.test(failure.message)) throw failure;
  });
  const asset = picked?.assets?.[0];
  if (!asset) return undefined;
  // The provider may not have known the size.
  const file = new File(asset.uri);
  return { name: asset.name, size: file.size, chunks: chunksOf(file) };
}

export function beginFile(name: string, mimeType: string): GrowingFile {
  outgoing.clearOld();
  const file = outgoing.placeFor(name);
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  return {
    append: (bytes) => handle.writeBytes(bytes),
    finish() {
      handle.close();
      return {
        name,
        store: async () => ((await saveFile(file.uri, mimeType)) ? "stored" : "declined"),
        storeElsewhere: downloads?.canSave()
          ? async () => ((await saveToFolder(file.uri)) ? "stored" : "declined")
          : undefined,
        share: () => shareFile(file.uri, { mimeType, title: name }),
      };
    },
    readBack() {
      handle.close();
      return chunksOf(file);
    },
    abandon() {
      handle.close();
      file.delete();
    },
  };
}
