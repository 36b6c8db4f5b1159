import type { ReactElement } from "react";
import { View } from "react-native";
import { Snackbar } from "react-native-paper";
import { Button, Prompt, Text, Touchable } from "@/components/ui";
import { useLocale } from "@/hooks/useLocale";
import { dismissToast, useFeedback } from "@/store/feedback";

const BRIEF_MS = 3000;
const TIME_TO_ACT_MS = 8000;
// Clear of the tab bar and of the buttons above it, so that a toast never takes a tap meant for them.
const ABOVE_BUTTONS = { bottom: 132 };
const ROUNDED = { borderRadius: 12 };

/** Draws the toast and the question that `store/feedback` holds. */
export function FeedbackHost(): ReactElement {
  const { t } = useLocale();
  const { toast, question, tapsAbsorbed } = useFeedback();
  const action = toast?.action;
  return (
    <>
      {toast && (
        <Snackbar
          key={toast.number}
          visible
          duration={action || toast.isFailure ? TIME_TO_ACT_MS : BRIEF_MS}
          onDismiss={dismissToast}
          wrapperStyle={ABOVE_BUTTONS}
          style={ROUNDED}
        >
          <View className="flex-row items-center gap-2">
            <Text size="small" tone="on-fill" className="flex-1" testID={toast.isFailure ? "error" : "toast"}>
              {toast.message}
            </Text>
            {action && (
              <Touchable
                className="-my-3 justify-center px-2"
                onPress={() => {
                  dismissToast();
                  action.onPress();
                }}
                testID={action.testID}
              >
                <Text size="small" weight="semibold" tone="toast-action">
                  {action.label}
                </Text>
              </Touchable>
            )}
          </View>
        </Snackbar>
      )}
      {tapsAbsorbed && <View className="absolute inset-0" collapsable={false} />}
      {question && (
        <Prompt
          title={question.title}
          onDismiss={() => question.answer(false)}
          buttons={
            <>
              <Button
                variant="plain"
                label={question.cancelLabel ?? t("common.cancel")}
                onPress={() => question.answer(false)}
                testID="cancel"
              />
              <Button
                variant={question.destructive ? "loss" : "primary"}
                label={question.confirmLabel}
                onPress={() => question.answer(true)}
                testID="confirm"
              />
            </>
          }
        >
          <Text tone="muted" testID="question">
            {question.message}
          </Text>
        </Prompt>
      )}
    </>
  );
}
