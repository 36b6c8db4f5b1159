import type { ReactElement } from "react";
import { Page } from "@/components/ui";

export function ReportsScreen(): ReactElement {
  return <Page kind="tab" title="" />;
}
