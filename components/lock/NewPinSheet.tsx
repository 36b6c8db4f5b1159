import type { ReactElement } from "react";
import { Button, FormField, Notice, SaveButtons, Sheet, Text } from "@/components/ui";
import { useNewPin } from "@/hooks/lock/useNewPin";
import { useLocale } from "@/hooks/shell/useLocale";
import { PIN_INPUT } from "./PinEntry";

export function NewPinSheet(): ReactElement {
  const { t, digits } = useLocale();
  const { control, code, busy, failure, save, confirm } = useNewPin();
  if (code !== undefined) {
    return (
      <Sheet
        title={t("lock.code.label")}
        failure={failure}
        footer={
          <Button
            className="flex-1"
            label={t("lock.code.kept")}
            busy={busy}
            onPress={confirm}
            testID="confirm"
          />
        }
      >
        <Text
          size="display"
          weight="bold"
          className="rounded-2xl bg-well p-6 text-center"
          testID="recovery-code"
        >
          {digits(code)}
        </Text>
        <Notice tone="warn" message={t("lock.code.explain")} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t("lock.title")} failure={failure} footer={<SaveButtons busy={busy} onSave={save} />}>
      <Notice tone="muted" message={t("lock.about")} />
      <FormField
        {...PIN_INPUT}
        autoFocus
        control={control}
        name="pin"
        label={t("lock.newPin")}
        testID="lock-pin"
      />
      <FormField
        {...PIN_INPUT}
        control={control}
        name="pinAgain"
        label={t("lock.pinAgain")}
        onSubmitEditing={save}
        testID="lock-pin-again"
      />
    </Sheet>
  );
}
