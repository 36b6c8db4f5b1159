import type { ReactElement } from "react";
import { Button, Field, Sheet } from "@/components/ui";
import type { PastedRows } from "@/hooks/sheets/usePastedRows";
import { useLocale } from "@/hooks/shell/useLocale";

export function PasteSheet({ text, setText, failure, next }: PastedRows): ReactElement {
  const { t } = useLocale();
  return (
    <Sheet
      title={t("sheets.paste.title")}
      failure={failure}
      footer={<Button className="flex-1" label={t("sheets.next")} onPress={next} testID="import-next" />}
    >
      <Field
        multiline
        autoFocus
        autoCorrect={false}
        label={t("sheets.paste.label")}
        hint={t("sheets.paste.explain")}
        placeholder={t("sheets.paste.example")}
        value={text}
        onChangeText={setText}
        testID="import-text"
      />
    </Sheet>
  );
}
