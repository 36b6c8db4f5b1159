import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

/** A library is loaded when it is first named, which should not be in the middle of a save. */
export function warmHaptics(): void {
  void impactAsync;
}

export function lightTap(): void {
  // A phone with no motor has still saved the entry.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
