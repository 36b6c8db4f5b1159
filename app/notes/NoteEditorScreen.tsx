import type { ReactElement } from "react";
import { Page } from "@/components/ui";

export function NoteEditorScreen(): ReactElement {
  return <Page kind="page" title="" />;
}
