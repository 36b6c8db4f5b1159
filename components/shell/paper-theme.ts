import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";
import type { Palette } from "@/constants/colors";

export function paperTheme(palette: Palette, dark: boolean): MD3Theme {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: palette.brand,
      onPrimary: palette.card,
      primaryContainer: palette["brand-tint"],
      onPrimaryContainer: palette.brand,
      background: palette.page,
      surface: palette.card,
      onSurface: palette.ink,
      surfaceVariant: palette.well,
      onSurfaceVariant: palette.muted,
      outline: palette.outline,
      error: palette.loss,
      inverseSurface: palette.toast,
      inverseOnSurface: palette["on-fill"],
      backdrop: palette.scrim,
      elevation: {
        ...base.colors.elevation,
        level1: palette.card,
        level2: palette.card,
        level3: palette.card,
      },
    },
  };
}
