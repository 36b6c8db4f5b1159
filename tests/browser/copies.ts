import { readFileSync } from "node:fs";
import type { Shop } from "./shop";

export const SAMPLE_PATH = "tests/fixtures/snapshot-1.json";

/** `file` is a path, or the content as a Buffer. */
export async function pickCopy(shop: Shop, file: string | Buffer) {
  const chooser = shop.page.waitForEvent("filechooser");
  await shop.tap("open-copy");
  await (
    await chooser
  ).setFiles(
    typeof file === "string" ? file : { name: "copy.json", mimeType: "application/json", buffer: file },
  );
}

export async function savedCopy(shop: Shop, button = "save-copy") {
  const download = shop.page.waitForEvent("download");
  await shop.tap(button);
  return JSON.parse(readFileSync(await (await download).path(), "utf8"));
}

export async function pickSheet(shop: Shop, content: string | Buffer, button = "import-sheet") {
  if (button === "import-sheet" && !(await shop.find(button).isVisible())) await shop.tap("settings");
  const chooser = shop.page.waitForEvent("filechooser");
  await shop.tap(button);
  await (await chooser).setFiles({ name: "export.csv", mimeType: "text/csv", buffer: Buffer.from(content) });
}
