import type { ReactElement } from "react";
import { Pressable, type PressableProps } from "react-native";

export interface TouchableProps extends PressableProps {
  /** Told as a finger lands or a pointer arrives, before it is known to be a tap. */
  onAim?(): void;
}

/** Anything that is tapped: at least 48 points each way, and it dims while pressed. */
export function Touchable({ className = "", onAim, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={`min-h-12 min-w-12 active:opacity-60 ${className}`}
      onTouchStart={onAim}
      onHoverIn={onAim}
      {...props}
    />
  );
}
