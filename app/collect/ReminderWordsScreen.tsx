import type { ReactElement } from "react";
import { Button, FormField, SaveButtons, Sheet } from "@/components/ui";
import { MAX_LENGTH } from "@/constants/limits";
import { useReminderWords } from "@/hooks/collect/useReminderWords";
import type { ScreenProps } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";

export function ReminderWordsScreen({ route }: ScreenProps<"ReminderWords">): ReactElement {
  const { t } = useLocale();
  const { language } = route.params;
  const form = useReminderWords(language);
  return (
    <Sheet
      title={t("collect.words.title")}
      subtitle={t(`settings.languages.${language}`)}
      failure={form.failure}
      footer={<SaveButtons busy={form.busy} onSave={form.save} />}
    >
      <FormField
        control={form.control}
        name="words"
        label={t("collect.words.label")}
        hint={t("collect.words.hint")}
        limit={MAX_LENGTH.entryNote}
        multiline
        testID="words"
      />
      <Button
        small
        variant="plain"
        label={t("collect.words.usual")}
        onPress={form.putBackUsual}
        testID="usual-words"
      />
    </Sheet>
  );
}
