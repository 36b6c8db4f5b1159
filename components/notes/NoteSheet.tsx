import type { ReactElement } from "react";
import { FormField, SaveButtons, Sheet } from "@/components/ui";
import { MAX_LENGTH } from "@/constants/limits";
import type { DraftOf } from "@/hooks/forms/drafts";
import { useNoteForm } from "@/hooks/notes/useNoteForm";
import { useLocale } from "@/hooks/shell/useLocale";
import type { ListedNote } from "@/lib/db/notes";
import { Checklist } from "./Checklist";
import { NoteStatus } from "./NoteStatus";
import { ReminderFields } from "./ReminderFields";

export function NoteSheet({
  stored,
  draft,
}: {
  stored: ListedNote | undefined;
  draft?: DraftOf<"note">;
}): ReactElement {
  const { t } = useLocale();
  const form = useNoteForm(stored, draft);
  const { control } = form;
  return (
    <Sheet
      title={t(stored ? "notes.edit" : "notes.add")}
      failure={form.failure}
      footer={<SaveButtons busy={form.busy} onSave={form.save} onDelete={stored && form.remove} />}
    >
      {stored && <NoteStatus form={form} />}
      <FormField
        control={control}
        name="title"
        label={t("notes.title")}
        limit={MAX_LENGTH.noteTitle}
        autoFocus={!stored}
        autoComplete="off"
        testID="note-title"
      />
      <FormField
        control={control}
        name="body"
        label={t("notes.body")}
        limit={MAX_LENGTH.noteBody}
        multiline
        testID="note-body"
      />
      <Checklist control={control} />
      <ReminderFields form={form} />
    </Sheet>
  );
}
