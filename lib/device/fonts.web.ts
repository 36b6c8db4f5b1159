import { Asset } from "expo-asset";
import { StyleSheet } from "react-native";
import { FONT_FILES } from "./font-files";

const SYSTEM = '-apple-system, "Segoe UI", Roboto, Helvetica, Arial';

const weights = StyleSheet.create({
  regular: { fontFamily: `${SYSTEM}, Bengali, Devanagari, sans-serif`, fontWeight: "400" },
  semibold: { fontFamily: `${SYSTEM}, BengaliBold, DevanagariBold, sans-serif`, fontWeight: "600" },
  bold: { fontFamily: `${SYSTEM}, BengaliBold, DevanagariBold, sans-serif`, fontWeight: "700" },
});

/** A browser picks a font for each character, so one list serves every language. */
export const FONTS = { en: weights, bn: weights, hi: weights };

/** Each file is fetched when its script is first drawn, and never holds up the first screen. */
export async function loadFonts(): Promise<void> {
  for (const [family, file] of Object.entries(FONT_FILES)) {
    const source = `url("${Asset.fromModule(file).uri}")`;
    document.fonts.add(new FontFace(family, source, { display: "swap", weight: "100 900" }));
  }
}
