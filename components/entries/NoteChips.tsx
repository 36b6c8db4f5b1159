import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { Chip, ChipRow } from "@/components/ui";
import { useUsualNotes } from "@/hooks/entries/entry-context";
import type { EntryControl } from "@/hooks/entries/entry-input";
import { useLocale } from "@/hooks/shell/useLocale";

export function NoteChips({
  control,
  partyId,
}: {
  control: EntryControl;
  partyId: string | null;
}): ReactElement | null {
  const { t } = useLocale();
  const direction = useWatch({ control, name: "direction" });
  const { value: note, onChange } = useController({ control, name: "note" }).field;
  const notes = useUsualNotes({ partyId, direction, note });
  if (notes.length === 0) return null;
  return (
    <ChipRow label={t("entries.usualNotes")}>
      {notes.map((usual) => (
        <Chip key={usual} label={usual} onPress={() => onChange(usual)} testID="usual-note" />
      ))}
    </ChipRow>
  );
}
