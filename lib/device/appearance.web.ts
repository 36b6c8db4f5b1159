import type { Preferences } from "@/lib/db/settings";

/** Makes the browser's own pickers, bars and screen reader follow the app. */
export function tellSystem(
  { theme, language }: Pick<Preferences, "theme" | "language">,
  barColour: string,
): void {
  document.documentElement.style.colorScheme = theme === "system" ? "light dark" : theme;
  document.documentElement.lang = language;
  document.querySelector("meta[name=theme-color]")?.setAttribute("content", barColour);
}
