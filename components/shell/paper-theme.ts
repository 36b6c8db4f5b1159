import type { ProviderProps } from "react-native-paper";
import type { Palette } from "@/constants/colors";

/** The roles that our Paper components draw with. Importing Paper's own themes would bundle all of Paper. */
export function paperTheme(palette: Palette, dark: boolean): ProviderProps["theme"] {
  const { card } = palette;
  return {
    dark,
    colors: {
      primary: palette.brand,
      background: palette.page,
      surface: card,
      onSurface: palette.ink,
      surfaceVariant: palette.well,
      onSurfaceVariant: palette.muted,
      inverseSurface: palette.toast,
      inverseOnSurface: palette["on-fill"],
      inversePrimary: palette["toast-action"],
      backdrop: palette.scrim,
      elevation: { level0: card, level1: card, level2: card, level3: card, level4: card, level5: card },
    },
  };
}
