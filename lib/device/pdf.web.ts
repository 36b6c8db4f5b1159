import type { Printable } from "@/lib/reports/build";
import { PREVIEW_ID } from "@/lib/reports/paper";
import type { Delivery } from "./pdf";

export async function printFrame(
  frame: HTMLIFrameElement | null,
  { fileName }: Printable,
): Promise<Delivery> {
  const page = frame?.contentWindow;
  if (!page) throw new Error("The report is not on screen.");
  await page.document.fonts.ready;
  // The dialog names the file after the tab.
  const { title } = document;
  document.title = fileName;
  page.print();
  document.title = title;
  return "asked";
}

/** A browser makes a PDF only in its print dialog, which gets the page that the preview shows. */
export function savePdf(printable: Printable): Promise<Delivery> {
  return printFrame(document.querySelector<HTMLIFrameElement>(`#${PREVIEW_ID}`), printable);
}

export const sharePdf = savePdf;
