import { createContext, use } from "react";
import { PALETTES, type Palette } from "@/constants/colors";

export const PaletteContext = createContext<Palette>(PALETTES.light);

/** The tokens' values, for what cannot take a class name. */
export function usePalette(): Palette {
  return use(PaletteContext);
}
