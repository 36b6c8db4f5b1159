const light = {
  page: "#f8fafc",
  card: "#ffffff",
  well: "#f1f5f9",
  line: "#e2e8f0",
  outline: "#8492a6",
  ink: "#0f172a",
  muted: "#5b6b82",
  fill: "#0a7ea4",
  "on-fill": "#ffffff",
  brand: "#087091",
  "brand-tint": "#e8f6fc",
  gain: "#15803d",
  "gain-tint": "#f0fdf4",
  "gain-fill": "#15803d",
  loss: "#b91c1c",
  "loss-tint": "#fef2f2",
  "loss-fill": "#b91c1c",
  warn: "#92400e",
  "warn-tint": "#fef3c7",
  toast: "#1e293b",
  "toast-action": "#7dd3fc",
  scrim: "#0f172a80",
};

export type ColorToken = keyof typeof light;
export type Palette = Record<ColorToken, string>;

const dark: Palette = {
  page: "#09090b",
  card: "#18181b",
  well: "#27272a",
  line: "#27272a",
  outline: "#71717a",
  ink: "#f8fafc",
  muted: "#94a3b8",
  fill: "#0a7ea4",
  "on-fill": "#ffffff",
  brand: "#38bdf8",
  "brand-tint": "#132733",
  gain: "#4ade80",
  "gain-tint": "#15271d",
  "gain-fill": "#15803d",
  loss: "#f87171",
  "loss-tint": "#2f1a1c",
  "loss-fill": "#b91c1c",
  warn: "#fcd34d",
  "warn-tint": "#33270f",
  toast: "#3f3f46",
  "toast-action": "#7dd3fc",
  scrim: "#000000b3",
};

export const PALETTES = { light, dark };
