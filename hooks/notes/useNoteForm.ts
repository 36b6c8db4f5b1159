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
import { useSavedNote } from "@/store/saved-note";

export type NoteControl = Control<NoteFields, unknown, NoteFields>;

export interface NoteForm {
  control: NoteControl;
  busy: boolean;
  failure: unknown;
  addReminder(): void;
  /** A new time reopens a note that is done. */
  setTime(remindAt: Instant | null): void;
  /** Clears the ticks of a repeating note, and keeps its next alarm. */
  finishThisTime(): void;
  /** When a reminder, as chosen in the form, would ring again. */
  timeAfter(chosen: Timing): Instant | undefined;
  save(): void;
  remove(): void;
}

export function useNoteForm(stored: ListedNote | undefined, draft: DraftOf<"note"> | undefined): NoteForm {
  const { t, dayAndTime } = useLocale();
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

  async function save(fields: NoteFields): Promise<string> {
    dismissToast();
    const done = await finish((batch) => putRecords(batch, NOTE_KEEPER, [{ ...fields, id }]));
    // The note is safe by now, so a failed alarm is told without keeping the form open.
    await updateAlarm(deviceScheduler, { ...fields, id, alarmId: stored?.alarmId ?? null }).catch(
      announceFailure,
    );
    if (!stored) useSavedNote.setState({ id, isFirst: true });
    await leave();
    return done;
  }

  async function finishThisTime(fields: NoteFields): Promise<void> {
    const done = await save({ ...fields, items: fields.items.map(({ text }) => ({ text, done: false })) });
    const { next = 0 } = timesAround(fields, Date.now());
    const message = t("notes.thisTime.done", { time: dayAndTime(next) });
    if (stored?.items.some((item) => item.done)) offerUndo(message, () => undoBatch(done));
    else announce({ message });
  }

  function setTime(remindAt: Instant | null): void {
    form.setValue("remindAt", remindAt, {
      shouldDirty: true,
      shouldValidate: form.getFieldState("remindAt").invalid,
    });
    if (remindAt !== null) form.setValue("status", "open", { shouldDirty: true });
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
      setTime(suggestedTime(Date.now()));
      deviceAlarms.askToNotify().catch(announceFailure);
    },
    timeAfter: (chosen) =>
      timesAround(timingToStore(chosen, shown, stored), Math.max(chosen.remindAt ?? 0, Date.now())).next,
    setTime,
    finishThisTime: () => run(form.handleSubmit(finishThisTime, tellOfTime)),
    save: () => run(form.handleSubmit(save, tellOfTime)),
    remove: () => run(remove),
  };
}
