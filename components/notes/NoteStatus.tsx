import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { Button, FormChoice, Notice } from "@/components/ui";
import type { NoteForm } from "@/hooks/notes/useNoteForm";
import { useLocale } from "@/hooks/shell/useLocale";

export function NoteStatus({ form }: { form: NoteForm }): ReactElement {
  const { t } = useLocale();
  const { control } = form;
  const [status, remindAt, repeat] = useWatch({ control, name: ["status", "remindAt", "repeat"] });
  const repeats = remindAt !== null && repeat !== "none";
  return (
    <>
      <FormChoice
        control={control}
        name="status"
        label={t("notes.status.label")}
        options={[
          { value: "open", label: t("notes.status.open"), testID: "note-open" },
          { value: "done", label: t("notes.status.done"), icon: "check", tone: "gain", testID: "note-done" },
        ]}
      />
      {status === "done" && remindAt !== null && (
        <Notice
          tone={repeats ? "warn" : "muted"}
          message={t(repeats ? "notes.seriesStops" : "notes.willNotRing")}
          testID="note-stopped"
        />
      )}
      {status === "open" && repeats && (
        <Button
          variant="tinted"
          icon="done-all"
          label={t("notes.thisTime.label")}
          onPress={form.finishThisTime}
          testID="note-done-this-time"
        />
      )}
    </>
  );
}
