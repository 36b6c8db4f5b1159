import type { Preferences } from "@/lib/db/settings";

/** Makes the browser's own pickers, scroll bars and screen reader follow the app. */
export function tellSystem({ theme, language }: Pick<Preferences, "theme" | "language">): void {
  document.documentElement.style.colorScheme = theme === "system" ? "light dark" : theme;
  document.documentElement.lang = language;
}
