import type { ReactElement } from "react";
import { Page } from "@/components/ui";

export function BackupSetupScreen(): ReactElement {
  return <Page kind="page" title="" />;
}
