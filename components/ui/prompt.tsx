import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Dialog, Portal } from "react-native-paper";
import { usePalette } from "@/hooks/shell/usePalette";
import { Text } from "./text";

interface PromptProps {
  title: string;
  /** Without it, only the buttons close the dialog. */
  onDismiss?(): void;
  buttons?: ReactNode;
  children?: ReactNode;
}

/** A dialog, shown for as long as it is rendered. For a yes or no, call `ask`. */
export function Prompt({ title, onDismiss, buttons, children }: PromptProps): ReactElement {
  const palette = usePalette();
  return (
    <Portal>
      <Dialog
        visible
        dismissable={onDismiss !== undefined}
        onDismiss={onDismiss}
        style={{ borderRadius: 16, backgroundColor: palette.card, maxHeight: "90%" }}
      >
        <ScrollView role="dialog" aria-label={title} contentContainerClassName="gap-3 px-6 pb-4">
          <Text role="heading" size="large" weight="semibold">
            {title}
          </Text>
          {children}
          <View className="flex-row flex-wrap justify-end gap-2">{buttons}</View>
        </ScrollView>
      </Dialog>
    </Portal>
  );
}
