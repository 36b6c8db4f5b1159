import { Appearance } from "react-native";
import type { Preferences } from "@/lib/db/settings";

/** Makes the system's own pickers and keyboard follow the app's theme. */
export function tellSystem({ theme }: Pick<Preferences, "theme" | "language">, _barColour: string): void {
  Appearance.setColorScheme(theme === "system" ? "unspecified" : theme);
}
