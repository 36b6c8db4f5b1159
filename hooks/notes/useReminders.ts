import { useEffect, useEffectEvent } from "react";
import { useStack } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import { createQueue } from "@/lib/db/core";
import { deviceAlarms } from "@/lib/reminders/alarms";
import { deviceScheduler } from "@/lib/reminders/device-scheduler";
import { PROMISES } from "@/lib/reminders/promises";
import { keepReconciled } from "@/lib/reminders/reconcile";
import type { Ring } from "@/lib/reminders/times";
import { announceFailure, ask } from "@/store/feedback";
import { useLock } from "@/store/lock";

// None of the reminders' code loads until the Dashboard has had its turn.
const AFTER_LAUNCH_MS = 1000;

/** Keeps the alarms in step with the notes, and opens the note of a reminder that is tapped. */
export function useReminders(): void {
  const { t } = useLocale();
  const navigation = useStack();

  const open = useEffectEvent((noteId: string) => {
    if (noteId === PROMISES) return navigation.navigate("Collect");
    const front = navigation.getState().routes.at(-1)?.params;
    if (front && "noteId" in front && front.noteId === noteId) return;
    // Pushed, so that a form in front keeps what was typed in it.
    navigation.push("NoteEditor", { noteId });
  });
  const offer = useEffectEvent(async ({ noteId, title }: Ring) => {
    const discreet = useLock.getState().holder !== "owner";
    const wanted = await ask({
      title: t("notes.reminder"),
      message: discreet ? undefined : title,
      discreet,
      confirmLabel: t(noteId === PROMISES ? "collect.title" : "notes.alarm.open"),
      cancelLabel: t("notes.alarm.dismiss"),
    });
    if (wanted) open(noteId);
  });

  useEffect(() => {
    let stops: (() => void)[] = [];
    const inTurn = createQueue();
    const show = (ring: Ring): void => void inTurn(() => offer(ring));
    const launch = setTimeout(() => {
      stops = [
        deviceAlarms.listen({ open: (noteId) => open(noteId), show }),
        keepReconciled(deviceScheduler, announceFailure),
      ];
    }, AFTER_LAUNCH_MS);
    return () => {
      clearTimeout(launch);
      stops.forEach((stop) => stop());
    };
  }, []);
}
