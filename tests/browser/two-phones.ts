import type { FirebaseStandIn } from "../support/firebase";
import { routeFirebase } from "../support/firebase-routing";
import { enterAccess } from "./backup";
import { expect, test as shopTest, Shop } from "./shop";

export const test = shopTest.extend<{ firebase: FirebaseStandIn; newPhone: Shop }>({
  firebase: [async ({ context }, provide) => provide(await routeFirebase(context)), { auto: true }],
  /** A fresh install, at first run, that reaches the same database. */
  newPhone: async ({ browser, firebase }, provide) => {
    const context = await browser.newContext();
    await routeFirebase(context, firebase);
    const page = await context.newPage();
    await page.goto("/");
    await provide(new Shop(page));
    await context.close();
  },
});

export async function startWithRavi(shop: Shop) {
  await shop.start();
  await shop.addParty("Ravi Stores");
  await shop.openParty("Ravi Stores");
  await shop.record("gave", "500", { note: "চাল ১০ কেজি" });
  await shop.tap("back");
}

export async function recordGot(shop: Shop, amount: string) {
  await shop.openParty("Ravi Stores");
  await shop.record("got", amount);
  await shop.tap("back");
}

export async function restoreAtFirstRun(phone: Shop) {
  await phone.tap("restore");
  await enterAccess(phone);
  await phone.tap("confirm");
  await expect(phone.find("total-get")).toBeVisible();
}
