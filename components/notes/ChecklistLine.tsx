import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { TextInput } from "react-native";
import { Icon, IconButton, Text, Touchable, View } from "@/components/ui";
import type { NoteControl } from "@/hooks/notes/useNoteForm";
import { useLocale } from "@/hooks/shell/useLocale";
import { FONTS } from "@/lib/device/fonts";
import type { TextKey } from "@/lib/i18n/resources";

interface ChecklistLineProps {
  control: NoteControl;
  index: number;
  onSubmit(): void;
  onRemove(): void;
}

export function ChecklistLine({ control, index, onSubmit, onRemove }: ChecklistLineProps): ReactElement {
  const { t, language } = useLocale();
  const { value: done, onChange: setDone } = useController({ control, name: `items.${index}.done` }).field;
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: `items.${index}.text` });
  const label = t("notes.checklist.item", { number: index + 1 });
  return (
    <View className="border-b border-line">
      <View className="flex-row items-start">
        <Touchable
          role="checkbox"
          aria-checked={done}
          aria-label={value || label}
          className="items-center justify-center"
          onPress={() => setDone(!done)}
          testID="item-done"
        >
          <Icon
            name={done ? "check-box" : "check-box-outline-blank"}
            tone={done ? "brand" : "muted"}
            size={24}
          />
        </Touchable>
        <TextInput
          ref={ref}
          aria-label={label}
          className={`min-h-12 min-w-0 flex-1 px-0 py-3 text-base web:font-regular web:outline-brand web:[field-sizing:content] ${
            done ? "text-muted" : "text-ink"
          }`}
          style={FONTS[language].regular}
          value={value}
          onChangeText={onChange}
          // A long item wraps, while the return key still starts the next one.
          multiline
          submitBehavior="submit"
          blurOnSubmit
          enterKeyHint="next"
          onSubmitEditing={onSubmit}
          testID="item-text"
        />
        <IconButton
          bare
          icon="close"
          tone="muted"
          label={t("notes.checklist.remove", { number: index + 1 })}
          onPress={onRemove}
          testID="remove-item"
        />
      </View>
      {error && (
        <Text size="small" tone="loss" role="alert" className="px-3 pb-2" testID="error">
          {t(error.message as TextKey)}
        </Text>
      )}
    </View>
  );
}
