import { create } from "zustand";
import { describeFailure } from "@/lib/i18n/translator";
import { currentLocale } from "./settings";

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void; testID?: string };
  isFailure?: boolean;
}

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface Feedback {
  /** Each toast has its own number, so that a repeat gets its full time on screen. */
  toast: (Toast & { number: number }) | null;
  question: (Question & { answer(yes: boolean): void }) | null;
  tapsAbsorbed: boolean;
}

const DOUBLE_TAP_MS = 250;

export const useFeedback = create<Feedback>(() => ({ toast: null, question: null, tapsAbsorbed: false }));

/** Keeps the second half of a double tap from whatever takes a button's place. */
export function absorbSecondTap(): void {
  useFeedback.setState({ tapsAbsorbed: true });
  setTimeout(() => useFeedback.setState({ tapsAbsorbed: false }), DOUBLE_TAP_MS);
}

let toastsShown = 0;

export function announce(toast: Toast): void {
  toastsShown += 1;
  useFeedback.setState({ toast: { ...toast, number: toastsShown } });
}

export function dismissToast(): void {
  if (useFeedback.getState().toast) useFeedback.setState({ toast: null });
}

export function announceFailure(failure: unknown): void {
  announce({ message: describeFailure(currentLocale().t, failure), isFailure: true });
}

export function offerUndo(message: string, undo: () => Promise<unknown>): void {
  const label = currentLocale().t("common.undo");
  announce({ message, action: { label, testID: "undo", onPress: () => void undo().catch(announceFailure) } });
}

/** Asks in a dialog, and resolves to whether the answer was yes. */
export function ask(question: Question): Promise<boolean> {
  useFeedback.getState().question?.answer(false);
  return new Promise((resolve) => {
    function answer(yes: boolean): void {
      useFeedback.setState({ question: null });
      resolve(yes);
    }
    useFeedback.setState({ question: { ...question, answer } });
  });
}
