import { DATABASE_URL, PIN, SECRET } from "../support/firebase";
import { expect, type Shop } from "./shop";

/** Fills Backup Setup or Restore, whichever is open, and sends it. */
export async function enterAccess(shop: Shop, { url = DATABASE_URL, pin = PIN, secret = SECRET } = {}) {
  await shop.find("backup-url").fill(url);
  await shop.find("backup-pin").fill(pin);
  await shop.find("backup-secret").fill(secret);
  if (await shop.find("restore-fetch").isVisible()) return shop.tap("restore-fetch");
  await shop.find("backup-pin-again").fill(pin);
  await shop.tap("backup-test");
}

/** From a tab, on a page under `routeFirebase`. Ends in Settings once the first backup is done. */
export async function setUpBackup(shop: Shop, { timeout = 60_000 } = {}) {
  await shop.tap("settings", "backup-setup");
  await enterAccess(shop);
  await expect(shop.find("backup-status")).toContainText("Backed up", { timeout });
}

export function leaveApp({ page }: Shop) {
  return page.evaluate(() => {
    for (const value of ["hidden", "visible"]) {
      Object.defineProperty(document, "visibilityState", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    }
  });
}
