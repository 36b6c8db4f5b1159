import type { ReactElement, ReactNode } from "react";
import { ScrollView } from "react-native";
import { Dialog, Portal } from "react-native-paper";
import { useOpenDialog } from "@/hooks/phone/open-dialogs";
import { usePalette } from "@/hooks/shell/usePalette";
import { useIsLocked } from "@/store/lock";
import { AboveKeyboard } from "./keyboard";
import { View } from "./primitives";
import { Text } from "./text";

interface PromptProps {
  title: string;
  /** Without it, only the buttons close the dialog. */
  onDismiss?(): void;
  buttons?: ReactNode;
  /** It holds nothing of the ledger, and so may show over the lock. */
  discreet?: boolean;
  children?: ReactNode;
}

/** A dialog, shown for as long as it is rendered. For a yes or no, call `ask`. */
export function Prompt({ discreet, ...props }: PromptProps): ReactElement | null {
  return useIsLocked() && !discreet ? null : <OpenPrompt {...props} />;
}

function OpenPrompt({ title, onDismiss, buttons, children }: PromptProps): ReactElement {
  const palette = usePalette();
  useOpenDialog(onDismiss);
  return (
    <Portal>
      <AboveKeyboard>
        {/* Paper's dialog covers its parent's padding too, so it needs a parent inside that padding. */}
        <View className="flex-1">
          <Dialog
            visible
            dismissable={onDismiss !== undefined}
            onDismiss={onDismiss}
            style={{ borderRadius: 16, backgroundColor: palette.card, maxHeight: "90%", marginVertical: 0 }}
          >
            <ScrollView
              role="dialog"
              aria-label={title}
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-3 px-6 pb-4"
            >
              <Text role="heading" size="large" weight="semibold">
                {title}
              </Text>
              {children}
              <View className="flex-row flex-wrap justify-end gap-2">{buttons}</View>
            </ScrollView>
          </Dialog>
        </View>
      </AboveKeyboard>
    </Portal>
  );
}
