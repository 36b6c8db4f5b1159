import type { ReactElement } from "react";
import { View } from "@/components/ui";
import { useShieldedSpot } from "@/store/taps";

/** How far a finger strays between the halves of a double tap. */
const REACH = 20;

/** Lies over the place of the last tap, above dialogs too. */
export function TapShield(): ReactElement | null {
  const { spot } = useShieldedSpot();
  if (!spot) return null;
  return (
    <View
      collapsable={false}
      className="absolute web:fixed"
      style={{
        left: spot.x - REACH,
        top: spot.y - REACH,
        width: 2 * REACH,
        height: 2 * REACH,
      }}
      testID="tap-shield"
    />
  );
}
