import { create } from "zustand";
import { describeFailure, detailOf } from "@/lib/i18n/translator";
import { currentLocale } from "./settings";

export interface ToastAction {
  label: string;
  onPress(): void;
  testID?: string;
}

export interface Toast {
  message: string;
  action?: ToastAction;
  secondAction?: ToastAction;
  isFailure?: boolean;
}

interface Wording {
  title: string;
  message?: string;
  /** With null, there is nothing to decline. */
  cancelLabel?: string | null;
  /** It holds nothing of the ledger. */
  discreet?: boolean;
}

export interface Reply<Value> {
  value: Value;
  label: string;
  variant?: "primary" | "tinted" | "danger" | "loss";
  testID: string;
}

export interface OpenQuestion extends Wording {
  replies: Reply<unknown>[];
  answer(value: unknown): void;
}

interface Feedback {
  /** Each toast has its own number, so that a repeat gets its full time on screen. */
  toast: (Toast & { number: number }) | null;
  question: OpenQuestion | null;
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

export function offerUndo(message: string, undo: () => Promise<unknown>, secondAction?: ToastAction): void {
  const label = currentLocale().t("common.undo");
  announce({
    message,
    secondAction,
    action: { label, testID: "undo", onPress: () => void undo().catch(announceFailure) },
  });
}

/** Asks in a dialog, and resolves to the chosen reply's value, or to undefined if none was chosen. */
export function askWhich<const Value>(wording: Wording, replies: Reply<Value>[]): Promise<Value | undefined> {
  useFeedback.getState().question?.answer(undefined);
  return new Promise((resolve) => {
    function answer(value: unknown): void {
      useFeedback.setState({ question: null });
      resolve(value as Value | undefined);
    }
    useFeedback.setState({ question: { ...wording, replies, answer } });
  });
}

/** Resolves to whether the answer was yes. */
export async function ask({
  confirmLabel,
  destructive,
  ...wording
}: Wording & { confirmLabel: string; destructive?: boolean }): Promise<boolean> {
  const variant = destructive ? "loss" : "primary";
  return (
    (await askWhich(wording, [{ value: true, label: confirmLabel, variant, testID: "confirm" }])) ?? false
  );
}
