import type { Census } from "@/lib/db/files";
import type { Locale } from "./locale";
import type { Translate } from "./translator";

/** "3 parties, 12 entries, 1 note" */
export function countsInWords(t: Translate, { parties, entries, notes }: Census): string {
  return [
    t("storage.partyCount", { count: parties }),
    t("common.entryCount", { count: entries }),
    t("storage.noteCount", { count: notes }),
  ].join(", ");
}

/** "152 KB", "8.1 MB" */
export function sizeInWords({ t, digits }: Locale, bytes: number): string {
  if (bytes < 1e6) return t("storage.kilobytes", { size: Math.ceil(bytes / 1e3) });
  return t("storage.megabytes", { size: digits((bytes / 1e6).toFixed(1)) });
}
