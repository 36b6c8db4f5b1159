import { useState } from "react";
import { useSaving } from "@/hooks/forms/useSaving";
import { beginPreview } from "./handover";

export interface PastedRows {
  text: string;
  setText(text: string): void;
  failure: unknown;
  next(): void;
}

export function usePastedRows(): PastedRows {
  const [text, setText] = useState("");
  const { run, failure } = useSaving();
  return {
    text,
    setText,
    failure,
    next: () => run(() => beginPreview(({ openPasted }, watch) => openPasted(text, watch))),
  };
}
