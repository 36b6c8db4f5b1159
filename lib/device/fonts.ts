import { loadAsync } from "expo-font";
import type { TextStyle } from "react-native";
import type { Language } from "@/constants/choices";
import { FONT_FILES, type FontWeight } from "./font-files";

const family = (name: "Bengali" | "Devanagari"): Record<FontWeight, TextStyle> => ({
  regular: { fontFamily: name, fontWeight: "normal" },
  semibold: { fontFamily: `${name}Bold`, fontWeight: "normal" },
  bold: { fontFamily: `${name}Bold`, fontWeight: "normal" },
});

/** A phone fills in other scripts from its own fonts. */
export const FONTS: Record<Language, Record<FontWeight, TextStyle>> = {
  en: { regular: { fontWeight: "400" }, semibold: { fontWeight: "600" }, bold: { fontWeight: "700" } },
  bn: family("Bengali"),
  hi: family("Devanagari"),
};

export function loadFonts(): Promise<void> {
  return loadAsync(FONT_FILES);
}
