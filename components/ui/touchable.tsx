import type { ReactElement } from "react";
import type { GestureResponderEvent, PressableProps } from "react-native";
import { absorbSecondTap } from "@/store/taps";
import { PlainPressable } from "./primitives";

export interface TouchableProps extends PressableProps {
  /** Told as a finger lands or a pointer arrives, before it is known to be a tap. */
  onAim?(): void;
  /** For a control that is meant to be tapped several times running. On any other, a double tap counts once. */
  repeats?: boolean;
}

/** Anything that is tapped: at least 48 points each way, and it dims while pressed. */
export function Touchable({
  className = "",
  onAim,
  onPress,
  repeats,
  ...props
}: TouchableProps): ReactElement {
  function press(event: GestureResponderEvent): void {
    // A keyboard or a screen reader presses at no place.
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    if (x && y && !repeats) absorbSecondTap({ x, y });
    onPress?.(event);
  }

  return (
    <PlainPressable
      role="button"
      className={`min-h-12 min-w-12 active:opacity-60 ${className}`}
      onTouchStart={onAim}
      onHoverIn={onAim}
      onPress={press}
      {...props}
    />
  );
}
