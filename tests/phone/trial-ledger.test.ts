import { liveFile } from "@/lib/db/files";
import { tryScratchLedger } from "@/lib/db/trial";
import { databaseFolder, openDatabaseAsync, probe } from "../support/expo-sqlite";
import { account, addEntry, addParty } from "../support/ledger";

afterEach(() => {
  probe.beforeStatement = undefined;
});

test("a fault at any statement fails the trial, leaves no file, and leaves the ledger working", async () => {
  const partyId = await addParty();
  const files = () => databaseFolder().map(({ name }) => name);
  const before = files();
  let point = 0;
  for (let struck = true; struck; point += 1) {
    let seen = 0;
    struck = false;
    probe.beforeStatement = (statement, file) => {
      // A connection that cannot roll back is closed, which does the same.
      if (before.includes(file) || statement === "ROLLBACK" || seen++ !== point) return;
      struck = true;
      throw new Error("database disk image is malformed");
    };
    const passed = await tryScratchLedger("বাকি").then(
      () => true,
      () => false,
    );
    expect({ point, passed, files: files() }).toEqual({ point, passed: !struck, files: before });
  }
  expect(point).toBeGreaterThan(20);
  await addEntry({ partyId });
  expect([(await account(partyId)).balance, (await liveFile()).damaged]).toEqual([100, 0]);
});

test("a figure that comes back changed fails it", async () => {
  probe.beforeStatement = (statement, file) => {
    if (statement !== "ROLLBACK") return;
    probe.beforeStatement = undefined;
    void openDatabaseAsync(file).then((scratch) => scratch.execAsync("UPDATE parties SET total_out = 7"));
  };
  await expect(tryScratchLedger("বাকি")).rejects.toThrow('"balance":6');
});
