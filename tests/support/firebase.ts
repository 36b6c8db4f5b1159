import targaryen from "targaryen";
import { KEY_ONLY_RULES, LOCKED_RULES } from "../../constants/backup";

export const DATABASE_URL = "https://shop-default-rtdb.firebaseio.com";
export const SECRET = "stand-in/secret+of=the&database";
export const PIN = "123456";
/** Where `PIN` keeps its record in `DATABASE_URL`. */
export const RECORD = "backups/9855197af32fede593d8e4a4283a9a5ff69d9cc0638df7ad3e003d1ae83db1b5";

export const RULES = {
  locked: JSON.parse(LOCKED_RULES),
  keyOnly: JSON.parse(KEY_ONLY_RULES),
  testMode: { rules: { ".read": true, ".write": true } },
};

const ERRORS = { 401: "Permission denied", 404: "Not found", 503: "Service unavailable" };

const refusal = (status, error = ERRORS[status] ?? "Refused") => ({
  status,
  body: JSON.stringify({ error }),
});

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
  /** Reads give each record a schemaVersion one higher than it has. */
  newerSchema = false;
  /** A write is kept, but its answer never arrives. */
  losesAnswers = false;
  writeLimit = 256_000_000;
  /** Awaited when a write has arrived, before it is kept. */
  duringWrite = async () => {};
  requests = [];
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

  /** Resolves to `{ status, body }`, or to null where the connection fails. */
  async answer(method, address, body) {
    if (this.offline) return null;
    const { origin, pathname, searchParams: query } = new URL(address);
    const path = pathname.slice(1, -".json".length);
    const auth = query.get("auth");
    this.requests.push({ method, origin, path, auth });

    if (this.forcedStatus) return refusal(this.forcedStatus);
    if (origin !== DATABASE_URL || !pathname.endsWith(".json")) return refusal(404);
    if (auth !== null && auth !== SECRET) return refusal(401, "Could not parse auth token.");
    if (method === "GET") return this.#read(path, query, auth === SECRET);
    return method === "PUT" ? this.#write(path, query, auth === SECRET, body) : refusal(405);
  }

  #node(path) {
    return path.split("/").reduce((node, name) => node?.[name] ?? null, this.#root);
  }

  // None of these rules looks at stored data, so the judge is given none.
  #stranger() {
    return targaryen.database(this.rules, null).as(null);
  }

  #read(path, query, isOwner) {
    if (!isOwner && !this.#stranger().read(path).allowed) return refusal(401);
    let value = this.#node(path);
    if (this.newerSchema && value?.schemaVersion)
      value = { ...value, schemaVersion: value.schemaVersion + 1 };
    if (query.get("shallow") === "true" && value !== null && typeof value === "object") {
      value = Object.fromEntries(Object.keys(value).map((name) => [name, true]));
    }
    return { status: 200, body: JSON.stringify(readBack(value)) };
  }

  async #write(path, query, isOwner, body) {
    if (Buffer.byteLength(body) > this.writeLimit) {
      return refusal(
        400,
        "Data to write exceeds the maximum size that can be modified with a single request.",
      );
    }
    let value;
    try {
      value = JSON.parse(body);
    } catch {
      return refusal(400, "Invalid data; couldn't parse JSON object, array, or value.");
    }
    if (!isOwner && !this.#stranger().write(path, value === null ? null : true).allowed) return refusal(401);
    await this.duringWrite();
    this.set(path, value);
    if (this.losesAnswers) return null;
    return query.get("print") === "silent" ? { status: 204, body: "" } : { status: 200, body };
  }
}
