import { NotoSans_400Regular } from "@expo-google-fonts/noto-sans/400Regular";
import { fontDataUri } from "@/lib/device/font-data";
import { FONT_FILES } from "@/lib/device/font-files";

type Face = [family: string, weight: number, file: number];

/** Each of the two also draws Latin letters and $, ₹, £ and €. */
const SCRIPT_FACES: Face[] = [
  ["Bengali", 400, FONT_FILES.Bengali],
  ["Bengali", 600, FONT_FILES.BengaliBold],
  ["Devanagari", 400, FONT_FILES.Devanagari],
  ["Devanagari", 600, FONT_FILES.DevanagariBold],
];

/** For ₨, other currency signs and rarer letters. It is as large as the rest together, so only a page that needs it has it. */
const SYMBOL_FACE: Face = ["Symbols", 400, NotoSans_400Regular];
const BEYOND_SCRIPT_FACES = /[^\s -~£·\u0900-\u09ff\u200c\u200d–—‘’“”…€₹−]/;

// Printing starts at page load and waits for no font, so each is in the page and never hides its text.
async function faceRule([family, weight, file]: Face): Promise<string> {
  const source = `url(${await fontDataUri(file)})`;
  return `@font-face { font-family: ${family}; font-weight: ${weight}; font-display: swap; src: ${source} }`;
}

/** The style rules that embed the fonts for `text`. */
export async function fontRules(text: string): Promise<string> {
  const faces = BEYOND_SCRIPT_FACES.test(text) ? [...SCRIPT_FACES, SYMBOL_FACE] : SCRIPT_FACES;
  return (await Promise.all(faces.map(faceRule))).join("\n");
}
