import { soundsOf } from "./sounds";

/** How the Latin letters are named, in the sounds of sounds.ts. */
// prettier-ignore
const LETTER_NAMES: Record<string, string> = {
  a: "e", b: "bi", c: "si", d: "di", e: "i", f: "ef", g: "ji", h: "ec", i: "Iy", j: "je", k: "ke", l: "el", m: "em",
  n: "en", o: "o", p: "pi", q: "kYu", r: "ar", s: "es", t: "ti", u: "yu", v: "vi", w: "dblYu", x: "ekX", y: "vIy",
  z: "jed",
};

/** Bengali's own names for some, and what a name becomes before a vowel. */
// prettier-ignore
const OTHER_NAMES: Record<string, string> = {
  eic: "h", ai: "i", kiu: "q", iu: "u", bHi: "v", dbliu: "w", dblu: "w", wIy: "y", zed: "z",
};

const LETTERS = new Map([
  ...Object.entries(LETTER_NAMES).map(([letter, name]) => [name, letter] as const),
  ...Object.entries(OTHER_NAMES),
]);

const MOST_LETTERS = 5;
const NAME = `(${[...LETTERS.keys()].join("|")})`;
const SPELLED_OUT = new RegExp(`^${NAME}${`${NAME}?`.repeat(MOST_LETTERS - 1)}$`);

/** How a word sounds in the other scripts if it is initials: SK is written এসকে, and এসকে SK. */
export function soundAsInitials(word: string, sound: string): string | undefined {
  if (/^[a-z]+$/.test(word)) {
    if (word.length > MOST_LETTERS) return undefined;
    return [...word]
      .map((letter) => LETTER_NAMES[letter])
      .join("")
      .replace(/(.)\1+/g, "$1");
  }
  const names = SPELLED_OUT.exec(sound.replace(/[AO]/g, ""))?.slice(1) ?? [];
  return soundsOf(names.map((name) => LETTERS.get(name) ?? "").join(""))[0];
}
