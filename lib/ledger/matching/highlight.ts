import { splitGraphemes } from "unicode-segmenter/grapheme";
import { foldText } from "../fold";

export interface NamePart {
  text: string;
  matched: boolean;
}

/** Cuts a name where the folded words begin and end, but never inside a conjunct or before a vowel sign. */
export function markMatches(name: string, words: string[]): NamePart[] {
  const characters = [...splitGraphemes(name)].map((text) => ({
    text,
    folded: /\s/.test(text) ? ` ${foldText(text)}` : foldText(text),
  }));
  const folded = characters.map((character) => character.folded).join("");
  const spans = words.flatMap((word) => {
    const atWordStart = ` ${folded}`.indexOf(` ${word}`);
    const from = atWordStart >= 0 ? atWordStart : folded.indexOf(word);
    return from >= 0 ? [{ from, to: from + word.length }] : [];
  });

  const parts: NamePart[] = [];
  let end = 0;
  for (const { text, folded: own } of characters) {
    const start = end;
    end += own.length;
    const matched = spans.some(({ from, to }) => from < end && start < to);
    const last = parts.at(-1);
    if (last?.matched === matched) last.text += text;
    else parts.push({ text, matched });
  }
  return parts;
}
