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

/** A script's file is fetched when it is first drawn. No font holds up the first screen. */
export async function loadFonts(): Promise<void> {
  for (const [family, file] of Object.entries(FONT_FILES)) {
    const source = `url("${Asset.fromModule(file).uri}")`;
    const isIcons = family === "material";
    const font = new FontFace(family, source, { display: isIcons ? "block" : "swap", weight: "100 900" });
    document.fonts.add(font);
    if (isIcons) void font.load();
  }
}
