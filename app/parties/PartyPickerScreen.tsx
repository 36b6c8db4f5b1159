import type { ReactElement } from "react";
import { Page } from "@/components/ui";

export function PartyPickerScreen(): ReactElement {
  return <Page kind="page" title="" />;
}
