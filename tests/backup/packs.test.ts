import * as fc from "fast-check";
import { deflateRawSync, inflateRawSync } from "node:zlib";
import { END_OF_TIME } from "@/constants/limits";
import { pack, unpack } from "@/lib/snapshot/packs";
import { stageSnapshot } from "@/lib/snapshot/stage";
import { manyEntries, openText, savedRecords } from "../storage/support";
import { freshPhoneAndDatabase, health, reinstall, restoreBackup, setUpAndBackUp } from "../support/backup";
import { RECORD } from "../support/firebase";

const columnsOf = (text) => JSON.parse(String(inflateRawSync(Buffer.from(text, "base64"))));
const packOf = (columns) => deflateRawSync(JSON.stringify(columns)).toString("base64");

let firebase;
beforeEach(async () => {
  firebase = await freshPhoneAndDatabase();
});

async function backUp(copy) {
  await openText(JSON.stringify(copy), 65536);
  await setUpAndBackUp();
  return firebase.get(RECORD);
}

test.each([
  [1000, "object", 1000],
  [1001, "string", 1],
  [4001, "string", 3],
])(
  "a list of %i records goes as items of type %s, %i of them, and comes back whole",
  async (count, type, items) => {
    const { entries, parties, counts } = await backUp(manyEntries(count));
    expect([entries.map((item) => typeof item), typeof parties[0], counts.entries]).toEqual([
      Array(items).fill(type),
      "object",
      count,
    ]);
    const before = await savedRecords();
    expect(before.entries).toHaveLength(count);
    await reinstall();
    await restoreBackup();
    expect([await savedRecords(), (await health()).status]).toEqual([before, "ok"]);
  },
);

test("any times and text survive packing", () => {
  const instant = fc.integer({ min: 0, max: END_OF_TIME - 1 });
  const note = fc.record(
    {
      id: fc.uuid(),
      createdAt: instant,
      deletedAt: fc.option(instant),
      remindAt: fc.option(instant),
      body: fc.string({ unit: "binary" }),
    },
    { noNullPrototype: true },
  );
  fc.assert(
    fc.property(fc.array(note, { minLength: 1 }), (notes) => {
      expect(pack("notes", notes).flatMap(({ text }) => unpack("notes", text).records)).toMatchObject(notes);
    }),
  );
});

test("very long records are spread over packs that can each be opened", () => {
  const notes = Array.from({ length: 1500 }, (_, id) => ({ id: String(id), body: "ক".repeat(2000) }));
  expect(pack("notes", notes).flatMap(({ text }) => unpack("notes", text).records)).toHaveLength(1500);
});

test("what is wrong within a pack is refused by name, or told as a change", async () => {
  const record = await backUp(manyEntries(2500));
  const [first, second] = record.entries;
  function withSecond(change) {
    const columns = columnsOf(second);
    const text = change(columns) ?? packOf(columns);
    return stageSnapshot([JSON.stringify({ ...record, entries: [first, text] })]).catch((failure) => failure);
  }
  const refused = (cause, number) => ({ key: `storage.refused.entries.${cause}`, values: { number } });

  expect(await withSecond(() => second)).toMatchObject({ altered: false });
  expect(await withSecond(({ amount }) => void (amount[6] += 1))).toMatchObject({ altered: true });
  expect(await withSecond(({ amount }) => void (amount[6] = 0))).toMatchObject(refused("badAmount", 2007));
  expect(await withSecond(({ createdAt }) => void (createdAt[1] = "soon"))).toMatchObject(
    refused("badDate", 2002),
  );
  expect(await withSecond((columns) => void delete columns.direction)).toMatchObject(
    refused("missing", 2001),
  );
  for (const spoil of [
    ({ note }) => void note.pop(),
    () => second.slice(0, 400),
    () => "not base64!",
    () => "",
    () => packOf(null),
    () => packOf({ id: Array(10_001).fill(0) }),
    () => packOf({ id: ["a".repeat(50_000_000)] }),
  ]) {
    expect(await withSecond(spoil)).toMatchObject(refused("notARecord", 2001));
  }
});
