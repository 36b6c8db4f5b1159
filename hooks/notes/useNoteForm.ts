import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useState } from "react";
import { useForm, type Control, type FieldErrors } from "react-hook-form";
import type { DraftOf } from "@/hooks/forms/drafts";
import { useDraft } from "@/hooks/forms/useDraft";
import { useLeaveGuard } from "@/hooks/forms/useLeaveGuard";
import { useSaving } from "@/hooks/forms/useSaving";
import { useLocale } from "@/hooks/shell/useLocale";
import { DAYS_KEPT, markRecords, putRecords, undoBatch } from "@/lib/db/changes";
import { markNoteSeen, NOTE_KEEPER, type ListedNote, type NoteFields } from "@/lib/db/notes";
import { newId } from "@/lib/device/ids";
import type { TextKey } from "@/lib/i18n/resources";
import type { Instant } from "@/lib/ledger/types";
import { deviceAlarms } from "@/lib/reminders/alarms";
import { deviceScheduler } from "@/lib/reminders/device-scheduler";
import { noteForm, startingFields, suggestedTime, timingToStore } from "@/lib/reminders/note-form";
import { updateAlarm } from "@/lib/reminders/scheduler";
import { timesAround, type Timing } from "@/lib/reminders/times";
import { urgencyOf } from "@/lib/reminders/urgency";
import { announce, announceFailure, ask, dismissToast, offerUndo } from "@/store/feedback";

export type NoteControl = Control<NoteFields, unknown, NoteFields>;

export interface NoteForm {
  control: NoteControl;
  busy: boolean;
  failure: unknown;
  addReminder(): void;
  /** When a reminder, as chosen in the form, would ring again. */
  timeAfter(chosen: Timing): Instant | undefined;
  save(): void;
  remove(): void;
}

export function useNoteForm(stored: ListedNote | undefined, draft: DraftOf<"note"> | undefined): NoteForm {
  const { t } = useLocale();
  const [id] = useState(() => stored?.id ?? draft?.id ?? newId());
  const [shown] = useState(() => startingFields(stored, Date.now()));
  const form = useForm<NoteFields, unknown, NoteFields>({
    resolver: zodResolver(noteForm(shown, stored)),
    defaultValues: shown,
  });
  const unsaved = form.formState.isDirty || draft !== undefined;
  const { finish, discard } = useDraft(
    form,
    { form: "note", id, isEdit: stored !== undefined },
    { unsaved, resumed: draft?.values },
  );
  const leave = useLeaveGuard(unsaved, discard);
  const { run, busy, failure } = useSaving();

  useEffect(() => {
    if (!stored || stored.repeat === "none" || urgencyOf(stored, Date.now()).state !== "overdue") return;
    markNoteSeen(stored.id).catch(announceFailure);
  }, [stored]);

  async function save(fields: NoteFields): Promise<void> {
    dismissToast();
    await finish((batch) => putRecords(batch, NOTE_KEEPER, [{ ...fields, id }]));
    // The note is safe by now, so a failed alarm is told without keeping the form open.
    await updateAlarm(deviceScheduler, { ...fields, id, alarmId: stored?.alarmId ?? null }).catch(
      announceFailure,
    );
    await leave();
  }

  // A refused text field takes the focus, but the reminder may lie out of sight below a long checklist.
  function tellOfTime({ remindAt }: FieldErrors<NoteFields>): void {
    if (remindAt) announce({ message: t(remindAt.message as TextKey) });
  }

  async function remove(): Promise<void> {
    if (!stored) return;
    const agreed = await ask({
      title: t("notes.remove.title", { title: stored.title }),
      message: t("notes.remove.message", { days: DAYS_KEPT }),
      confirmLabel: t("common.delete"),
      destructive: true,
    });
    if (!agreed) return;
    const done = await finish((batch) => markRecords(batch, NOTE_KEEPER, "deleted", [id]));
    if (stored.alarmId !== null) await deviceScheduler.cancel(stored.alarmId).catch(announceFailure);
    await leave();
    offerUndo(t("notes.remove.done", { title: stored.title }), () => undoBatch(done));
  }

  return {
    control: form.control,
    busy,
    failure,
    addReminder() {
      form.setValue("remindAt", suggestedTime(Date.now()), { shouldDirty: true });
      deviceAlarms.askToNotify().catch(announceFailure);
    },
    timeAfter: (chosen) => timesAround(timingToStore(chosen, shown, stored), chosen.remindAt ?? 0).next,
    save: () => run(form.handleSubmit(save, tellOfTime)),
    remove: () => run(remove),
  };
}
