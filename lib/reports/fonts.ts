import { NotoSans_400Regular } from "@expo-google-fonts/noto-sans/400Regular";
import { fontDataUri } from "@/lib/device/font-data";
import { FONT_FILES } from "@/lib/device/font-files";

type Face = [family: string, weight: number, file: number];

/** Each of the two also draws Latin letters and $, ₹, £ and €. */
const BENGALI_FACES: Face[] = [
  ["Bengali", 400, FONT_FILES.Bengali],
  ["Bengali", 600, FONT_FILES.BengaliBold],
];
const DEVANAGARI_FACES: Face[] = [
  ["Devanagari", 400, FONT_FILES.Devanagari],
  ["Devanagari", 600, FONT_FILES.DevanagariBold],
];
const BENGALI = /[\u0980-\u09ff]/;
// Bengali shares the two full stops, । and ॥, and its font has them.
const DEVANAGARI = /[\u0900-\u0963]|[\u0966-\u097f]/;

/** For ₨, other currency signs and rarer letters. */
const SYMBOL_FACE: Face = ["Symbols", 400, NotoSans_400Regular];
const BEYOND_SCRIPT_FACES = /[^\s -~£·\u0900-\u09ff\u200c\u200d–—‘’“”…€₹−]/;

// Printing starts at page load and waits for no font, so each is in the page and never hides its text.
async function faceRule([family, weight, file]: Face): Promise<string> {
  const source = `url(${await fontDataUri(file)})`;
  return `@font-face { font-family: ${family}; font-weight: ${weight}; font-display: swap; src: ${source} }`;
}

/** The style rules that embed the fonts for `text`, and no others: they are most of a page's bytes. */
export async function fontRules(text: string): Promise<string> {
  const faces = DEVANAGARI.test(text) ? [...DEVANAGARI_FACES] : [];
  if (BENGALI.test(text) || faces.length === 0) faces.push(...BENGALI_FACES);
  if (BEYOND_SCRIPT_FACES.test(text)) faces.push(SYMBOL_FACE);
  return (await Promise.all(faces.map(faceRule))).join("\n");
}
