import type { Page } from "@playwright/test";
import { expect } from "./shop";

export const sqliteWorker = (page: Page) =>
  page.workers().find((worker) => worker.url().includes("/worker-"));

/**
 * Leaves the app, then overwrites the start of one of its databases with `spoil`, or empties it. Resolves to its
 * first bytes. The pool gives each file a header of 4,096 bytes that starts with its name.
 */
export async function meddleWith(page: Page, name: string, { spoil = "", empty = false } = {}) {
  await page.goto("/metadata.json");
  let start;
  await expect(async () => {
    start = await page.evaluate(
      async ({ path, spoil, empty }) => {
        const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite");
        for await (const file of pool.values()) {
          if ((await (await file.getFile()).slice(0, path.length).text()) !== path) continue;
          const writer = await file.createWritable({ keepExistingData: true });
          await (empty
            ? writer.truncate(4096)
            : writer.write({ type: "write", position: 4096, data: spoil }));
          await writer.close();
          return (await file.getFile()).slice(4096, 4103).text();
        }
        throw new Error(`The pool has no ${path}`);
      },
      { path: `/${name}\0`, spoil, empty },
    );
  }).toPass({ timeout: 15_000 });
  return start;
}
