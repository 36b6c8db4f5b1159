import { useEffect, useEffectEvent, useRef } from "react";
import type { UseFormReturn } from "react-hook-form";
import { AppState } from "react-native";
import { apply, applyUndoable, type Change } from "@/lib/db/changes";
import { dropDraft, keepDraft } from "@/lib/db/drafts";
import { useLock } from "@/store/lock";
import type { DraftOf, DraftValues } from "./drafts";

/** At most this much typing is lost if the app is killed with no warning. */
const KEEP_EVERY_MS = 300;

export interface DraftKeeper {
  /** Applies what the form was for, and drops the draft in the same commit. Resolves to the batch's id. */
  finish(change: Change<unknown>): Promise<string>;
  /** For a form that the owner leaves unsaved. */
  discard(): void;
}

/** Keeps what is typed into a form on the disk, so that it outlives the app. `resumed` is put into the form first. */
export function useDraft<Form extends keyof DraftValues, Output>(
  form: UseFormReturn<DraftValues[Form], unknown, Output>,
  about: Pick<DraftOf<Form>, "form" | "id" | "isEdit">,
  { unsaved, resumed }: { unsaved: boolean; resumed: DraftValues[Form] | undefined },
): DraftKeeper {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isStored = useRef(resumed !== undefined);

  function stopTimer(): void {
    clearTimeout(timer.current);
    timer.current = undefined;
  }

  // A draft that cannot be written interrupts nobody: the form still holds it, and Save will tell the cause.
  function store(wanted: boolean): void {
    stopTimer();
    const atCounter = useLock.getState().holder === "counter";
    const draft = { ...about, typedAt: Date.now(), atCounter, values: form.getValues() };
    if (wanted || isStored.current) {
      apply((batch) => (wanted ? keepDraft(batch, draft) : dropDraft(batch, about.id))).catch(
        () => undefined,
      );
    }
    isStored.current = wanted;
  }

  const storeIfDue = useEffectEvent(() => timer.current !== undefined && store(unsaved));
  const resume = useEffectEvent(() => resumed && form.reset(resumed, { keepDefaultValues: true }));

  useEffect(() => {
    resume();
    const stopTyping = form.subscribe({
      formState: { values: true },
      callback() {
        if (timer.current === undefined) timer.current = setTimeout(() => storeIfDue(), KEEP_EVERY_MS);
      },
    });
    // Android stops timers in the background, which is also where it kills the app.
    const appState = AppState.addEventListener("change", () => storeIfDue());
    return () => {
      stopTyping();
      appState.remove();
      storeIfDue();
    };
  }, [form]);

  return {
    finish(change) {
      stopTimer();
      const finished = applyUndoable((batch) => change(batch).then(() => dropDraft(batch, about.id)));
      finished.then(
        () => (isStored.current = false),
        () => store(unsaved),
      );
      return finished;
    },
    discard: () => store(false),
  };
}
