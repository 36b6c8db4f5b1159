import type { Counts } from "@/lib/db/files";
import type { Translate } from "./translator";

/** "3 parties, 12 entries, 1 note" */
export function countsInWords(t: Translate, { parties, entries, notes }: Counts): string {
  return [
    t("storage.partyCount", { count: parties }),
    t("common.entryCount", { count: entries }),
    t("storage.noteCount", { count: notes }),
  ].join(", ");
}
