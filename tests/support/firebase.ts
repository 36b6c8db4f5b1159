import { createHash } from "node:crypto";
import targaryen from "targaryen";
import { KEY_ONLY_RULES, LOCKED_RULES } from "../../constants/backup";

export const DATABASE_URL = "https://shop-default-rtdb.firebaseio.com";
export const SECRET = "stand-in/secret+of=the&database";
export const PIN = "123456";
/** Where `PIN` keeps its record in `DATABASE_URL`. */
export const RECORD = "backups/9855197af32fede593d8e4a4283a9a5ff69d9cc0638df7ad3e003d1ae83db1b5";

/** Where the changes since that record go. */
export const CHANGES = `backups/${createHash("sha256")
  .update(`${RECORD.slice(-64)}changes`)
  .digest("hex")}`;

export const RULES = {
  locked: JSON.parse(LOCKED_RULES),
  keyOnly: JSON.parse(KEY_ONLY_RULES),
  testMode: { rules: { ".read": true, ".write": true } },
};

const ERRORS = { 401: "Permission denied", 404: "Not found", 503: "Service unavailable" };

const JSON_HEADERS = {
  "content-type": "application/json; charset=utf-8",
  "access-control-allow-origin": "*",
};

const answerOf = (status, body, headers = {}) => ({ status, body, headers: { ...JSON_HEADERS, ...headers } });

const refusal = (status, error = ERRORS[status] ?? "Refused") => answerOf(status, JSON.stringify({ error }));

const TOO_LARGE = "Data to write exceeds the maximum size that can be modified with a single request.";

function isStorable(value, depth) {
  if (typeof value === "string") return Buffer.byteLength(value) <= 10 * 1024 * 1024;
  if (value === null || typeof value !== "object") return true;
  return Object.entries(value).every(
    ([name, child]) =>
      depth < 32 &&
      /^[^.$#[\]/\0-\x1f\x7f]+$/.test(name) &&
      Buffer.byteLength(name) <= 768 &&
      isStorable(child, depth + 1),
  );
}

const tagOf = (value) =>
  value === null ? "null_etag" : createHash("sha1").update(JSON.stringify(value)).digest("base64");

const sizeOf = (headers, body) => JSON.stringify(headers).length + Buffer.byteLength(body ?? "");

/** As Firebase keeps a value: keys in order, and nothing that is null or empty. */
function stored(value) {
  if (value === null || typeof value !== "object") return value;
  const children = Object.entries(value)
    .map(([name, child]) => [name, stored(child)])
    .filter(([, child]) => child !== null);
  if (children.length === 0) return null;
  return Object.fromEntries(Array.isArray(value) ? children : children.sort(([a], [b]) => (a < b ? -1 : 1)));
}

/** Numbered keys read back as an array while they are dense enough. */
function readBack(value) {
  if (value === null || typeof value !== "object") return value;
  const names = Object.keys(value);
  const last = Number(names.at(-1));
  if (names.every((name) => /^\d+$/.test(name)) && last < 2 * names.length) {
    return Array.from({ length: last + 1 }, (_, index) => readBack(value[index] ?? null));
  }
  return Object.fromEntries(names.map((name) => [name, readBack(value[name])]));
}

function withChild(node, [name, ...below], value) {
  if (name === undefined) return value;
  const { [name]: child, ...others } = typeof node === "object" ? (node ?? {}) : {};
  const changed = withChild(child, below, value);
  const all = changed === null ? others : { ...others, [name]: changed };
  return Object.keys(all).length === 0 ? null : all;
}

/** One Realtime Database behind its REST interface, in memory. It opens no socket. */
export class FirebaseStandIn {
  rules = RULES.locked;
  offline = false;
  /** Answers every request with this, such as 401 or 403. */
  forcedStatus = null;
  /** Given a request, the status with which a Wi-Fi sign-in page answers it, if one does. */
  signInPage = (request) => null;
  /** Reads give each record a schemaVersion one higher than it has. */
  newerSchema = false;
  /** A write is kept, but its answer never arrives. */
  losesAnswers = false;
  /** Given a request, whether the connection fails "before" or "after" the database has dealt with it. */
  cutsOff = (request) => null;
  /** False is how a browser would see a database that did not let it read the ETag. */
  showsTags = true;
  writeLimit = 256_000_000;
  /** Without `writeSizeLimit=unlimited`. Firebase goes by a write's estimated time, and names no size. */
  usualWriteLimit = 16_000_000;
  /** Awaited when a write has been sent, before the database sees it. */
  duringWrite = async (request) => {};
  requests = [];
  /** URLs, headers and bodies, with no compression and no TLS. */
  bytes = { up: 0, down: 0 };
  #root = null;

  get(path) {
    return readBack(this.#node(path));
  }

  set(path, value) {
    this.#root = withChild(this.#root, path.split("/"), stored(value));
  }

  /** How many times the record at `RECORD` was sent. */
  get uploads() {
    return this.requests.filter(({ method, path }) => method === "PUT" && path === RECORD).length;
  }

  /** Resolves, once the next write to `path` is on its way, to the function that lets it land. */
  delayWrite(path = RECORD) {
    return new Promise<() => void>((onItsWay) => {
      this.duringWrite = async (request) => {
        if (request.path !== path) return;
        this.duringWrite = async () => {};
        await new Promise<void>((land) => onItsWay(land));
      };
    });
  }

  /** Resolves to `{ status, headers, body }`, or to null where the connection fails. Header names are in lower case. */
  async answer(method, address, body, headers = {}) {
    if (this.offline) return null;
    const { origin, pathname, searchParams: query } = new URL(address);
    const path = pathname.slice(1, -".json".length);
    const request = { method, origin, path, auth: query.get("auth"), query, headers, status: 0 };
    this.requests.push(request);
    const cut = this.cutsOff(request) ?? (method === "PUT" && this.losesAnswers ? "after" : null);
    if (cut === "before") return null;
    this.bytes.up += address.length + sizeOf(headers, body);
    const answer = pathname.endsWith(".json") ? await this.#serve(request, body) : refusal(404);
    request.status = answer.status;
    if (cut) return null;
    this.bytes.down += sizeOf(answer.headers, answer.body);
    return answer;
  }

  async #serve(request, body) {
    const { method, origin, auth, query, headers } = request;
    const intercepted = this.signInPage(request);
    if (intercepted)
      return answerOf(intercepted, "<!DOCTYPE html><h1>Sign in to Wi-Fi</h1>", {
        "content-type": "text/html",
      });
    if (method === "OPTIONS") {
      return answerOf(200, "", {
        "access-control-allow-methods": "GET, PUT, POST, PATCH, DELETE, OPTIONS",
        "access-control-allow-headers": headers["access-control-request-headers"] ?? "",
      });
    }
    if (this.forcedStatus) return refusal(this.forcedStatus);
    if (origin !== DATABASE_URL) return refusal(404);
    if (auth !== null && auth !== SECRET) return refusal(401, "Could not parse auth token.");
    if (headers["x-firebase-etag"] && query.has("shallow")) return refusal(400, "No ETag with shallow.");
    if (headers["if-match"] && (method !== "PUT" || query.has("print")))
      return refusal(400, "No if-match here.");
    if (method === "GET") return this.#read(request);
    return method === "PUT" ? this.#write(request, body) : refusal(405);
  }

  #node(path) {
    return path.split("/").reduce((node, name) => node?.[name] ?? null, this.#root);
  }

  // None of these rules looks at stored data, so the judge is given none.
  #stranger() {
    return targaryen.database(this.rules, null).as(null);
  }

  #give({ query, headers }, value, status = 200) {
    const isTagged = this.showsTags && (status === 412 || headers["x-firebase-etag"] === "true");
    const tag = isTagged ? { etag: tagOf(value), "access-control-expose-headers": "ETag" } : {};
    return query.get("print") === "silent"
      ? answerOf(204, "", tag)
      : answerOf(status, JSON.stringify(readBack(value)), tag);
  }

  #read(request) {
    const { path, query, auth } = request;
    if (auth !== SECRET && !this.#stranger().read(path).allowed) return refusal(401);
    let value = this.#node(path);
    if (this.newerSchema && value?.schemaVersion)
      value = { ...value, schemaVersion: value.schemaVersion + 1 };
    if (query.get("shallow") === "true" && value !== null && typeof value === "object") {
      value = Object.fromEntries(Object.keys(value).map((name) => [name, true]));
    }
    return this.#give(request, value);
  }

  async #write(request, body) {
    const { path, query, auth, headers } = request;
    const limit = query.get("writeSizeLimit") === "unlimited" ? Infinity : this.usualWriteLimit;
    if (Buffer.byteLength(body) > Math.min(limit, this.writeLimit)) return refusal(400, TOO_LARGE);
    let value;
    try {
      value = JSON.parse(body);
    } catch {
      return refusal(400, "Invalid data; couldn't parse JSON object, array, or value.");
    }
    if (!isStorable(value, path.split("/").length)) return refusal(400, "Invalid data.");
    if (auth !== SECRET && !this.#stranger().write(path, value === null ? null : true).allowed)
      return refusal(401);
    await this.duringWrite(request);
    const present = this.#node(path);
    if (headers["if-match"] && headers["if-match"] !== tagOf(present))
      return this.#give(request, present, 412);
    this.set(path, value);
    return this.#give(request, this.#node(path));
  }
}
