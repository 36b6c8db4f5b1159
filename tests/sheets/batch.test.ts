import { apply, countDayOfUse, purgeExpired, undoBatch } from "@/lib/db/changes";
import { read } from "@/lib/db/core";
import { allDays, allPartyIds, wrongDays, wrongParties } from "@/lib/db/figures";
import { recentImports } from "@/lib/db/imports";
import { mergeParties } from "@/lib/db/parties";
import { commitImport } from "@/lib/sheets/engine";
import { openText, savedText } from "../storage/support";
import { probe } from "../support/expo-sqlite";
import { addEntry, addParty, emptyLedger, saveEntry } from "../support/ledger";
import { answered, balances, bringIn, planOf, storedEntries, storedParties } from "./support";

beforeEach(emptyLedger);
afterEach(() => {
  probe.beforeStatement = undefined;
  jest.restoreAllMocks();
});

const TEA = "2026-04-03,Ravi,tea,10,\n";
const FILE = `Date,Customer,Note,Gave,Got\n${TEA}${TEA}2026-04-04,Sunita,oil,90,40\n`;
const DAY_MS = 86_400_000;

describe("the same file twice", () => {
  test("adds nothing, though two like rows in it are two entries", async () => {
    await bringIn(FILE);
    expect((await bringIn(FILE)).plan.outcome).toBe("nothingNew");
    expect(await balances()).toEqual(["Ravi 20", "Sunita 50"]);
    expect(await read(recentImports)).toMatchObject([{ name: "export.csv", parties: 2, entries: 4 }]);
  });

  test("adds nothing after an edit, a merge and a move to another phone", async () => {
    await bringIn(FILE);
    const [ravi, sunita] = await storedParties();
    await saveEntry((await storedEntries())[0].id, { amount: 1500 });
    await apply((batch) => mergeParties(batch, sunita.id, ravi.id));
    const copy = await savedText();
    await emptyLedger();
    await openText(copy);
    await bringIn(FILE);
    expect(await balances()).toEqual(["Ravi 75"]);
  });

  test("adds only the new rows once it has grown", async () => {
    await bringIn(FILE);
    await bringIn(`${FILE}${TEA}2026-04-09,Karim,,7,`);
    expect(await balances()).toEqual(["Ravi 30", "Sunita 50", "Karim 7"]);
  });

  test("a grown list adds no balance twice, even a namesake's", async () => {
    const list = "Customer,Due\nRavi,500\nRavi,70\n";
    await bringIn(list);
    expect((await bringIn(`${list}Karim,7`)).asked).toEqual([]);
    expect(await balances()).toEqual(["Ravi 500", "Ravi 70", "Karim 7"]);
  });
});

describe("parties that the book has", () => {
  test("the same name is the same party, unless its phone or side differs", async () => {
    await addParty({ name: "Ravi", phone: "+91 98765 43210" });
    await bringIn(
      "Name,Phone,Type,Due\nRavi,9123456780,Customer,1\nRavi,,Supplier,2\nRAVI,09876543210,Customer,4",
    );
    expect(await balances()).toEqual(["Ravi 4", "Ravi 1", "Ravi (s) 2"]);
  });

  test("a similar name is offered, and joined only when asked", async () => {
    const id = await addParty({ name: "Rahim Store", openingBalance: 1000 });
    const list = "Customer,Due\nরহিম স্টোর,5\nRahim Stores,7";
    const { parties } = await planOf(list);
    expect(parties.map(({ known, offers }) => [known, offers[0]?.id])).toEqual(
      Array(2).fill([undefined, id]),
    );
    await bringIn(list, Object.fromEntries(parties.map(({ key }) => [key, id])));
    expect(await balances()).toEqual(["Rahim Store 22"]);
  });

  test("a balance in the book is kept, unless the owner says to add the file's", async () => {
    await addParty({ name: "Ravi", openingBalance: 30000 });
    const kept = await planOf("Name,Due\nRavi,500");
    expect([kept.outcome, kept.leftOut[0]]).toMatchObject(["nothingNew", { row: 2, why: "balanceKept" }]);
    const { batch } = await bringIn("Name,Due\nRavi,500", { clash: "add" });
    expect(await balances()).toEqual(["Ravi 800"]);
    await undoBatch(batch);
    expect(await balances()).toEqual(["Ravi 300"]);
  });

  test("of two namesakes, the owner says which", async () => {
    await addParty({ name: "Ravi" });
    const second = await addParty({ name: "Ravi" });
    expect((await bringIn(FILE, { which: second })).asked).toEqual(["which"]);
    expect(await balances()).toEqual(["Ravi 0", "Ravi 20", "Sunita 50"]);
  });
});

test("a failure at any statement adds nothing, and the import can be made again", async () => {
  await addParty({ name: "Ravi" });
  const { plan } = await answered(FILE);
  let point = 0;
  for (let failed = true; failed; point += 1) {
    let left = point;
    probe.beforeStatement = () => {
      if (left-- === 0) throw new Error("disk I/O error");
    };
    failed = await commitImport(plan).then(
      () => false,
      () => true,
    );
    probe.beforeStatement = undefined;
    expect(await balances()).toEqual(failed ? ["Ravi 0"] : ["Ravi 20", "Sunita 50"]);
    expect(await read(recentImports)).toHaveLength(failed ? 0 : 1);
  }
  expect(point).toBeGreaterThan(10);
  const wrong = await read(async (sql) => [
    await wrongParties(sql, await allPartyIds(sql)),
    await wrongDays(sql, await allDays(sql)),
  ]);
  expect(wrong).toEqual([0, 0]);
});

test("Cancel after some rows are written adds nothing", async () => {
  const plan = await planOf(FILE + TEA.repeat(2500));
  const control = new AbortController();
  probe.beforeStatement = (statement) => statement.startsWith("INSERT INTO entries") && control.abort();
  await expect(commitImport(plan, control)).rejects.toMatchObject({ key: "storage.cancelled" });
  expect([await balances(), await storedEntries()]).toEqual([[], []]);
});

describe("undo", () => {
  async function useAppOn(days) {
    const now = jest.spyOn(Date, "now");
    for (const day of days) {
      now.mockReturnValue(new Date().getTime() + day * DAY_MS);
      await apply(countDayOfUse);
      await apply(purgeExpired);
    }
  }

  test("takes it all back on the 29th day, and the file can then be imported again", async () => {
    await addParty({ name: "Ravi", openingBalance: 100 });
    await bringIn(FILE);
    await useAppOn([22, 23, 24, 25, 26, 27, 28, 29]);
    await undoBatch((await read(recentImports))[0].batchId);
    expect([await balances(), await storedEntries(), await read(recentImports)]).toEqual([
      ["Ravi 1"],
      [],
      [],
    ]);
    await bringIn(FILE);
    expect(await balances()).toEqual(["Ravi 21", "Sunita 50"]);
  });

  test("is no longer offered once its batch has expired", async () => {
    await bringIn(FILE);
    await useAppOn([31, 32, 33, 34, 35, 36, 37]);
    expect(await read((sql) => sql.all("SELECT * FROM imports"))).toEqual([]);
    expect(await balances()).toEqual(["Ravi 20", "Sunita 50"]);
  });

  test("never takes a later entry with it", async () => {
    const { batch } = await bringIn(FILE);
    await addEntry({ partyId: (await storedParties())[0].id });
    await expect(undoBatch(batch)).rejects.toMatchObject({ key: "rules.changedSince" });
    expect(await balances()).toEqual(["Ravi 21", "Sunita 50"]);
  });
});
