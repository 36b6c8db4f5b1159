import type { ReactElement } from "react";
import { ModeSplit } from "@/components/cash/ModeSplit";
import { Awaiting, Card, DIRECTION_LOOKS, Icon, Text, View, type Glyph, type Tone } from "@/components/ui";
import { useReportTotals } from "@/hooks/reports/useReportTotals";
import { useLocale } from "@/hooks/shell/useLocale";
import { balanceFigure } from "@/lib/i18n/balance-words";
import { reliefOf } from "@/lib/ledger/balance";
import { figuresOf, isAny, lessFlow, NO_TALLY } from "@/lib/ledger/flow";
import { netFact } from "@/lib/reports/cells";
import { directionsOf } from "@/lib/reports/flow-columns";
import type { ReportJob } from "@/lib/reports/job";

interface LineProps {
  label: string;
  value: string;
  icon?: Glyph;
  tone?: Tone;
  testID: string;
}

const PARTY_LABELS = { out: "parties.ledger.totalGave", in: "parties.ledger.totalGot" } as const;

function Line({ label, value, icon, tone, testID }: LineProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-x-1 border-t border-line py-2.5">
      {icon && <Icon name={icon} tone={tone} size={16} />}
      <Text size="small" tone="muted" className="pr-2">
        {label}
      </Text>
      <Text weight="bold" tone={tone} className="max-w-full grow text-right" testID={testID}>
        {value}
      </Text>
    </View>
  );
}

/** What the chosen report will add up to. */
export function ReportTotals({ job }: { job: ReportJob }): ReactElement {
  const locale = useLocale();
  const { t, money } = locale;
  const answer = useReportTotals(job);
  const totals = answer.data;
  if (!totals) return <Awaiting query={answer} />;
  const { scope, broughtForward, closing, modes, waived = NO_TALLY } = totals;
  return (
    <Card className="py-1">
      <Text role="heading" weight="semibold" className="py-2.5" testID="report-count">
        {t("common.entryCount", { count: totals.entryCount })}
      </Text>
      {broughtForward !== undefined && (
        <Line
          label={t("parties.ledger.broughtForward")}
          value={balanceFigure(locale, broughtForward)}
          testID="report-opening"
        />
      )}
      {directionsOf(scope).map((direction) => (
        <Line
          key={direction}
          {...DIRECTION_LOOKS[direction]}
          label={t(scope === "cash" ? `cash.${direction}` : PARTY_LABELS[direction])}
          value={money(figuresOf(lessFlow(totals, waived))[direction])}
          testID={`report-${direction}`}
        />
      ))}
      {scope !== "cash" && isAny(waived) && (
        <Line label={t("reports.waived")} value={money(reliefOf(scope, waived))} testID="report-waived" />
      )}
      {closing !== undefined && (
        <Line label={t("reports.closing")} value={balanceFigure(locale, closing)} testID="report-closing" />
      )}
      {scope === "cash" && <Line {...netFact(locale, totals)} testID="report-net" />}
      {modes && (
        <View className="-mx-3 pb-2">
          <ModeSplit modes={modes} />
        </View>
      )}
    </Card>
  );
}
