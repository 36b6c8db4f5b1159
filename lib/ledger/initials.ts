import { splitGraphemes } from "unicode-segmenter/grapheme";
import { isWrittenTitle } from "@/lib/ledger/matching/titles";

/** Two letters of a name in Latin letters, or the first syllable of any other. Titles are passed over. */
export function initialsOf(name: string): string {
  const words = name.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}\u200c\u200d]*/gu) ?? [name];
  const titled = words.length > 1 && isWrittenTitle(words[0]);
  const [first = "", second = ""] = words
    .slice(titled ? 1 : 0, 3)
    .map((word) => splitGraphemes(word).next().value);
  return /^[a-zà-ž]{2}$/i.test(first + second) ? (first + second).toUpperCase() : first.toUpperCase();
}
