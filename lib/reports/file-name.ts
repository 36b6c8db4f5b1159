import { splitGraphemes } from "unicode-segmenter/grapheme";
import { ALL_TIME, dayOf, type Span } from "@/lib/ledger/periods";
import type { Instant } from "@/lib/ledger/types";
import type { Report } from "./report";

/** A file name holds 255 bytes, and a Bengali or Hindi letter takes 3. */
const MAX_NAME_UNITS = 45;

/** Letters and digits alone, so that a name cannot become a path, a link or another extension. */
function safeName(name: string): string {
  let kept = "";
  for (const character of splitGraphemes(name.replace(/[^\p{L}\p{M}\p{N}\u200c\u200d]+/gu, " ").trim())) {
    if (kept.length + character.length > MAX_NAME_UNITS) break;
    kept += character;
  }
  return kept.trim();
}

/** "Statement Ravi Stores 2027-01-01_2027-01-31". A report of all time carries the day it was made. */
export function reportFileName(
  { title, party }: Pick<Report, "title" | "party">,
  { from, to }: Span,
  madeAt: Instant,
): string {
  const days = to === ALL_TIME.to ? [dayOf(madeAt)] : new Set([dayOf(from), dayOf(to - 1)]);
  return [title, safeName(party?.name ?? ""), [...days].join("_")].filter(Boolean).join(" ");
}
