export const CHUNK_BYTES = 256 * 1024;

export interface PickedFile {
  name: string;
  size: number;
  /** Nothing is read until these are asked for. */
  chunks: AsyncIterable<Uint8Array>;
}

export interface FinishedFile {
  name: string;
  /** A browser takes a download, and never says whether it was kept. */
  store(): Promise<"stored" | "handedOver" | "declined">;
  /** Absent where there is no share sheet. */
  share?(): Promise<void>;
}

export interface GrowingFile {
  append(bytes: Uint8Array<ArrayBuffer>): void;
  finish(): FinishedFile;
  abandon(): void;
}

export interface DatabaseFile {
  name: string;
  bytes: number;
}
