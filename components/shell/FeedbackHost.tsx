import type { ReactElement } from "react";
import { useFeedback } from "@/store/feedback";
import { useIsLocked } from "@/store/lock";
import { QuestionDialog } from "./QuestionDialog";
import { ToastBar } from "./ToastBar";

/** Draws the toast and the question that `store/feedback` holds. */
export function FeedbackHost(): ReactElement {
  const { toast, question } = useFeedback();
  const locked = useIsLocked();
  return (
    <>
      {toast && !locked && <ToastBar key={toast.number} toast={toast} />}
      {question && <QuestionDialog {...question} />}
    </>
  );
}
