import { useIsFocused } from "@react-navigation/native";
import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ReactElement, ReactNode } from "react";

// In a browser the stack would drop a covered screen's layout, and work it out again on the way back.
// So it is told that every screen is see-through, and each hides itself in a way that keeps its layout.

export const STACKING: NativeStackNavigationOptions = { presentation: "transparentModal" };

export function StackedScreen({ children }: { children: ReactNode }): ReactElement {
  const covered = useIsFocused() ? "" : "[content-visibility:hidden]";
  return <div className={`flex min-h-0 flex-1 flex-col ${covered}`}>{children}</div>;
}
