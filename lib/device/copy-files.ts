import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { Platform } from "react-native";
import { CHUNK_BYTES, type GrowingFile, type PickedFile } from "./file-types";
import { saveToFolder, shareFile } from "./share-file";

/** A folder in the cache, emptied of whatever the last use left there. */
function freshFolder(name: string): Directory {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
  folder.create();
  return folder;
}

async function* chunksOf(picked: File): AsyncGenerator<Uint8Array> {
  // Another app may hand over a stream, which cannot be read a piece at a time until it is a file.
  const file = picked.uri.startsWith("file:") ? picked : new File(freshFolder("incoming"), "copy");
  if (file !== picked) await picked.copy(file);
  const handle = file.open(FileMode.ReadOnly);
  try {
    for (let left = file.size; left > 0; left -= CHUNK_BYTES) {
      yield handle.readBytes(Math.min(left, CHUNK_BYTES));
      // Reading is synchronous; this lets a tap on Cancel through.
      await new Promise((resolve) => setTimeout(resolve));
    }
  } finally {
    handle.close();
    if (file.uri.startsWith(Paths.cache.uri)) file.delete();
  }
}

/** Any type may be picked, because messaging apps pass a copy on under other types. */
export async function pickFile(): Promise<PickedFile | undefined> {
  // Android can tell the size without copying, so a file that is too large is refused at once.
  const asset = (await getDocumentAsync({ copyToCacheDirectory: Platform.OS === "ios" })).assets?.[0];
  return asset && { name: asset.name, size: asset.size ?? 0, chunks: chunksOf(new File(asset.uri)) };
}

export function beginFile(name: string, mimeType: string): GrowingFile {
  const file = new File(freshFolder("outgoing"), name);
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  return {
    append: (bytes) => handle.writeBytes(bytes),
    finish() {
      handle.close();
      return {
        name,
        store: async () => ((await saveToFolder(file.uri)) ? "stored" : "declined"),
        share: () => shareFile(file.uri, { mimeType, title: name }),
      };
    },
    abandon() {
      handle.close();
      file.delete();
    },
  };
}
