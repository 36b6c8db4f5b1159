import axios, { type AxiosRequestConfig, type AxiosResponse } from "axios";
import type { TextKey } from "@/lib/i18n/resources";
import { Refusal } from "@/lib/ledger/refusal";
import { recordKey, type Place } from "./credentials";
import type { Mark } from "./state";

// A request's URL holds the key and the secret, so no error of axios and no text of the server leaves this file.

const SMALL_TIMEOUT_MS = 30_000;
/** Firebase itself gives up on a read after this long. */
const LONGEST_TIMEOUT_MS = 15 * 60_000;
/** A poor mobile connection, about 80 kbit/s. */
const SLOWEST_BYTES_PER_MS = 10;

const PROBLEMS: Record<number, TextKey> = {
  401: "backup.problem.refused",
  402: "backup.problem.overQuota",
  403: "backup.problem.refused",
  404: "backup.problem.wrongAddress",
  408: "backup.problem.busy",
  413: "backup.problem.tooLarge",
  423: "backup.problem.deactivated",
  429: "backup.problem.busy",
};

function reasonFor({ status, data }: AxiosResponse<string>): TextKey {
  if (status >= 500) return "backup.problem.busy";
  // Only its text tells one kind of 400 from another.
  if (status === 400 && /exceeds/i.test(data)) return "backup.problem.tooLarge";
  if (status === 400 && /auth/i.test(data)) return "backup.problem.refused";
  return PROBLEMS[status] ?? "backup.problem.unexpected";
}

async function send(place: Omit<Place, "key">, path: string, request: AxiosRequestConfig): Promise<string> {
  const response = await axios
    .request<string>({
      timeout: SMALL_TIMEOUT_MS,
      ...request,
      url: `${place.url}/${path}.json`,
      params: { ...request.params, auth: place.secret || undefined },
      responseType: "text",
      // By default axios parses a JSON body only to check it, and a snapshot can be very large.
      transformRequest: [],
      validateStatus: null,
    })
    .catch(() => {
      throw new Refusal("backup.problem.unreachable");
    });
  if (response.status === 200 || response.status === 204) return response.data;
  throw new Refusal(reasonFor(response), { status: response.status });
}

export async function putRecord(place: Place, json: string, signal?: AbortSignal): Promise<void> {
  await send(place, `backups/${place.key}`, {
    method: "PUT",
    data: json,
    signal,
    headers: { "Content-Type": "application/json" },
    // Otherwise the whole record is sent back.
    params: { print: "silent" },
    timeout: Math.min(SMALL_TIMEOUT_MS + Math.round(json.length / SLOWEST_BYTES_PER_MS), LONGEST_TIMEOUT_MS),
  });
}

export async function putProbe(place: Place, signal?: AbortSignal): Promise<void> {
  const probe = { ...place, key: await recordKey(place.url, "probe") };
  await putRecord(probe, JSON.stringify({ probedAt: new Date().toISOString() }), signal);
}

// Firebase answers a read of a missing path with 200 and this body.
const isNothing = (json: string): boolean => json.trim() === "null";

export async function getRecord(place: Place, signal?: AbortSignal): Promise<string | null> {
  const json = await send(place, `backups/${place.key}`, { timeout: LONGEST_TIMEOUT_MS, signal });
  return isNothing(json) ? null : json;
}

/** Reads who wrote the record, and when, without downloading it. */
export async function getMark(place: Place): Promise<Mark | null> {
  const child = async (name: keyof Mark): Promise<string | null> =>
    JSON.parse(await send(place, `backups/${place.key}/${name}`, {}));
  const [deviceId, exportedAt] = await Promise.all([child("deviceId"), child("exportedAt")]);
  if (deviceId === null && exportedAt === null) return null;
  return { deviceId: deviceId ?? "", exportedAt: Date.parse(exportedAt ?? "") };
}

/** Asks for the list of keys as a stranger would. Whoever gets it can read every backup. */
export async function isPublic({ url }: Place, signal?: AbortSignal): Promise<boolean> {
  const listing = await send({ url, secret: "" }, "backups", { params: { shallow: true }, signal }).catch(
    (failure: unknown) => {
      if (failure instanceof Refusal && failure.key === "backup.problem.refused") return "null";
      throw failure;
    },
  );
  return !isNothing(listing);
}
