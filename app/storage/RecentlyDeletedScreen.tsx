import type { ReactElement } from "react";
import { Page } from "@/components/ui";

export function RecentlyDeletedScreen(): ReactElement {
  return <Page kind="page" title="" />;
}
