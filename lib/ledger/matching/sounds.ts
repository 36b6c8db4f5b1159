import Sanscript from "@indic-transliteration/sanscript";

// A word's sound is spelled one ASCII letter a sound, alike for the three scripts. Small letters have their
// usual values, with c for "ch". The capitals are:
//   A, O  the vowel that a Devanagari or Bengali consonant carries unwritten, and that is often not said
//   E     a Latin e that is often not said          H  the breath after a consonant
//   N     a nasal mark                              R  the flap ड़ or ড়, between r and d
//   S     "sh"                                      J  a Latin g that may be a j
//   C     छ or ছ, written ch or s                   Z  a Latin s that may be a z
//   V     the vowel of ऋ, written i, u or a         F  the vowel of ্যা, written a or e
//   G, M, T, W, X, Y  a joined g, m, t, w, sh or y that speech may swallow: জ্যোৎস্না is said "josna"
//   Q     the Latin "ea"                            D  the th of "brother"
//   I, U  the a of "ai" and of "au", which are written e and o too
// Sounds are stored, so a change here needs a migration.

type Rule = readonly [RegExp, string];

const respell = (text: string, rules: readonly Rule[]): string =>
  rules.reduce((spelling, [pattern, sound]) => spelling.replace(pattern, sound), text);

const LATIN: Rule[] = [
  [/([a-z]{2})(?:t|ss)ion/g, "$1San"],
  [/([a-z]{2})[ct]ious/g, "$1Sas"],
  [/([a-z]{2})ture/g, "$1char"],
  [/([aeo])ther/g, "$1Der"],
  [/dny/g, "gy"],
  [/ight/g, "ait"],
  [/ught/g, "ut"],
  [/^kn(?=[aeiou])/, "n"],
  [/dg(?=e)/g, "j"],
  [/gg/g, "g"],
  [/h+/g, "h"],
  [/^ch(?=[rl])/, "k"],
  [/[ct]?ch/g, "C"],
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
  [/([aeiou])s(?=e)/g, "$1Z"],
  [/([aeiou])es$/, "$1eZ"],
  [/ee/g, "i"],
  [/ea/g, "Q"],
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
  [/([sSjtdH])b(?!H)/g, "$1W"],
  [/([sS])m/g, "$1M"],
  [/([^aeiouO])ya/g, "$1yF"],
];

const EVERY_SCRIPT: Rule[] = [
  [/[^a-zA-Z]/g, ""],
  [/cC/g, "C"],
  [/(.)\1+/g, "$1"],
  [/[aAO][iy](?![aeiouO])/g, "Iy"],
  [/[aAO][uw](?![aeiouO])/g, "Uw"],
  [/k[sS]/g, "kX"],
  [/([Xtd])m/g, "$1M"],
  [/ts/g, "Ts"],
  [/([sSjtd]H?)[vw]/g, "$1W"],
  [/([^aeiouAIOQ])y/g, "$1Y"],
];

/** Spellings that the library does not know, or would read by the letter and not by the sound. */
const DEVANAGARI: Rule[] = [
  [/[डढ]़/g, "ळ"],
  [/़/g, ""],
  [/\u0971/g, "व"], // Where the Assamese w lands.
  [/ज्ञ/g, "ग्य"],
  [/ंह/g, "ङ्ह"],
  [/ऑ|आॅ/g, "ओ"],
  [/ॉ|ाॅ/g, "ो"],
  [/[ऍॲ]/g, "ए"],
  [/ॅ/g, "े"],
  [/[ःऽ]/g, ""],
];

/** Where SLP1, the library's spelling of one letter a sound, differs from ours. */
// prettier-ignore
const FROM_SLP1: Record<string, string> = {
  a: "A", A: "a", I: "i", U: "u", f: "rV", F: "rV", x: "li", X: "li", E: "ai", O: "au", M: "N", "~": "N",
  K: "kH", G: "gH", N: "nG", J: "jH", Y: "n", w: "t", W: "tH", q: "d", Q: "dH", R: "n",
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

const WORD = /[a-z]+|[\u0904-\u0939\u0972][\u0900-\u0963\u0972]*|[\u0985-\u09b9][\u0980-\u09e3]*/g;

function soundOfWord(word: string): string {
  if (word < "\u0900") return respell(word, LATIN);
  return word < "\u0980" ? devanagariSound(word) : bengaliSound(word);
}

/** The visarga that shortens a word also ends it, as in মোঃরহিম. */
const WORD_BREAKS: Rule[] = [
  [/'/g, ""],
  [/\bm\/s\b/g, "messrs"],
  [/([াো]ঃ|[ाो]ः)/g, "$1 "],
];

/** The words of a folded text that have a sound. Digits, signs and other scripts have none. */
export function spokenWords(folded: string): string[] {
  return respell(folded, WORD_BREAKS).match(WORD) ?? [];
}

/** One sound for each spoken word. */
export function soundsOf(folded: string): string[] {
  return spokenWords(folded).map((word) => respell(soundOfWord(word), EVERY_SCRIPT));
}

/** Whether a sound is too short to tell a name by, as an initial is. */
export function isShort(sound: string): boolean {
  return sound.length <= 4 && sound.replace(/[AO]/g, "").length <= 2;
}
