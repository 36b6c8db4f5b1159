import { chromium } from "@playwright/test";
import PALETTES from "../../constants/palettes.json";
import { CHROMIUM } from "../../scripts/chromium";
import { routeFirebase } from "../support/firebase-routing";
import { setUpBackup } from "./backup";
import { pickCopy, pickSheet, SAMPLE_PATH, savedCopy } from "./copies";
import { previewHtml, printPdf } from "./printing";
import { expect } from "./shop";
import { test } from "./site";

const stored = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === "activated");
const versions = (page) => page.evaluate(() => [window.pageVersion ?? 1, window.codeVersion ?? 1]);

/** As the browser does at each start. Resolves to how the download ended. */
const lookForUpdate = (page) =>
  page.evaluate(async () => {
    const { installing, waiting } = await (await navigator.serviceWorker.ready).update();
    if (installing) await new Promise((resolve) => (installing.onstatechange = resolve));
    return (installing ?? waiting).state;
  });

for (const [language, name, font, due] of [
  ["en", "Meena", "NotoSansBengali-Regular", "₹500"],
  ["bn", "মীনা", "NotoSansBengali-SemiBold", "₹৫০০"],
  ["hi", "मीना", "NotoSansDevanagari-SemiBold", "₹500"],
]) {
  test(`after one visit and with its server gone, it starts, saves, prints, opens a copy and imports (${language})`, async ({
    shop,
    page,
    context,
    site,
  }) => {
    await page.goto("/");
    await stored(page);
    site.stop();
    const failed = [];
    context.on("requestfailed", (request) => failed.push(`${request.url()} ${request.failure().errorText}`));

    await shop.start({ language });
    await shop.addParty(name);
    await shop.openParty(name);
    await shop.record("gave", "500");
    await page.goto("/?from=a-message");
    await expect(shop.find("total-get")).toHaveText(due);

    await shop.openParty(name);
    await shop.tap("share");
    const { pages, fonts } = await printPdf(await previewHtml(shop));
    expect(fonts).toContain(font);
    expect(pages[0].join(" ")).toContain(due);

    await shop.tap("back", "back", "settings");
    await expect(shop.find("offline-ready")).toBeVisible();
    expect((await savedCopy(shop)).parties).toMatchObject([{ name }]);
    await pickCopy(shop, SAMPLE_PATH);
    await shop.tap("confirm");
    await expect(shop.find("total-get")).toHaveText("₹1,299.50");
    await shop.tap("settings");
    await pickSheet(shop, `Customer,Due\n${name},100`);
    await shop.tap("confirm");
    await expect(shop.find("total-get")).toHaveText("₹1,399.50");
    expect(failed.filter((line) => !line.endsWith("ERR_ABORTED"))).toEqual([]);
  });
}

test("every file of the build is stored, but only once the first screen is up", async ({
  shop,
  page,
  site,
}) => {
  await page.addInitScript(() => {
    const { register } = navigator.serviceWorker;
    navigator.serviceWorker.register = function (address) {
      window.screenCameFirst = document.querySelector("[data-testid=start]") !== null;
      return register.call(this, address);
    };
  });
  await page.goto("/");
  await stored(page);
  expect(await page.evaluate(() => window.screenCameFirst)).toBe(true);
  site.stop();
  const files = site.files().filter((path) => path !== "/sw.js");
  const reached = await page.evaluate(
    (paths) => Promise.all(paths.map((path) => fetch(path).then(() => path, String))),
    files,
  );
  expect(reached).toEqual(files);
  await page.goto("/metadata.json");
  await expect(shop.page.locator("#root")).toHaveCount(0);
});

test("Chromium finds it installable", async ({ baseURL }, info) => {
  // It installs nothing from a private window, which is what other tests have.
  const context = await chromium.launchPersistentContext(info.outputPath("profile"), CHROMIUM);
  try {
    const [page] = context.pages();
    await page.goto(baseURL);
    const devtools = await context.newCDPSession(page);
    const { errors, data } = await devtools.send("Page.getAppManifest");
    expect(errors).toEqual([]);
    expect(JSON.parse(data)).toMatchObject({
      name: await page.title(),
      background_color: PALETTES.light.page,
      theme_color: PALETTES.light.card,
    });
    expect(await devtools.send("Page.getInstallabilityErrors")).toEqual({ installabilityErrors: [] });
  } finally {
    await context.close();
  }
});

test("the worker leaves a backup's requests alone", async ({ shop, page, baseURL }) => {
  await routeFirebase(page);
  await shop.start();
  await stored(page);
  await page.reload();
  const byWorker = [];
  page.on(
    "response",
    (response) => response.url().startsWith("https:") && byWorker.push(response.fromServiceWorker()),
  );
  await setUpBackup(shop);
  expect(new Set(byWorker)).toEqual(new Set([false]));
  const origins = await page.evaluate(async () => {
    const lists = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return lists.flat().map(({ url }) => new URL(url).origin);
  });
  expect(new Set(origins)).toEqual(new Set([baseURL]));
});

test("an update waits through a form and a reload, and starts whole once the app is closed", async ({
  shop,
  page,
  site,
}) => {
  await shop.start();
  await stored(page);
  await shop.tap("add-party");
  await shop.find("party-name").fill("Half typed");
  const oldFiles = site.files().filter((path) => path !== "/sw.js");
  await site.publish(2);
  expect(await lookForUpdate(page)).toBe("installed");

  await expect(shop.find("party-name")).toHaveValue("Half typed");
  await expect(page.getByRole("dialog")).toHaveCount(0);
  // The server no longer has the old code, which the open page may yet load.
  for (const path of oldFiles)
    expect(await page.evaluate(async (file) => (await fetch(file)).status, path)).toBe(200);
  await shop.save();
  await page.reload();
  expect(await versions(page)).toEqual([1, 1]);

  site.stop();
  await expect(async () => {
    await page.goto("about:blank");
    await page.goto("/");
    const [ofPage, ofCode] = await versions(page);
    expect.soft(ofPage).toBe(ofCode);
    expect(ofCode).toBe(2);
  }).toPass();
  await expect(shop.find("party-row")).toContainText("Half typed");
});

test("Settings starts a waiting update, in every tab", async ({ shop, page, context, site }) => {
  await shop.start();
  await stored(page);
  const other = await context.newPage();
  await other.goto("/");
  await page.bringToFront();
  await shop.tap("settings");
  await expect(shop.find("update-app")).toBeHidden();
  await site.publish(2);
  await lookForUpdate(page);
  await Promise.all([page.waitForEvent("load"), other.waitForEvent("load"), shop.tap("update-app")]);
  expect([...(await versions(page)), ...(await versions(other))]).toEqual([2, 2, 2, 2]);
});

test("a build that is half uploaded is not taken, until it is whole", async ({ shop, page, site }) => {
  await shop.start();
  await stored(page);
  let oldPage, newPage;
  site.edit("/index.html", (text) => (oldPage = text));
  await site.publish(2);
  site.edit("/index.html", (text) => ((newPage = text), oldPage));
  expect(await lookForUpdate(page)).toBe("redundant");
  site.edit("/index.html", () => newPage);
  expect(await lookForUpdate(page)).toBe("installed");
  await Promise.all([page.waitForEvent("load"), shop.tap("settings", "update-app")]);
  expect(await versions(page)).toEqual([2, 2]);
});
