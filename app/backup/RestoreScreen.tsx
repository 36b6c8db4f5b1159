import type { ReactElement } from "react";
import { Page } from "@/components/ui";

export function RestoreScreen(): ReactElement {
  return <Page kind="page" title="" />;
}
