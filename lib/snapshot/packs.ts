import { deflateSync, Inflate, strFromU8, strToU8 } from "fflate";
import { SHAPES, type AnyRecord, type ListName } from "@/lib/db/files";
import { MAX_ITEM_LENGTH } from "./format";

// A pack is some records of one list: a JSON object with a list of values for each field, deflated, in base64.
// Each time is given as its distance from the one before, which is short, and often 0.

type Columns = Record<string, unknown[]>;

export interface Pack {
  text: string;
  count: number;
  /** Unpacked. */
  bytes: number;
}

const USUAL_BYTES = 1024 * 1024;
// Far past any pack of ours. With `STEP_BYTES`, they bound what a strange one can swell to.
const MAX_RECORDS = 10_000;
const MAX_BYTES = MAX_ITEM_LENGTH;
const STEP_BYTES = 16 * 1024;

/** In place, a record after another. */
function rewriteTimes(list: ListName, columns: Columns, direction: "toDistances" | "toInstants"): void {
  const { fields } = SHAPES[list];
  const times = Object.keys(columns).flatMap((name) =>
    fields[name]?.holds === "time" ? [columns[name] ?? []] : [],
  );
  let previous = 0;
  for (let index = 0; index < (columns.id?.length ?? 0); index += 1) {
    for (const column of times) {
      const value = column[index];
      if (typeof value !== "number") continue;
      const instant = direction === "toInstants" ? previous + value : value;
      column[index] = direction === "toInstants" ? instant : instant - previous;
      previous = instant;
    }
  }
}

/** One pack, or several if the records are very long or many. */
export function pack(list: ListName, records: AnyRecord[]): Pack[] {
  const columns: Columns = {};
  for (const name in SHAPES[list].fields) columns[name] = records.map((record) => record[name]);
  rewriteTimes(list, columns, "toDistances");
  const bytes = new TextEncoder().encode(JSON.stringify(columns));
  if (records.length > (bytes.length > USUAL_BYTES ? 1 : MAX_RECORDS)) {
    const half = records.length >> 1;
    return [...pack(list, records.slice(0, half)), ...pack(list, records.slice(half))];
  }
  const text = btoa(strFromU8(deflateSync(bytes, { level: 1 }), true));
  return [{ text, count: records.length, bytes: bytes.length }];
}

function inflate(deflated: Uint8Array): { json: string; bytes: number } {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  const inflated = { json: "", bytes: 0 };
  const inflater = new Inflate((piece, isLast) => {
    inflated.bytes += piece.length;
    if (inflated.bytes > MAX_BYTES) throw new Error("A pack swells past any of ours.");
    inflated.json += decoder.decode(piece, { stream: !isLast });
  });
  for (let at = 0; at < deflated.length; at += STEP_BYTES) {
    inflater.push(deflated.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= deflated.length);
  }
  return inflated;
}

function recordsIn(list: ListName, columns: Columns): object[] | undefined {
  const count = columns.id?.length ?? 0;
  const isEven = Object.values(columns).every((values) => Array.isArray(values) && values.length === count);
  if (!isEven || count === 0 || count > MAX_RECORDS) return undefined;
  rewriteTimes(list, columns, "toInstants");
  const records = Array.from({ length: count }, (): Record<string, unknown> => ({}));
  for (const name in SHAPES[list].fields) {
    const values = columns[name];
    if (values) records.forEach((record, index) => (record[name] = values[index]));
  }
  return records;
}

/** Its records, not yet checked, or nothing if `text` is no pack. */
export function unpack(list: ListName, text: string): { records: object[]; bytes: number } | undefined {
  try {
    const { json, bytes } = inflate(strToU8(atob(text), true));
    const records = recordsIn(list, JSON.parse(json) as Columns);
    return records && { records, bytes };
  } catch {
    return undefined;
  }
}
