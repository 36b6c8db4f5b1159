import type { ReactElement } from "react";
import { Choice, SelectorTabs, View } from "@/components/ui";
import type { ReportChoice } from "@/hooks/reports/useReportChoice";
import { useLocale } from "@/hooks/shell/useLocale";
import { kindsOf, REPORT_SCOPES } from "@/lib/reports/job";

const ICONS = { customer: "people-outline", supplier: "local-shipping", cash: "payments" } as const;

interface ReportSelectorsProps extends Pick<ReportChoice, "scope" | "kind" | "choose"> {
  /** Ends in a hairline, unless a search bar follows. */
  divided: boolean;
}

export function ReportSelectors({ scope, kind, choose, divided }: ReportSelectorsProps): ReactElement {
  const { t } = useLocale();
  return (
    <View className="bg-card">
      <SelectorTabs
        label={t("reports.scope")}
        options={REPORT_SCOPES.map((value) => ({
          value,
          label: t(value === "cash" ? "reports.cash" : `parties.type.${value}`),
          icon: ICONS[value],
          testID: `report-${value}`,
        }))}
        value={scope}
        onChange={(value) => choose({ scope: value })}
      />
      <View className={`border-line px-4 pt-3 ${divided ? "border-b pb-3" : "border-b-0 pb-0"}`}>
        <Choice
          small
          label={t("reports.kindLabel")}
          options={kindsOf(scope).map((value) => ({
            value,
            label: t(`reports.kind.${value}`),
            testID: `kind-${value}`,
          }))}
          value={kind}
          onChange={(value) => choose({ kind: value })}
        />
      </View>
    </View>
  );
}
