import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { NotoSansBengali_400Regular } from "@expo-google-fonts/noto-sans-bengali/400Regular";
import { NotoSansBengali_600SemiBold } from "@expo-google-fonts/noto-sans-bengali/600SemiBold";
import { NotoSansDevanagari_400Regular } from "@expo-google-fonts/noto-sans-devanagari/400Regular";
import { NotoSansDevanagari_600SemiBold } from "@expo-google-fonts/noto-sans-devanagari/600SemiBold";

export type FontWeight = "regular" | "semibold" | "bold";

/** The bundled fonts, by the family name that they are loaded under. */
export const FONT_FILES = {
  material: MaterialIcons.font.material as number,
  Bengali: NotoSansBengali_400Regular,
  BengaliBold: NotoSansBengali_600SemiBold,
  Devanagari: NotoSansDevanagari_400Regular,
  DevanagariBold: NotoSansDevanagari_600SemiBold,
};
