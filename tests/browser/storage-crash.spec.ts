import { sqliteWorker } from "./pool";
import { expect, test } from "./shop";

/** Runs in SQLite's worker: a commit writes four pages into the ledger's file, and never gets further. */
function hangInsideCommit() {
  const { write, read } = FileSystemSyncAccessHandle.prototype;
  let writes = 0;
  FileSystemSyncAccessHandle.prototype.write = function (...piece) {
    const name = new Uint8Array(11);
    read.call(this, name, { at: 0 });
    if (new TextDecoder().decode(name) === "/ledger.db\0" && (writes += 1) === 5) {
      console.log("hanging");
      for (;;);
    }
    return write.apply(this, piece);
  };
}

test("a page that dies half way through a commit comes back with the ledger whole", async ({
  shop,
  page,
}) => {
  await shop.start();
  await shop.addParty("Ravi Stores");
  await shop.openParty("Ravi");
  await shop.record("gave", "500");
  await sqliteWorker(page).evaluate(hangInsideCommit);

  await shop.tap("gave");
  await shop.find("amount").fill("250");
  await Promise.all([page.waitForEvent("console", (line) => line.text() === "hanging"), shop.tap("save")]);
  await expect(shop.find("amount")).toHaveValue("250");
  await page.reload();

  await expect(shop.find("total-get")).toHaveText("₹500");
  await shop.tap("settings", "check-ledger");
  await expect(shop.find("verdict")).toHaveText("Your ledger is in order");
});
