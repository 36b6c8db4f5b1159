import type { ReactElement } from "react";
import { DrawerSheet } from "@/components/counts/DrawerSheet";
import { Editing } from "@/components/ui";
import type { ScreenProps } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import { findDrawerRecord } from "@/lib/db/counts";

export function DrawerFormScreen({ route: { params } }: ScreenProps<"DrawerForm">): ReactElement {
  const { t } = useLocale();
  return (
    <Editing id={params.recordId} find={findDrawerRecord} title={t("drawer.countCash")}>
      {(stored) => <DrawerSheet stored={stored} params={params} />}
    </Editing>
  );
}
