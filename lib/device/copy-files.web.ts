import { getDocumentAsync } from "expo-document-picker";
import { CHUNK_BYTES, type GrowingFile, type PickedFile } from "./file-types";
import { downloadFile } from "./share-file.web";

async function* chunksOf(file: Blob): AsyncGenerator<Uint8Array> {
  for (let start = 0; start < file.size; start += CHUNK_BYTES) {
    yield new Uint8Array(await file.slice(start, start + CHUNK_BYTES).arrayBuffer());
  }
}

export async function pickFile(): Promise<PickedFile | undefined> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  return file && { name: file.name, size: file.size, chunks: chunksOf(file) };
}

export function beginFile(name: string, type: string): GrowingFile {
  // A Blob's bytes live outside the JavaScript heap, and go to disk when they are many.
  const pieces: Blob[] = [];
  return {
    append: (bytes) => void pieces.push(new Blob([bytes])),
    finish: () => ({
      name,
      async store() {
        downloadFile(new Blob(pieces, { type }), name);
        return "handedOver";
      },
    }),
    readBack: () => chunksOf(new Blob(pieces)),
    abandon: () => void pieces.splice(0),
  };
}
