import type { ReactElement } from "react";
import { AddPartyButton } from "@/components/dashboard/AddPartyButton";
import { DashboardList } from "@/components/dashboard/DashboardList";
import { DashboardSearch } from "@/components/dashboard/DashboardSearch";
import { HandOverButton } from "@/components/lock/HandOverButton";
import { Page } from "@/components/ui";
import { useLocale } from "@/hooks/shell/useLocale";
import { useSettings } from "@/store/settings";

export function DashboardTab(): ReactElement {
  const { t } = useLocale();
  const shopName = useSettings((settings) => settings.shopName);
  return (
    <Page kind="tab" title={shopName || t("common.appName")} hasEye actions={<HandOverButton />}>
      <DashboardSearch />
      <DashboardList />
      <AddPartyButton />
    </Page>
  );
}
