import type { File } from "expo-file-system";
import type { Printable } from "@/lib/reports/build";
import { downloads } from "./downloads";
import { printToCache } from "./print";
import { saveFile, shareFile } from "./share-file";

const PDF = "application/pdf";

/** Where the file went. "asked" is a system sheet or dialog, which does not tell us the owner's answer. */
export type Delivery = "asked" | "downloads" | "folder";

async function offer(pdf: File): Promise<Delivery> {
  await shareFile(pdf.uri, { mimeType: PDF, title: pdf.name });
  return "asked";
}

export async function savePdf(printable: Printable): Promise<Delivery> {
  const pdf = await printToCache(printable);
  // iOS has no Downloads folder of its own; its share sheet has "Save to Files".
  if (!downloads) return offer(pdf);
  return (await saveFile(pdf.uri, PDF)) ?? "asked";
}

export async function sharePdf(printable: Printable): Promise<Delivery> {
  if (downloads && !(await downloads.hasShareTarget(PDF))) return savePdf(printable);
  return offer(await printToCache(printable));
}

/** Does the slow work ahead of Save or Share. */
export async function preparePdf(printable: Printable): Promise<unknown> {
  return printToCache(printable);
}
