import { AppState } from "react-native";
import { commits, read } from "@/lib/db/core";
import { remindersFingerprint } from "@/lib/db/notes";
import { onZoneChange } from "@/lib/device/zone";
import type { ReminderScheduler } from "./types";

// Long enough that the check never stands between a save and the screen that shows it.
const AFTER_COMMIT_MS = 1000;

/** Promises are the parties', and the language is a setting. */
const SOURCES = ["notes", "parties", "settings"] as const;

/**
 * Makes the alarms match the notes and promises: now, on each return to the app, in a new time zone, and after a
 * write that changed them, such as a payment or a restore. Returns the function that stops it.
 */
export function keepReconciled(
  scheduler: ReminderScheduler,
  onFailure: (failure: unknown) => void,
): () => void {
  let reconciled: string | undefined;
  let delayed: ReturnType<typeof setTimeout> | undefined;

  function reconcile(always: boolean): void {
    clearTimeout(delayed);
    read(remindersFingerprint)
      .then(async (fingerprint) => {
        if (!always && fingerprint === reconciled) return;
        reconciled = fingerprint;
        await scheduler.rescheduleAll();
      })
      .catch(onFailure);
  }

  reconcile(true);
  const stopCommits = commits.listen((tables) => {
    if (!SOURCES.some((table) => tables.includes(table))) return;
    clearTimeout(delayed);
    delayed = setTimeout(() => reconcile(false), AFTER_COMMIT_MS);
  });
  // Leaving checks at once, because Android stops our timers in the background.
  const appState = AppState.addEventListener("change", (state) => reconcile(state === "active"));
  const stopZones = onZoneChange(() => reconcile(true));
  return () => {
    clearTimeout(delayed);
    stopZones();
    stopCommits();
    appState.remove();
  };
}
