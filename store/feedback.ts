import { create } from "zustand";
import { describeFailure, detailOf } from "@/lib/i18n/translator";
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
  /** With null, there is nothing to decline. */
  cancelLabel?: string | null;
  destructive?: boolean;
}

interface Feedback {
  /** Each toast has its own number, so that a repeat gets its full time on screen. */
  toast: (Toast & { number: number }) | null;
  question: (Question & { answer(yes: boolean): void }) | null;
}

export const useFeedback = create<Feedback>(() => ({ toast: null, question: null }));

let toastsShown = 0;

export function announce(toast: Toast): void {
  toastsShown += 1;
  useFeedback.setState({ toast: { ...toast, number: toastsShown } });
}

export function dismissToast(): void {
  if (useFeedback.getState().toast) useFeedback.setState({ toast: null });
}

/** Shows the system's own words for a failure, if it has any. */
export function detailAction(failure: unknown): Toast["action"] {
  const message = detailOf(failure);
  if (!message) return undefined;
  const { t } = currentLocale();
  const label = t("common.details");
  const onPress = (): void =>
    void ask({ title: label, message, confirmLabel: t("common.close"), cancelLabel: null });
  return { label, onPress, testID: "details" };
}

export function announceFailure(failure: unknown): void {
  announce({
    message: describeFailure(currentLocale().t, failure),
    action: detailAction(failure),
    isFailure: true,
  });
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
