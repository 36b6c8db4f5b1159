import { randomBytes } from "node:crypto";
import { request } from "node:https";
import { text } from "node:stream/consumers";
import { getChanges } from "@/lib/backup/changes-record";
import { turnBackupOn } from "@/lib/backup/configure";
import { placeBeside } from "@/lib/backup/credentials";
import { fetchBackup } from "@/lib/backup/download";
import { EMPTY_TAG, getMark, getRecord, getTag, isPublic, putRecord } from "@/lib/backup/firebase";
import { backUpIfDue, backUpNow } from "@/lib/backup/schedule";
import { dataSaving } from "@/lib/backup/state";
import { manyEntries, openText, savedRecords } from "../storage/support";
import { reinstall } from "../support/backup";
import { DATABASE_URL, FirebaseStandIn, SECRET } from "../support/firebase";
import { connectFirebase } from "../support/firebase-adapter";
import { addEntry } from "../support/ledger";

// What backup relies on of Firebase. With CONTRACT_URL and CONTRACT_SECRET, these run against that locked database,
// under random keys that they delete again. Without them, no request leaves the machine.

const CONTRACT_URL = process.env.CONTRACT_URL;
const CONTRACT_SECRET = process.env.CONTRACT_SECRET;

const realDatabase = {
  answer: (method, address, body, headers) =>
    new Promise((resolve) => {
      request(address, { method, headers }, async (response) =>
        resolve({ status: response.statusCode, headers: response.headers, body: await text(response) }),
      )
        .on("error", () => resolve(null))
        .end(body);
    }),
};

const database = CONTRACT_URL ? realDatabase : new FirebaseStandIn();
const [url, secret] = CONTRACT_URL ? [new URL(CONTRACT_URL).origin, CONTRACT_SECRET] : [DATABASE_URL, SECRET];

let place;
beforeEach(() => {
  connectFirebase(database);
  place = { url, secret, key: randomBytes(32).toString("hex"), pinHash: "contract" };
});
afterEach(async () => {
  for (const used of [place, await placeBeside(place, "changes")]) await putRecord(used, "null");
});

const call = (method, { query = "", body = undefined, headers = {} }) =>
  database.answer(
    method,
    `${url}/backups/${place.key}.json?auth=${encodeURIComponent(secret)}${query}`,
    body,
    headers,
  );

test("a missing record reads as nothing, and a stored one without its nulls and empty lists", async () => {
  expect([await getRecord(place), await getMark(place)]).toEqual([{ json: null, tag: EMPTY_TAG }, null]);
  await putRecord(
    place,
    '{"z":[{"a":null,"b":"","c":[],"d":"টাকা"}],"notes":[],"deleted":false,"n":99999999999}',
  );
  expect(JSON.parse((await getRecord(place)).json)).toEqual({
    deleted: false,
    n: 99999999999,
    z: [{ b: "", d: "টাকা" }],
  });
});

test("a conditional write lands only on the tag that it names, and gives the next", async () => {
  const first = await putRecord(place, '{"a":1}', { over: EMPTY_TAG });
  expect(await putRecord(place, '{"a":2}', { over: EMPTY_TAG })).toBeNull();
  const second = await putRecord(place, '{"a":3}', { over: first.tag });
  expect(await putRecord(place, '{"a":4}', { over: first.tag })).toBeNull();
  expect(await getRecord(place)).toEqual({ json: '{"a":3}', tag: second.tag });
});

test("a tag can be read without the record", async () => {
  const { tag } = await putRecord(place, '{"a":1}', { over: EMPTY_TAG });
  const silent = await call("GET", { query: "&print=silent", headers: { "x-firebase-etag": "true" } });
  expect(silent).toMatchObject({ status: 204, body: "", headers: { etag: tag } });
  expect(await getTag(place)).toBe(tag);
});

test("a conditional write cannot be silent", async () => {
  const write = { query: "&print=silent", body: "1", headers: { "if-match": EMPTY_TAG } };
  expect((await call("PUT", write)).status).toBe(400);
});

test("a browser may send our headers, and read the tag", async () => {
  const origin = "https://ledger.example";
  const ours = ["cache-control", "content-type", "if-match", "x-firebase-etag"];
  const { headers: allowed } = await call("OPTIONS", {
    headers: {
      origin,
      "access-control-request-method": "PUT",
      "access-control-request-headers": ours.join(),
    },
  });
  expect(allowed["access-control-allow-methods"]).toContain("PUT");
  for (const name of ours) expect(allowed["access-control-allow-headers"].toLowerCase()).toContain(name);
  const { headers } = await call("GET", { headers: { origin, "x-firebase-etag": "true" } });
  expect(headers["access-control-expose-headers"]).toMatch(/etag/i);
});

test.each([
  ["a string over 10 MiB", () => JSON.stringify("ক".repeat(3_500_000))],
  ["a key with a dot", () => '{"a.b":1}'],
  ["a key over 768 bytes", () => `{"${"k".repeat(769)}":1}`],
  ["nesting over 32 deep", () => `${'{"a":'.repeat(31)}1${"}".repeat(31)}`],
])("%s is refused", async (_, body) => {
  expect((await call("PUT", { body: body() })).status).toBe(400);
});

test("a locked database shows a stranger nothing", async () => {
  await putRecord(place, '{"a":1}');
  expect(await isPublic(place)).toBe(false);
  await expect(getRecord({ ...place, secret: "" })).rejects.toThrow("backup.problem.refused");
});

test("a packed ledger and the changes after it come back whole", async () => {
  await reinstall();
  await openText(JSON.stringify(manyEntries(1500)));
  await turnBackupOn(place, null);
  await backUpNow();
  await dataSaving.save({ saveData: true });
  await addEntry({ note: "চাল ১০ কেজি" });
  await backUpIfDue("leaving");
  const sent = await savedRecords();
  expect((await getChanges(place)).parts.counts).toMatchObject({ entries: 1 });

  await reinstall();
  const found = await fetchBackup(place);
  await found.replace();
  expect([found.altered, await savedRecords()]).toEqual([false, sent]);
});
