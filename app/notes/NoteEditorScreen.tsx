import type { ReactElement } from "react";
import { NoteSheet } from "@/components/notes/NoteSheet";
import { Editing } from "@/components/ui";
import type { ScreenProps } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import { findNote } from "@/lib/db/notes";

export function NoteEditorScreen({ route: { params } }: ScreenProps<"NoteEditor">): ReactElement {
  const { t } = useLocale();
  return (
    <Editing id={params.noteId} find={findNote} title={t("notes.edit")}>
      {(stored) => <NoteSheet stored={stored} draft={params.draft} />}
    </Editing>
  );
}
