import palettes from "./palettes.json";

// The values are JSON so that the app's config, which cannot import TypeScript, reads them too.
export type Palette = typeof palettes.light;

export const PALETTES: Record<"light" | "dark", Palette> = palettes;
