import type { ReactElement } from "react";
import { Page } from "@/components/ui";

export function CashBookScreen(): ReactElement {
  return <Page kind="tab" title="" />;
}
