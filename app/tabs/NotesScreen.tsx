import type { ReactElement } from "react";
import { Page } from "@/components/ui";

export function NotesScreen(): ReactElement {
  return <Page kind="tab" title="" />;
}
