import type { ReactElement } from "react";
import { Pressable, type PressableProps } from "react-native";

/** Anything that is tapped: at least 48 points each way, and it dims while pressed. */
export function Touchable({ className = "", ...props }: PressableProps): ReactElement {
  return (
    <Pressable role="button" className={`min-h-12 min-w-12 active:opacity-60 ${className}`} {...props} />
  );
}
