import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { createQueue } from "@/lib/db/core";
import { Refusal } from "@/lib/ledger/refusal";
import type { Printable } from "@/lib/reports/build";
import { PAPER } from "@/lib/reports/paper";
import { newId } from "./ids";

export const PRINT_TIMEOUT_MS = 180_000;

/** The app that a file was shared with may read it a while later, so it stays this long. */
const KEPT_MS = 24 * 3_600_000;

const { width, height, margin } = PAPER;
// Android takes the margins from the page's CSS, and iOS from here.
const OPTIONS = {
  width,
  height,
  margins: { top: margin, right: margin, bottom: margin, left: margin },
  textZoom: 100,
};

const enqueue = createQueue();

/** Each PDF has a folder named by its time, so that two of one name never replace each other. */
function clearOldFiles(shelf: Directory): void {
  // expo-print's own folder, where a failed print leaves its file.
  const unfinished = new Directory(Paths.cache, "Print");
  if (unfinished.exists) unfinished.delete();
  for (const folder of shelf.exists ? shelf.list() : []) {
    if (Math.abs(Date.now() - parseInt(folder.name, 10)) > KEPT_MS) folder.delete();
  }
}

/** expo-print has no timeout of its own. */
function printInTime(html: string): Promise<{ uri: string }> {
  return new Promise((resolve, reject) => {
    const late = setTimeout(() => reject(new Refusal("reports.printTimedOut")), PRINT_TIMEOUT_MS);
    void printToFileAsync({ html, ...OPTIONS })
      .then(resolve, reject)
      .finally(() => clearTimeout(late));
  });
}

async function print({ html, fileName }: Printable): Promise<File> {
  const shelf = new Directory(Paths.cache, "reports");
  clearOldFiles(shelf);
  const { uri } = await printInTime(html);
  const folder = new Directory(shelf, `${Date.now()}-${newId()}`);
  folder.create({ intermediates: true });
  const pdf = new File(folder, `${fileName}.pdf`);
  await new File(uri).move(pdf);
  return pdf;
}

/** Renders a PDF into the cache, one at a time: prints side by side can hang on Android. */
export function printToCache(printable: Printable): Promise<File> {
  return enqueue(() => print(printable));
}
