import { Asset } from "expo-asset";
import { FONT_FILES } from "./font-files";

/** A browser picks a font for each character, so the families in tailwind.config.ts serve every language. */
export const FONTS = { en: {}, bn: {}, hi: {} };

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
