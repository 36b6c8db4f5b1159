import axios, { type AxiosProgressEvent, type AxiosRequestConfig } from "axios";
import type { TextKey } from "@/lib/i18n/resources";
import { Refusal } from "@/lib/ledger/refusal";
import type { Place } from "./credentials";

// A request's URL holds the key and the secret, so no error of axios and no error text of the server leaves this file.

export interface Reply {
  status: number;
  body: string;
  /** The ETag, if one was asked for and can be read. */
  tag?: string;
}

export interface Call extends AxiosRequestConfig<string> {
  /** For an answer whose body is long, and of no use. */
  headersOnly?: boolean;
}

export const SMALL_TIMEOUT_MS = 30_000;
export const PRECONDITION_FAILED = 412;

const ANSWERED = [200, 204, PRECONDITION_FAILED];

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

function reasonFor({ status, body }: Reply): TextKey {
  if (status >= 500) return "backup.problem.busy";
  // Only its text tells one kind of 400 from another.
  if (status === 400 && /exceeds/i.test(body)) return "backup.problem.tooLarge";
  if (status === 400 && /auth/i.test(body)) return "backup.problem.refused";
  return PROBLEMS[status] ?? "backup.problem.unexpected";
}

const STARTS_AS_JSON = /^\s*(?:[{["]|(?:null|true|false|-?\d[\d.eE+-]*)\s*$)/;

/** The database answers in JSON. Anything else is from something in between, such as a Wi-Fi sign-in page. */
function isFromDatabase({ status, body }: Reply, { method = "GET", params }: Call): boolean {
  if ((status >= 300 && status < 400) || status === 407 || status === 511) return false;
  // The server in front of the database turns an oversized request away with a page.
  if (status === 413) return true;
  if (body === "") return status !== 200 || method !== "GET" || params?.print === "silent";
  return STARTS_AS_JSON.test(body);
}

/** Drops the connection as soon as a tagged answer begins. */
function hangingUp(onReply: (reply: Reply) => void): AxiosRequestConfig {
  const line = new AbortController();
  function onDownloadProgress({ event }: AxiosProgressEvent): void {
    const request = (event as ProgressEvent<XMLHttpRequest> | undefined)?.target;
    const tag = request?.getResponseHeader("ETag");
    if (!request || !tag || !request.getResponseHeader("Content-Type")?.includes("json")) return;
    onReply({ status: request.status, body: "", tag });
    line.abort();
  }
  return { signal: line.signal, onDownloadProgress };
}

function exchange({ headersOnly, ...config }: Call): Promise<Reply | undefined> {
  return new Promise((resolve) => {
    axios.request<string | undefined>({ ...config, ...(headersOnly && hangingUp(resolve)) }).then(
      ({ status, data, headers }) =>
        resolve({ status, body: data ?? "", tag: headers.etag as string | undefined }),
      () => resolve(undefined),
    );
  });
}

export async function send(
  { url, secret }: Omit<Place, "key">,
  path: string,
  call: Call = {},
): Promise<Reply> {
  const reply = await exchange({
    timeout: SMALL_TIMEOUT_MS,
    ...call,
    url: `${url}/${path}.json`,
    params: { ...call.params, auth: secret || undefined },
    // Otherwise the URL is written to the phone's HTTP cache.
    headers: { ...call.headers, "Cache-Control": "no-store" },
    responseType: "text",
    // By default axios parses a JSON body only to check it, and a snapshot can be very large.
    transformRequest: [],
    validateStatus: null,
  });
  if (!reply || !isFromDatabase(reply, call)) throw new Refusal("backup.problem.unreachable");
  if (ANSWERED.includes(reply.status)) return reply;
  throw new Refusal(reasonFor(reply), { status: reply.status });
}
