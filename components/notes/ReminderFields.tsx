import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { Button, FormChoice, IconButton, Labelled, MomentField, View } from "@/components/ui";
import type { NoteForm } from "@/hooks/notes/useNoteForm";
import { useLocale } from "@/hooks/shell/useLocale";
import type { TextKey } from "@/lib/i18n/resources";
import { REPEATS } from "@/lib/ledger/types";
import { ReminderNotices } from "./ReminderNotices";

export function ReminderFields({ form }: { form: NoteForm }): ReactElement {
  const { t, dayAndTime } = useLocale();
  const { control } = form;
  const [repeat, status] = useWatch({ control, name: ["repeat", "status"] });
  const {
    field: { value: remindAt },
    fieldState: { error },
  } = useController({ control, name: "remindAt" });

  if (remindAt === null || status === "done") {
    return (
      <Button
        variant="tinted"
        icon="add-alarm"
        label={t(remindAt === null ? "notes.addReminder" : "notes.newTime")}
        onPress={form.addReminder}
        testID="add-reminder"
      />
    );
  }
  const again = form.timeAfter({ remindAt, repeat });
  return (
    <>
      <View>
        <Labelled label={t("notes.reminder")} error={error && t(error.message as TextKey)}>
          <View className="flex-row items-center">
            <View className="flex-1 flex-row flex-wrap gap-2">
              {(["date", "time"] as const).map((part) => (
                <MomentField
                  key={part}
                  part={part}
                  label={t(`time.${part}`)}
                  value={remindAt}
                  onChange={form.setTime}
                  testID={`reminder-${part}`}
                />
              ))}
            </View>
            <IconButton
              bare
              icon="close"
              tone="muted"
              label={t("notes.removeReminder")}
              onPress={() => form.setTime(null)}
              testID="remove-reminder"
            />
          </View>
        </Labelled>
        <ReminderNotices />
      </View>
      <Labelled
        label={t("notes.repeat.label")}
        hint={again === undefined ? undefined : t("notes.repeat.again", { time: dayAndTime(again) })}
      >
        <FormChoice
          control={control}
          name="repeat"
          label={t("notes.repeat.label")}
          columns={2}
          options={REPEATS.map((value) => ({
            value,
            label: t(`notes.repeat.${value}`),
            testID: `repeat-${value}`,
          }))}
        />
      </Labelled>
    </>
  );
}
