import { scriptsMissingFrom } from "@/lib/phone/pdf-scripts";
import type { Printable } from "@/lib/reports/build";
import { printToCache } from "./print";

/** Prints a page, and resolves to the scripts that came out with no font. */
export async function unprintedScripts(page: Printable): Promise<string[]> {
  const pdf = await printToCache(page);
  try {
    return scriptsMissingFrom(await pdf.bytes());
  } finally {
    pdf.delete();
  }
}
