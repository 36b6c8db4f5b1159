import type { ReactElement } from "react";
import { Button, Prompt, Text, View } from "@/components/ui";
import { useLocale } from "@/hooks/shell/useLocale";
import type { OpenQuestion } from "@/store/feedback";

/** A yes stands beside its no. Several answers stand one under another. */
export function QuestionDialog({
  title,
  message,
  replies,
  cancelLabel,
  discreet,
  answer,
}: OpenQuestion): ReactElement {
  const { t } = useLocale();
  const decline = (): void => answer(undefined);
  const cancel = cancelLabel !== null && (
    <Button variant="plain" label={cancelLabel ?? t("common.cancel")} onPress={decline} testID="cancel" />
  );
  const offered = replies.map(({ value, label, variant, testID }) => (
    <Button key={label} label={label} variant={variant} onPress={() => answer(value)} testID={testID} />
  ));
  return (
    <Prompt
      title={title}
      discreet={discreet}
      onDismiss={decline}
      buttons={
        replies.length > 1 ? (
          <View className="flex-1 gap-2">
            {offered}
            {cancel}
          </View>
        ) : (
          <>
            {cancel}
            {offered}
          </>
        )
      }
    >
      {message !== undefined && (
        <Text tone="muted" testID="question">
          {message}
        </Text>
      )}
    </Prompt>
  );
}
