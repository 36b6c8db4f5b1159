import { splitGraphemes } from "unicode-segmenter/grapheme";
import type { Novelties, Novelty, RecordList } from "@/lib/db/changes";
import type { DrawerRecord } from "@/lib/db/counts";
import type { Entry } from "@/lib/db/entries";
import type { Note } from "@/lib/db/notes";
import type { Party } from "@/lib/db/parties";
import { entryInWords } from "@/lib/i18n/history-words";
import type { Locale } from "@/lib/i18n/locale";
import { tidyLine } from "@/lib/ledger/text";

const LONGEST_NOTE = 40;

function shortened(note: string): string {
  const characters = [...splitGraphemes(tidyLine(note))];
  return characters.slice(0, LONGEST_NOTE).join("") + (characters.length > LONGEST_NOTE ? "…" : "");
}

const WORDINGS: Record<RecordList, (locale: Locale, novelty: Novelty) => string> = {
  parties: ({ t }, { record }) =>
    `${t(`storage.deleted.${(record as Party).type}`)} · ${(record as Party).name}`,
  entries: (locale, { record, partyName }) =>
    entryInWords(locale, { ...(record as Entry), partyName, note: shortened((record as Entry).note) }),
  notes: ({ t }, { record }) => `${t("storage.deleted.note")} · ${(record as Note).title}`,
  drawer({ t, money, dayAndTime }, { record }) {
    const { kind, amount, occurredAt } = record as DrawerRecord;
    return `${t(`drawer.kind.${kind}`)} ${money(amount)} · ${dayAndTime(occurredAt)}`;
  },
};

/** A line for each of the latest, as "Changed: Gave ₹740 · Ravi · 7 Jan 2027, 8:23 pm", and one for the rest. */
export function noveltiesInWords(locale: Locale, { count, latest, settings }: Novelties): string[] {
  const { t } = locale;
  const lines = latest.map((novelty) => {
    const record = WORDINGS[novelty.list](locale, novelty);
    return novelty.deed === "added" ? record : t(`backup.only.${novelty.deed}`, { record });
  });
  if (count > latest.length) lines.push(t("backup.only.more", { number: count - latest.length }));
  if (settings) lines.push(t("backup.only.settings"));
  return lines;
}
