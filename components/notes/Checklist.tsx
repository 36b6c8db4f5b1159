import type { ReactElement } from "react";
import { useFieldArray } from "react-hook-form";
import { Button, Labelled, View } from "@/components/ui";
import type { NoteControl } from "@/hooks/notes/useNoteForm";
import { useLocale } from "@/hooks/shell/useLocale";
import { ChecklistLine } from "./ChecklistLine";

export function Checklist({ control }: { control: NoteControl }): ReactElement {
  const { t } = useLocale();
  const { fields, insert, remove } = useFieldArray({ control, name: "items" });
  const addAt = (index: number): void =>
    insert(index, { text: "", done: false }, { focusName: `items.${index}.text` });
  return (
    <Labelled label={t("notes.checklist.label")}>
      <View className="rounded-xl border border-outline">
        {fields.map(({ id }, index) => (
          <ChecklistLine
            key={id}
            control={control}
            index={index}
            onSubmit={() => addAt(index + 1)}
            onRemove={() => remove(index)}
          />
        ))}
        <Button
          variant="plain"
          icon="add"
          label={t("notes.checklist.add")}
          className="justify-start gap-3.5 px-3.5"
          onPress={() => addAt(fields.length)}
          testID="add-item"
        />
      </View>
    </Labelled>
  );
}
