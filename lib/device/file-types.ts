export const CHUNK_BYTES = 256 * 1024;

export interface PickedFile {
  name: string;
  size: number;
  /** Nothing is read until these are asked for. */
  chunks: AsyncIterable<Uint8Array>;
}

/** A browser takes a download, and never says whether it was kept. */
export type StoreOutcome = "stored" | "handedOver" | "declined";

export interface FinishedFile {
  name: string;
  /** To Downloads where the app can, or else to a folder that the owner picks. */
  store(): Promise<StoreOutcome>;
  /** To a folder that the owner picks. Present only where `store` does not ask. */
  storeElsewhere?(): Promise<StoreOutcome>;
  /** Absent where there is no share sheet. */
  share?(): Promise<void>;
}

export interface GrowingFile {
  append(bytes: Uint8Array<ArrayBuffer>): void;
  finish(): FinishedFile;
  /** Ends the file by reading it, after which it is gone. */
  readBack(): AsyncIterable<Uint8Array>;
  abandon(): void;
}

export interface DatabaseFile {
  name: string;
  bytes: number;
}
