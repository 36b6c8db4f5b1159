import { Directory, type File } from "expo-file-system";
import type { Printable } from "@/lib/reports/build";
import { downloads } from "./downloads";
import { printToCache } from "./print";
import { shareAsync } from "expo-sharing";

const PDF = "application/pdf";

/** Where the file went. "asked" is a system sheet or dialog, which does not tell us the owner's answer. */
export type Delivery = "asked" | "downloads" | "folder";

async function offer(pdf: File): Promise<Delivery> {
  await shareAsync(pdf.uri, { mimeType: PDF, UTI: "com.adobe.pdf" });
  return "asked";
}

async function saveToChosenFolder(pdf: File): Promise<Delivery> {
  const folder = await Directory.pickDirectoryAsync().catch((failure: { code?: string }) => {
    if (failure.code !== "ERR_PICKER_CANCELLED") throw failure;
  });
  if (!folder) return "asked";
  const bytes = await pdf.bytes();
  folder.createFile(pdf.name, PDF).write(bytes);
  return "folder";
}

export async function savePdf(printable: Printable): Promise<Delivery> {
  const pdf = await printToCache(printable);
  // iOS has no Downloads folder of its own; its share sheet has "Save to Files".
  if (!downloads) return offer(pdf);
  return (await downloads.save(pdf.uri, PDF)) ? "downloads" : saveToChosenFolder(pdf);
}

export async function sharePdf(printable: Printable): Promise<Delivery> {
  if (downloads && !(await downloads.hasShareTarget(PDF))) return savePdf(printable);
  return offer(await printToCache(printable));
}
