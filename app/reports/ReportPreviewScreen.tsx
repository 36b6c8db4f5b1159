import type { ReactElement } from "react";
import { Page } from "@/components/ui";

export function ReportPreviewScreen(): ReactElement {
  return <Page kind="page" title="" />;
}
