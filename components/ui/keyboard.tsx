import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

export { KeyboardProvider } from "react-native-keyboard-controller";

const FILL = { flex: 1 };

/** Edge to edge, the window no longer shrinks for the keyboard, so this view does. */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={FILL}>
      {children}
    </KeyboardAvoidingView>
  );
}
