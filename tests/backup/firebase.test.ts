import axios from "axios";
import { inspect } from "node:util";
import { credentialsFor } from "@/lib/backup/credentials";
import { getRecord, isPublic, putProbe, putRecord } from "@/lib/backup/firebase";
import { ACCESS } from "../support/backup";
import { RECORD, RULES, SECRET } from "../support/firebase";
import { connectFirebase } from "../support/firebase-adapter";

const adapterOfEveryTest = axios.defaults.adapter;
const refusedAs = (problem) => ({ key: `backup.problem.${problem}` });

let firebase, place;
beforeEach(async () => {
  firebase = connectFirebase();
  place = await credentialsFor(ACCESS);
});

test("a test without the stand-in cannot send a request", async () => {
  await expect(adapterOfEveryTest({})).rejects.toThrow("no stand-in");
});

test.each([
  [401, "refused"],
  [403, "refused"],
  [402, "overQuota"],
  [404, "wrongAddress"],
  [413, "tooLarge"],
  [423, "deactivated"],
  [429, "busy"],
  [500, "busy"],
  [503, "busy"],
  [400, "unexpected"],
])("status %i is told as %s, on a read and on a write", async (status, problem) => {
  firebase.forcedStatus = status;
  await expect(getRecord(place)).rejects.toMatchObject(refusedAs(problem));
  await expect(putProbe(place)).rejects.toMatchObject(refusedAs(problem));
});

test("a write past the database's limit is told apart from other bad requests", async () => {
  firebase.writeLimit = 5;
  await expect(putRecord(place, '"123456"')).rejects.toMatchObject(refusedAs("tooLarge"));
});

test.each(["", "wrong"])("a locked database refuses the secret %j", async (secret) => {
  await expect(putProbe({ ...place, secret })).rejects.toMatchObject(refusedAs("refused"));
});

test("a failed request gives away neither the key nor the secret", async () => {
  firebase.offline = true;
  const failure = await getRecord(place).catch((cause) => cause);
  expect(failure).toMatchObject(refusedAs("unreachable"));
  const everything = inspect(failure, { depth: null, showHidden: true });
  for (const hidden of [place.key, SECRET, "auth="]) expect(everything).not.toContain(hidden);
});

test.each([
  ["locked", SECRET, false],
  ["keyOnly", "", false],
  ["testMode", "", true],
  ["testMode", SECRET, true],
])("under %s rules, with the secret %j, strangers can list: %s", async (rules, secret, expected) => {
  firebase.rules = RULES[rules];
  await putProbe({ ...place, secret });
  expect(await isPublic({ ...place, secret })).toBe(expected);
  expect(firebase.requests.at(-1)).toMatchObject({ path: "backups", auth: null });
  expect(firebase.get(RECORD)).toBeNull();
});

test("a listing that gets no verdict is not taken for a locked database", async () => {
  firebase.forcedStatus = 503;
  await expect(isPublic(place)).rejects.toMatchObject(refusedAs("busy"));
});

test("the rules for use without a secret let a record be written and read, but not deleted", async () => {
  firebase.rules = RULES.keyOnly;
  const stranger = { ...place, secret: "" };
  await putRecord(stranger, '{"a":1}');
  await expect(putRecord(stranger, "null")).rejects.toMatchObject(refusedAs("refused"));
  expect((await getRecord(stranger)).json).toBe('{"a":1}');
});

test("a write past the usual limit is let in, since it asks for the largest", async () => {
  firebase.usualWriteLimit = 5;
  await putRecord(place, '"123456"');
  expect(firebase.get(RECORD)).toBe("123456");
});

test.each([
  [200, "application/json", { tag: "new" }],
  [412, "application/json", null],
  [200, "text/html", "read on"],
])("the long echo of a conditional write is hung up on (%i, %s)", async (status, type, outcome) => {
  let signal;
  axios.defaults.adapter = async (config) => {
    ({ signal } = config);
    const getResponseHeader = (name) => ({ ETag: "new", "Content-Type": type })[name];
    config.onDownloadProgress({ event: { target: { status, getResponseHeader } } });
    throw new Error("The rest never came.");
  };
  const written = putRecord(place, JSON.stringify("a".repeat(300_000)), { over: "old" });
  expect(await written.catch(() => "read on")).toEqual(outcome);
  expect(signal.aborted).toBe(outcome !== "read on");
});
