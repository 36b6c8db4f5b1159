import { readFileSync } from "node:fs";
import { pickCopy, SAMPLE_PATH } from "./copies";
import { sqliteWorker } from "./pool";
import { expect, test, type Shop } from "./shop";

const rupees = (amount) => `₹${amount.toLocaleString("en-IN")}`;

/** Resolves to whether the form closed, as it may only for a save that is on the disk. */
async function tryToSave(shop: Shop, amount: string) {
  await shop.tap("gave");
  await shop.find("amount").fill(amount);
  await shop.tap("save");
  // A background job may meet the full disk too, and say so in a toast.
  const refusal = shop.find("error").and(shop.page.getByRole("alert"));
  await expect(refusal.or(shop.find("party-balance"))).toBeVisible();
  if (await shop.find("party-balance").isVisible()) return true;
  await expect(refusal).toContainText("storage is full");
  await expect(shop.find("amount")).toHaveValue(amount);
  return false;
}

async function expectAfterRestart(shop: Shop, balance: number) {
  await shop.page.reload();
  await expect(shop.find("total-get")).toHaveText(rupees(balance));
  await shop.tap("settings", "check-ledger");
  await expect(shop.find("verdict")).toHaveText("Your ledger is in order");
}

for (const margin of [0, 100_000, 2_200_000]) {
  test(`with ${margin} bytes of quota left, the saves after a refused one are kept`, async ({
    shop,
    page,
    context,
    baseURL: origin,
  }) => {
    const copy = JSON.parse(readFileSync(SAMPLE_PATH, "utf8"));
    copy.entries = Array.from({ length: 20_000 }, (_, index) => ({
      ...copy.entries[0],
      id: `entry-${index}`,
      amount: 100,
      occurredAt: new Date(Date.UTC(2026, 0, 1, 0, index)).toISOString(),
    }));
    await page.goto("/");
    await pickCopy(shop, Buffer.from(JSON.stringify(copy)));
    await shop.tap("confirm");
    await expect(shop.find("total-get")).toHaveText("₹21,000");
    await page.reload();
    await shop.openParty("Ravi");

    const devtools = await context.newCDPSession(page);
    const { usage } = await devtools.send("Storage.getUsageAndQuota", { origin });
    await devtools.send("Storage.overrideQuotaForOrigin", { origin, quotaSize: usage + margin });
    const saved = await tryToSave(shop, "1");
    if (margin === 0) expect(saved).toBe(false);
    await devtools.send("Storage.overrideQuotaForOrigin", { origin });
    if (!saved) await shop.save();
    for (const amount of ["10", "100", "1000"]) await shop.record("gave", amount);
    await expectAfterRestart(shop, 22_111);
  });
}

/** Runs in SQLite's worker: the disk takes `room` more writes, cuts and flushes, and refuses all after. */
function leaveRoomFor(room) {
  if (self.room === undefined) {
    for (const name of ["write", "truncate", "flush"]) {
      const real = FileSystemSyncAccessHandle.prototype[name];
      FileSystemSyncAccessHandle.prototype[name] = function (...values) {
        if ((self.room -= 1) < 0) throw new DOMException("No space", "QuotaExceededError");
        return real.apply(this, values);
      };
    }
  }
  self.room = room;
}

const LANES = 3;

for (let lane = 0; lane < LANES; lane += 1) {
  test(`a disk that fills at each write and flush of a save loses no later save (${lane + 1} of ${LANES})`, async ({
    shop,
    page,
  }) => {
    test.setTimeout(600_000);
    await shop.start();
    await shop.addParty("Ravi Stores");
    let balance = 0;
    let room = lane;
    for (let saved = false; !saved; room += LANES) {
      await shop.openParty("Ravi");
      await sqliteWorker(page).evaluate(leaveRoomFor, room);
      saved = await tryToSave(shop, "1");
      await sqliteWorker(page).evaluate(leaveRoomFor, 1e9);
      if (!saved) await shop.save();
      for (const amount of ["10", "100"]) await shop.record("gave", amount);
      balance += 111;
      await page.reload();
      await expect(shop.find("total-get")).toHaveText(rupees(balance));
    }
    expect(room).toBeGreaterThan(30);
    await expectAfterRestart(shop, balance);
  });
}
