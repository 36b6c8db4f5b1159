import Sanscript from "@indic-transliteration/sanscript";

// A word's sound is spelled one ASCII letter a sound, alike for the three scripts. Small letters have their
// usual values, with c for "ch". The capitals are:
//   A, O  the vowel that a Devanagari or Bengali consonant carries unwritten, and that is often not said
//   E     a final e in Latin, often not said        H  the breath after a consonant
//   N     a nasal mark                              R  the flap ड़ or ড়, between r and d
//   S     "sh"                                      J  a Latin g that may be a j
//   G, M  the g of "ng", and a Bengali joined m, that may not be said
//   I, U  the a of "ai" and of "au", which are written e and o too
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
  [/que$/, "kE"],
  [/qu/g, "kw"],
  [/[cq]/g, "k"],
  [/C/g, "c"],
  [/x/g, "ks"],
  [/([bdgjkrtwz])h/g, "$1H"],
  [/g(?=[eiy])/g, "J"],
  [/ee/g, "i"],
  [/oo/g, "u"],
  [/([^aeiou])y(?![aeiou])/g, "$1i"],
  [/(..[^aeiou])e$/, "$1E"],
];

/** য is said as j, অ্যা as e and ওয় as w. Bengali has no w, so the Assamese letter stands in. */
const BENGALI: Rule[] = [
  [/(^|[^্])য(?!়)/g, "$1জ"],
  [/[অএ]্যা/g, "এ"],
  [/ওয\u09bc/g, "ৱ"],
  [/ং/g, "ঙ্"],
];

/** Bengali swallows a b or an m that is joined under another consonant. */
const BENGALI_SOUNDS: Rule[] = [
  [/A/g, "O"],
  [/([sSjtdH])b(?!H)/g, "$1w"],
  [/([sStd])m/g, "$1M"],
];

const EVERY_SCRIPT: Rule[] = [
  [/[^a-zA-Z]/g, ""],
  [/(.)\1+/g, "$1"],
  [/[aAO][iy](?![aeiouO])/g, "Iy"],
  [/[aAO][uw](?![aeiouO])/g, "Uw"],
];

/** Spellings that the library does not know, or would read by the letter and not by the sound. */
const DEVANAGARI: Rule[] = [
  [/[डढ]़/g, "ळ"],
  [/़/g, ""],
  [/\u0971/g, "व"], // Where the Assamese w lands.
  [/ज्ञ/g, "ग्य"],
  [/ंह/g, "ङ्ह"],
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
  K: "kH", G: "gH", N: "nG", C: "c", J: "jH", Y: "n", w: "t", W: "tH", q: "d", Q: "dH", R: "n",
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
  return respell(devanagariSound(inDevanagari), BENGALI_SOUNDS);
}

const WORD = /[a-z]+|[\u0900-\u0963\u0972]+|[\u0980-\u09e3]+/g;

function soundOfWord(word: string): string {
  if (word < "\u0900") return respell(word, LATIN);
  return word < "\u0980" ? devanagariSound(word) : bengaliSound(word);
}

/** The sounds of a folded text's words. Digits, signs and other scripts have none. */
export function soundsOf(folded: string): string[] {
  return (folded.replace(/'/g, "").match(WORD) ?? [])
    .map((word) => respell(soundOfWord(word), EVERY_SCRIPT))
    .filter(Boolean);
}

// prettier-ignore
const LETTER_NAMES: Record<string, string> = {
  f: "ef", h: "ec", j: "je", k: "ke", l: "el", m: "em", n: "en", r: "ar", s: "es", c: "siec", g: "ji",
  w: "dablyu", z: "jed", H: "ec", S: "esec",
};

/** A sound with no vowel is read letter by letter: "SK" is written এসকে. */
export function soundOfInitials(sound: string): string | undefined {
  if (!/^[^aeiouAEIOU]{2,5}$/.test(sound)) return undefined;
  return [...sound].map((letter) => LETTER_NAMES[letter] ?? `${letter}i`).join("");
}

/** Whether a sound is too short to tell a name by, as an initial or the title "Md" is. */
export function isShort(sound: string): boolean {
  return sound.length <= 4 && sound.replace(/[AO]/g, "").length <= 2;
}
