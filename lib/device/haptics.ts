import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

export function lightTap(): void {
  // A phone with no motor has still saved the entry.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
