import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { Chip, ChipRow } from "@/components/ui";
import type { EntryControl } from "@/hooks/useEntryForm";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useLocale } from "@/hooks/useLocale";
import { frequentNotes } from "@/lib/db/frequent-notes";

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
  const context = { partyId, direction, note };
  const { data: notes } = useLiveQuery(context, (sql) => frequentNotes(sql, context), { unhurried: true });
  if (!notes?.length) return null;
  return (
    <ChipRow label={t("entries.usualNotes")}>
      {notes.map((usual) => (
        <Chip key={usual} label={usual} onPress={() => onChange(usual)} testID="usual-note" />
      ))}
    </ChipRow>
  );
}
