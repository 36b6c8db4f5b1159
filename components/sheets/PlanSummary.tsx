import type { ReactElement } from "react";
import { Card, DIRECTION_LOOKS, Notice, OUTLOOK_LOOKS, Text, TotalTile, View } from "@/components/ui";
import { importInWords } from "@/hooks/sheets/usePastImports";
import { useLocale } from "@/hooks/shell/useLocale";
import type { Plan } from "@/lib/sheets/plan/plan";
import { placeInWords } from "./import-words";

function Figures({ plan }: { plan: Plan }): ReactElement {
  const { t } = useLocale();
  const { parties, entries, flow, willGet, willPay } = plan;
  const known = parties.filter((party) => party.known).length;
  const words = parties.length > 0 ? "party" : "cash";
  return (
    <Card className="gap-2" testID="import-summary">
      <View>
        <Text size="large" weight="semibold" testID="import-counts">
          {importInWords(t, { parties: parties.length, entries: entries.length })}
        </Text>
        {parties.length > 0 && (
          <Text size="small" tone="muted">
            {t("sheets.newAndKnown", { fresh: parties.length - known, known })}
          </Text>
        )}
      </View>
      <View className="flex-row flex-wrap gap-2">
        {parties.length > 0 && (
          <>
            <TotalTile
              {...OUTLOOK_LOOKS.get}
              label={t("dashboard.willGet")}
              amount={willGet}
              testID="import-get"
            />
            <TotalTile
              {...OUTLOOK_LOOKS.pay}
              label={t(willPay < 0 ? "dashboard.inAdvance" : "dashboard.willPay")}
              amount={Math.abs(willPay)}
              testID="import-pay"
            />
          </>
        )}
        {entries.length > 0 && (
          <>
            <TotalTile
              {...DIRECTION_LOOKS.in}
              label={t(`entries.${words}.in`)}
              amount={flow.totalIn}
              testID="import-in"
            />
            <TotalTile
              {...DIRECTION_LOOKS.out}
              label={t(`entries.${words}.out`)}
              amount={flow.totalOut}
              testID="import-out"
            />
          </>
        )}
      </View>
    </Card>
  );
}

/** The counts and totals, and whatever the owner should know before saying yes. */
export function PlanSummary({ plan }: { plan: Plan }): ReactElement {
  const locale = useLocale();
  const { t, money } = locale;
  const { outcome, checks, sheets, guesses } = plan;
  const unread = sheets.filter(({ chosen }) => !chosen).map(({ name }) => name);
  const cautions = [
    ["faults", plan.faultCount],
    ["rounded", plan.rounded],
    ["shortened", plan.shortened],
  ] as const;
  return (
    <>
      {outcome === "adds" && <Figures plan={plan} />}
      {outcome === "nothingNew" && (
        <Notice
          message={t(sheets.some(({ imported }) => imported) ? "sheets.importedBefore" : "sheets.nothingNew")}
          testID="import-nothing"
        />
      )}
      {outcome === "unreadable" && !guesses.some(({ open }) => open) && (
        <Notice tone="loss" message={t("sheets.unreadable")} />
      )}
      {checks.map(({ kind, stated, ours, ...place }) => (
        <Notice
          key={kind}
          tone={stated === ours ? "gain" : "warn"}
          message={
            stated === ours
              ? t(`sheets.agrees.${kind}`)
              : t(`sheets.differs.${kind}`, {
                  place: placeInWords(locale, plan, place),
                  stated: money(stated),
                  ours: money(ours),
                })
          }
          testID="import-check"
        />
      ))}
      {unread.length > 0 && (
        <Notice message={t("sheets.unread", { names: unread.join(", ") })} testID="import-unread" />
      )}
      {cautions.map(
        ([caution, count]) =>
          count > 0 && (
            <Notice
              key={caution}
              tone="warn"
              message={t(`sheets.caution.${caution}`, { count })}
              testID="import-caution"
            />
          ),
      )}
    </>
  );
}
