import type { ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Snackbar } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Text, Touchable, useKeyboardOpen } from "@/components/ui";
import { dismissToast, type Toast, type ToastAction } from "@/store/feedback";

const BRIEF_MS = 3000;
const TIME_TO_ACT_MS = 8000;

/** In a browser Paper fades from JavaScript, with a render for each frame. */
const FADING = Platform.select({ web: { animation: { scale: 0 } } });

const styles = StyleSheet.create({
  // Clear of the tab bar and of the buttons above it, so that a toast never takes a tap meant for them.
  aboveButtons: { bottom: 132 },
  letsTapsThrough: { pointerEvents: "box-none" },
  rounded: { borderRadius: 12 },
});

function ToastButton({ label, onPress, testID }: ToastAction): ReactElement {
  return (
    <Touchable
      className="-my-3 max-w-[35%] items-center justify-center pl-3"
      onPress={() => {
        dismissToast();
        onPress();
      }}
      testID={testID}
    >
      <Text size="small" weight="semibold" tone="toast-action">
        {label}
      </Text>
    </Touchable>
  );
}

export function ToastBar({ toast }: { toast: Toast }): ReactElement {
  const keyboardOpen = useKeyboardOpen();
  const { top } = useSafeAreaInsets();
  const { action } = toast;
  return (
    <Snackbar
      visible
      theme={FADING}
      duration={action || toast.isFailure ? TIME_TO_ACT_MS : BRIEF_MS}
      onDismiss={dismissToast}
      wrapperStyle={keyboardOpen ? { top, bottom: "auto" } : styles.aboveButtons}
      contentStyle={styles.letsTapsThrough}
      style={styles.rounded}
    >
      <View className="flex-row items-center" style={styles.letsTapsThrough}>
        <View className="pointer-events-none flex-1">
          <Text size="small" tone="on-fill" testID={toast.isFailure ? "error" : "toast"}>
            {toast.message}
          </Text>
        </View>
        {toast.secondAction && <ToastButton {...toast.secondAction} />}
        {action && <ToastButton {...action} />}
      </View>
    </Snackbar>
  );
}
