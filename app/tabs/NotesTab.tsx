import type { ReactElement } from "react";
import { NoteCard } from "@/components/notes/NoteCard";
import { ReminderNotices } from "@/components/notes/ReminderNotices";
import { Awaiting, EmptyState, FloatingButton, List, Page } from "@/components/ui";
import { useNotes } from "@/hooks/notes/useNotes";
import { useStack } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";

export function NotesTab(): ReactElement {
  const { t } = useLocale();
  const navigation = useStack();
  const notes = useNotes();
  const edit = (noteId?: string): void => navigation.navigate("NoteEditor", { noteId });
  return (
    <Page kind="tab" title={t("common.tabs.notes")} subtitle={t("notes.subtitle")}>
      {notes.data ? (
        <List
          rows={notes.data}
          keyOf={({ id }) => id}
          renderRow={(note) => <NoteCard note={note} now={notes.now} onOpen={edit} />}
          header={notes.hasReminders ? <ReminderNotices /> : null}
          empty={<EmptyState icon="event-note" title={t("notes.empty.title")} hint={t("notes.empty.hint")} />}
          paging={notes.paging}
          topKey={notes.lastSaved}
          clearsFloatingButton
        />
      ) : (
        <Awaiting query={notes} />
      )}
      <FloatingButton label={t("notes.add")} onPress={() => edit()} testID="add-note" />
    </Page>
  );
}
