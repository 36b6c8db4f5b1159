import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, useKeyboardState } from "react-native-keyboard-controller";

export { KeyboardProvider } from "react-native-keyboard-controller";

export function useKeyboardOpen(): boolean {
  return useKeyboardState(({ isVisible }) => isVisible);
}

const FILL = { flex: 1 };

/** Edge to edge, the window no longer shrinks for the keyboard, so this view does. */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={FILL}>
      {children}
    </KeyboardAvoidingView>
  );
}
