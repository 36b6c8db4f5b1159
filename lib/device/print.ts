import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { createQueue } from "@/lib/db/core";
import { Refusal } from "@/lib/ledger/refusal";
import type { Printable } from "@/lib/reports/build";
import { PAPER } from "@/lib/reports/paper";
import { cacheShelf, clearCacheFolder } from "./shelf";

export const PRINT_TIMEOUT_MS = 180_000;

const reports = cacheShelf("reports", 24 * 3_600_000);

const { width, height, margin } = PAPER;
// Android takes the margins from the page's CSS, and iOS from here.
const OPTIONS = {
  width,
  height,
  margins: { top: margin, right: margin, bottom: margin, left: margin },
  textZoom: 100,
};

const enqueue = createQueue();
/** A report that is shared again, or saved as well, is printed once. */
const printed = new WeakMap<Printable, File>();

/** expo-print has no timeout of its own. */
function printInTime(html: string): Promise<{ uri: string }> {
  return new Promise((resolve, reject) => {
    const late = setTimeout(() => reject(new Refusal("reports.printTimedOut")), PRINT_TIMEOUT_MS);
    void printToFileAsync({ html, ...OPTIONS })
      .then(resolve, reject)
      .finally(() => clearTimeout(late));
  });
}

async function print(printable: Printable): Promise<File> {
  reports.clearOld();
  const earlier = printed.get(printable);
  if (earlier?.exists) return earlier;
  // A failed print leaves its file here.
  clearCacheFolder("Print");
  const { uri } = await printInTime(printable.html);
  const pdf = reports.placeFor(`${printable.fileName}.pdf`);
  await new File(uri).move(pdf);
  printed.set(printable, pdf);
  return pdf;
}

/** Renders a PDF into the cache, one at a time: prints side by side can hang on Android. */
export function printToCache(printable: Printable): Promise<File> {
  return enqueue(() => print(printable));
}
