import { NotoSans_400Regular } from "@expo-google-fonts/noto-sans/400Regular";
import latin from "@fontsource/noto-sans/files/noto-sans-latin-400-normal.woff2";
import latinBold from "@fontsource/noto-sans/files/noto-sans-latin-600-normal.woff2";
import bengali from "@fontsource/noto-sans-bengali/files/noto-sans-bengali-bengali-400-normal.woff2";
import bengaliBold from "@fontsource/noto-sans-bengali/files/noto-sans-bengali-bengali-600-normal.woff2";
import devanagari from "@fontsource/noto-sans-devanagari/files/noto-sans-devanagari-devanagari-400-normal.woff2";
import devanagariBold from "@fontsource/noto-sans-devanagari/files/noto-sans-devanagari-devanagari-600-normal.woff2";
import { fontDataUri } from "@/lib/device/font-data";

type Face = [family: string, weight: number, file: number];

// Each is one script in WOFF2, a third the size of the files that the app's own screens need.
const LATIN_FACES: Face[] = [
  ["Latin", 400, latin],
  ["Latin", 600, latinBold],
];
const BENGALI_FACES: Face[] = [
  ["Bengali", 400, bengali],
  ["Bengali", 600, bengaliBold],
];
const DEVANAGARI_FACES: Face[] = [
  ["Devanagari", 400, devanagari],
  ["Devanagari", 600, devanagariBold],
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
  // Either script's font has ₹, and the Latin one has not.
  if (BENGALI.test(text) || faces.length === 0) faces.push(...BENGALI_FACES);
  if (BEYOND_SCRIPT_FACES.test(text)) faces.push(SYMBOL_FACE);
  return (await Promise.all([...LATIN_FACES, ...faces].map(faceRule))).join("\n");
}
