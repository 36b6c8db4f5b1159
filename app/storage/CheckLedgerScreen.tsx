import type { ReactElement } from "react";
import { Page } from "@/components/ui";

export function CheckLedgerScreen(): ReactElement {
  return <Page kind="page" title="" />;
}
