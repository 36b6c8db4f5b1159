import { tidyLine } from "@/lib/ledger/text";
import type { PartyType } from "@/lib/ledger/types";
import { isPhone } from "../cells/contents";
import { isDate } from "../cells/dates";
import { partyTypeIn, wordingOf, type Cue } from "../cells/words";
import { distinct } from "../collections";
import { isFilled, type Row } from "../files/table";

const PARTY_CUES: Cue[] = ["name", "customer", "supplier", "ledger"];
const PARTING = /\s*[:ঃ]-?\s*|\s[-–—·|]\s|\s(?:of|for)\s/gi;
const LEDGER_WORDS =
  /^(?:ledger|statement)(?: account)?\s|(?:'s|\s[-–—]|\s(?:का|की|के|এর))?\s(?:(?:ledger|account|a\/c|statement|khata|খাতা|হিসাব|खाता|हिसाब)\s?)+$/i;
const PERIOD = /[\s,(]+(?:(?:from|for|period|as on)\b.*\d.*|\d\d?[-/.]\w+[-/.]\d\d.*|\+?\d[\d -]{8,}\)?)$/i;

const linesOf = (rows: Row[]): string[][] => rows.map(({ cells }) => cells.filter(isFilled).map(String));

function isPartyLabel(text: string): boolean {
  const { cues, whole } = wordingOf(text);
  return (
    whole &&
    cues.size > 0 &&
    [...cues].every((cue) => PARTY_CUES.includes(cue)) &&
    !/company|firm|\d/i.test(text)
  );
}

/** The text as a party's name, unless it is a period, a figure or only a book's usual words. */
export function asName(text: string): string | undefined {
  const name = tidyLine(text.slice(0, 200).replace(PERIOD, "").replace(LEDGER_WORDS, "")).replace(
    /\s[-–—]$/,
    "",
  );
  const isPlain = /\p{L}/u.test(name) && !/:|^(sheet|table|book|page|untitled|file)\s?\d*$/i.test(name);
  return isPlain && !wordingOf(name).whole && !isDate(name) ? name : undefined;
}

/** "Party: Ravi", "Statement of account for Ravi", or the label in one cell and the name in the next. */
function labelledIn(texts: string[]): string | undefined {
  for (const [place, text] of texts.entries()) {
    const parting = [...text.matchAll(PARTING)].findLast(({ index }) => isPartyLabel(text.slice(0, index)));
    const rest = parting ? text.slice(parting.index + parting[0].length) : "";
    const name = asName(rest || (isPartyLabel(text) ? (texts[place + 1] ?? "") : ""));
    if (name) return name;
  }
  return undefined;
}

export interface Named {
  /** The party that the titles say the ledger is of. */
  sure?: string;
  /** Lines that may be its name, the likeliest first. */
  likely: string[];
}

export function namedIn(titles: Row[]): Named {
  const lines = linesOf(titles);
  const firsts = lines.map(([text = ""]) => text);
  // Tally prints the firm, then the party, then "Ledger Account".
  const marker = firsts.findIndex((text) => /^ledger( account)?$/i.test(text));
  const overMarker = asName(firsts[marker - 1] ?? "");
  const worded = firsts.filter((text) => LEDGER_WORDS.test(text.replace(PERIOD, "")));
  // An address has commas or numbers. Of the other lines, the shop's own comes first.
  const plain = firsts.filter((text) => !/[,\d]/.test(text)).reverse();
  const sure =
    lines.map(labelledIn).find(Boolean) ??
    (marker > 1 && plain.includes(overMarker ?? "") ? overMarker : undefined);
  const likely = [...worded, ...plain, ...firsts].map(asName);
  return { sure, likely: distinct([sure, ...likely].flatMap((name) => name ?? [])) };
}

const phrasesOf = (rows: Row[]): string[] =>
  linesOf(rows)
    .flat()
    .flatMap((text) => text.split(PARTING).flatMap((part) => part.split(/[()]/)));

/** From "Sundry Creditors" or "Customer: Ravi", but not from a firm called "Sharma Suppliers". */
export function typeNamedIn(titles: Row[]): PartyType | undefined {
  const wordings = phrasesOf(titles)
    .map(wordingOf)
    .filter(({ whole }) => whole);
  return partyTypeIn({ whole: true, cues: new Set(wordings.flatMap(({ cues }) => [...cues])) });
}

/** A phone on the party's line or the next. Any other may be the shop's own. */
export function phoneNamedIn(titles: Row[], name: string): string {
  const place = linesOf(titles).findIndex((texts) => texts.some((text) => text.includes(name)));
  return (place < 0 ? undefined : phrasesOf(titles.slice(place, place + 2)).find(isPhone)) ?? "";
}
