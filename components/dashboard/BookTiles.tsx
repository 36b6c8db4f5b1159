import type { ReactElement } from "react";
import { Card, OUTLOOK_LOOKS, Text, TotalTile } from "@/components/ui";
import { useLocale } from "@/hooks/shell/useLocale";
import { bookTotalsOf, type PartyGroup } from "@/lib/ledger/party-view";

export function BookTiles({ groups }: { groups: PartyGroup[] }): ReactElement {
  const { t, money } = useLocale();
  const { willGet, willPay, advancesPaid } = bookTotalsOf(groups);
  const inAdvance = willPay < 0;
  return (
    <Card className="flex-row flex-wrap gap-1 p-1">
      <TotalTile
        {...OUTLOOK_LOOKS.get}
        label={t("dashboard.willGet")}
        amount={willGet}

        testID="total-get"
      />
      <TotalTile
        {...OUTLOOK_LOOKS[inAdvance ? "get" : "pay"]}
        label={t(inAdvance ? "dashboard.inAdvance" : "dashboard.willPay")}
        amount={Math.abs(willPay)}

        testID="total-pay"
      />
      {advancesPaid > 0 && advancesPaid !== -willPay && (
        <Text size="caption" tone="muted" className="w-full px-1 text-right" testID="total-pay-caption">
          {inAdvance
            ? t("dashboard.afterDues", { amount: money(advancesPaid + willPay) })
            : t("dashboard.afterAdvances", { amount: money(advancesPaid) })}
        </Text>
      )}
    </Card>
  );
}
