import type { Watch } from "@/lib/snapshot/format";
import { stageSnapshot, type StagedLedger } from "@/lib/snapshot/stage";
import type { Place } from "./credentials";
import { getRecord } from "./firebase";

const PIECE_BYTES = 500_000;

function* inPieces(bytes: Uint8Array): Iterable<Uint8Array> {
  for (let at = 0; at < bytes.length; at += PIECE_BYTES) yield bytes.subarray(at, at + PIECE_BYTES);
}

/** Downloads and checks the record, if there is one. The ledger in use is not touched. */
export async function fetchBackup(place: Place, watch: Watch = {}): Promise<StagedLedger | null> {
  const json = await getRecord(place, watch.signal);
  if (json === null) return null;
  const bytes = new TextEncoder().encode(json);
  return stageSnapshot(inPieces(bytes), { ...watch, size: bytes.length });
}
