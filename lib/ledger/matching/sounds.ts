import Sanscript from "@indic-transliteration/sanscript";

// A word's sound is spelled one ASCII letter a sound, alike for the three scripts. Small letters have their
// usual values, with c for "ch". The capitals are:
//   A, O  the vowel that a Devanagari or Bengali consonant carries unwritten, and that is often not said
//   E     a final e in Latin, often not said        H  the breath after a consonant
//   N     a nasal mark                              R  the flap ड़ or ড়, between r and d
//   S     "sh"
// Sounds are stored, so a change here needs a migration.

type Rule = readonly [RegExp, string];

const respell = (text: string, rules: readonly Rule[]): string =>
  rules.reduce((spelling, [pattern, sound]) => spelling.replace(pattern, sound), text);

const LATIN: Rule[] = [
  [/([a-z]{2})(?:t|ss)ion/g, "$1San"],
  [/ight/g, "ait"],
  [/c?ch+(?![rl])|tch/g, "C"],
  [/sh/g, "S"],
  [/ph/g, "f"],
  [/c(?=[eiy])/g, "s"],
  [/[cq]/g, "k"],
  [/C/g, "c"],
  [/x/g, "ks"],
  [/([bdgjkrtwz])h/g, "$1H"],
  [/ee/g, "i"],
  [/oo/g, "u"],
  [/([^aeiou])y(?![aeiou])/g, "$1i"],
  [/(..[^aeiou])e$/, "$1E"],
];

const BENGALI: Rule[] = [
  [/(^|[^্])য(?!়)/g, "$1জ"],
  [/[অএ]্যা/g, "এ"],
  [/ওয়(?=[াে])|ওয়/g, "ৱ"],
];

/** Spellings that the library does not know, or would read by the letter and not by the sound. */
const DEVANAGARI: Rule[] = [
  [/[डढ]़/g, "ळ"],
  [/़/g, ""],
  [/ॱ/g, "व"],
  [/ज्ञ/g, "ग्य"],
  [/ऑ/g, "ओ"],
  [/ॉ/g, "ो"],
  [/[ऍॲ]/g, "ए"],
  [/ॅ/g, "े"],
  [/[ःऽ]/g, ""],
];

/** Where SLP1, the library's spelling of one letter a sound, differs from ours. */
// prettier-ignore
const FROM_SLP1: Record<string, string> = {
  a: "A", A: "a", I: "i", U: "u", f: "ri", F: "ri", x: "li", X: "li", E: "ai", O: "au", M: "N", "~": "N",
  K: "kH", G: "gH", N: "n", C: "c", J: "jH", Y: "n", w: "t", W: "tH", q: "d", Q: "dH", R: "n",
  T: "tH", D: "dH", P: "f", B: "bH", z: "S", L: "R",
};

/** Unicode lays the two scripts out letter for letter, this far apart. */
const BENGALI_OFFSET = 0x80;

function devanagariSound(word: string): string {
  const letters = Sanscript.t(respell(word, DEVANAGARI), "devanagari", "slp1");
  return [...letters].map((letter) => FROM_SLP1[letter] ?? letter).join("");
}

function bengaliSound(word: string): string {
  const inDevanagari = respell(word, BENGALI).replace(/./g, (letter) =>
    String.fromCharCode(letter.charCodeAt(0) - BENGALI_OFFSET),
  );
  return devanagariSound(inDevanagari).replace(/A/g, "O");
}

const WORD = /[a-z]+|[\u0900-\u0963\u0972]+|[\u0980-\u09e3]+/g;

function soundOfWord(word: string): string {
  if (word < "\u0900") return respell(word, LATIN);
  return word < "\u0980" ? devanagariSound(word) : bengaliSound(word);
}

/** The sounds of a folded text's words. Digits, signs and other scripts have none. */
export function soundsOf(folded: string): string[] {
  return (folded.replace(/'/g, "").match(WORD) ?? [])
    .map((word) =>
      soundOfWord(word)
        .replace(/[^a-zA-Z]/g, "")
        .replace(/(.)\1+/g, "$1"),
    )
    .filter(Boolean);
}
