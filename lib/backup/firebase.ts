import { COSTLY_BACKUP_BYTES } from "@/constants/backup";
import { Refusal } from "@/lib/ledger/refusal";
import { recordKey, type Place } from "./credentials";
import { markIn, type Mark } from "./marks";
import { PRECONDITION_FAILED, send, SMALL_TIMEOUT_MS, type Call } from "./request";

/** Firebase itself gives up on a read after this long. */
const LONGEST_TIMEOUT_MS = 15 * 60_000;
/** A poor mobile connection, about 80 kbit/s. */
const SLOWEST_BYTES_PER_MS = 10;

const WITH_TAG = { "X-Firebase-ETag": "true" };

/** The tag of a place that holds nothing. */
export const EMPTY_TAG = "null_etag";

export interface Stored {
  json: string | null;
  /** Changes whenever the record does. A browser may not be let read it. */
  tag?: string;
}

export function parseAnswer(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    throw new Refusal("backup.problem.unreachable");
  }
}

/** With `over`, it writes only if that is still the record's tag, and otherwise resolves to null. */
export async function putRecord(
  place: Place,
  json: string,
  { over, signal }: { over?: string; signal?: AbortSignal } = {},
): Promise<Pick<Stored, "tag"> | null> {
  const { status, tag } = await send(place, `backups/${place.key}`, {
    method: "PUT",
    data: json,
    signal,
    headers: { "Content-Type": "application/json", ...(over && { ...WITH_TAG, "if-match": over }) },
    // Firebase sends the whole record back unless told not to, and a conditional write may not tell it so.
    params: { writeSizeLimit: "unlimited", print: over ? undefined : "silent" },
    headersOnly: over !== undefined && json.length > COSTLY_BACKUP_BYTES,
    timeout: Math.min(
      SMALL_TIMEOUT_MS + Math.round((2 * json.length) / SLOWEST_BYTES_PER_MS),
      LONGEST_TIMEOUT_MS,
    ),
  });
  return status === PRECONDITION_FAILED ? null : { tag };
}

export async function putProbe(place: Place, signal?: AbortSignal): Promise<void> {
  const probe = { ...place, key: await recordKey(place.url, "probe") };
  await putRecord(probe, JSON.stringify({ probedAt: new Date().toISOString() }), { signal });
}

export async function getRecord(place: Place, limits?: Pick<Call, "signal" | "timeout">): Promise<Stored> {
  const call = { headers: WITH_TAG, timeout: LONGEST_TIMEOUT_MS, ...limits };
  const { body, tag } = await send(place, `backups/${place.key}`, call);
  // Firebase answers a read of a missing path with 200 and this body.
  return { json: body.trim() === "null" ? null : body, tag };
}

export async function getTag(place: Place): Promise<string | undefined> {
  const { tag } = await send(place, `backups/${place.key}`, {
    headers: WITH_TAG,
    params: { print: "silent" },
  });
  return tag ?? (await getRecord(place)).tag;
}

/** Reads who wrote the record, and when, without downloading it. */
export async function getMark(place: Place): Promise<Mark | null> {
  // One after the other, they share a connection.
  const child = async (name: keyof Mark): Promise<unknown> =>
    parseAnswer((await send(place, `backups/${place.key}/${name}`)).body);
  const head = { deviceId: await child("deviceId"), exportedAt: await child("exportedAt") };
  const isEmpty =
    head.deviceId === null && head.exportedAt === null && (await getRecord(place)).json === null;
  return isEmpty ? null : markIn(head);
}

/** Asks for the list of keys as a stranger would. Whoever gets it can read every backup. */
export async function isPublic({ url, key }: Place, signal?: AbortSignal): Promise<boolean> {
  const { body } = await send({ url, secret: "" }, "backups", { params: { shallow: true }, signal }).catch(
    (failure: unknown) => {
      if (failure instanceof Refusal && failure.key === "backup.problem.refused") return { body: "null" };
      throw failure;
    },
  );
  return Object.keys(parseAnswer(body) ?? {}).some((listed) => listed.length === key.length);
}
