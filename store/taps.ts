import { create } from "zustand";

const DOUBLE_TAP_MS = 300;

interface Spot {
  x: number;
  y: number;
}

/** Where a second tap would land, for as long as it would be the second half of a double tap. */
export const useShieldedSpot = create<{ spot: Spot | undefined }>(() => ({ spot: undefined }));

let lastSpot: Spot | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;

/** Keeps a second tap from whatever has just come under the finger. */
export function absorbSecondTap(spot = lastSpot): void {
  lastSpot = spot;
  if (!spot) return;
  useShieldedSpot.setState({ spot });
  clearTimeout(timer);
  timer = setTimeout(() => useShieldedSpot.setState({ spot: undefined }), DOUBLE_TAP_MS);
}
