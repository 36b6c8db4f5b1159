import { MAX_LENGTH } from "@/constants/limits";
import { toAsciiDigits } from "./digits";

const LATIN_ACCENTS = /[\u0300-\u036f]/g;
const INVISIBLE = /[\u00ad\u200b-\u200f\u2060\ufe0f\ufeff]/g;

/** The form in which text is searched. It is stored, so a change here needs a migration. */
export function foldText(text: string): string {
  return toAsciiDigits(text.replace(INVISIBLE, "").normalize("NFKD").toLowerCase())
    .replace(LATIN_ACCENTS, "")
    .normalize("NFC")
    .replace(/\s+/g, " ")
    .trim();
}

export function foldPhone(phone: string): string {
  return toAsciiDigits(phone).replace(/\D/g, "");
}

/** The distinct folded words of a search. */
export function searchWords(query: string): string[] {
  return [...new Set(foldText(query.slice(0, MAX_LENGTH.search)).split(" "))].filter(Boolean);
}
