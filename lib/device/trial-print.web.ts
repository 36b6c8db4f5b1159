import { SCRIPTS } from "@/lib/phone/pdf-scripts";
import type { Printable } from "@/lib/reports/build";
import { preparePdf } from "./pdf.web";

/** A browser makes a PDF only in its print dialog, so this goes as far as the fonts of the page that it would print. */
export async function unprintedScripts(page: Printable): Promise<string[]> {
  const { fonts } = (await preparePdf(page)).document;
  const faces = await Promise.all(SCRIPTS.map((script) => fonts.load(`1em ${script}`)));
  return SCRIPTS.filter((_, place) => !faces[place]?.length);
}
