import type { ReactElement } from "react";
import { Card, Money, OUTLOOK_LOOKS, Text, Touchable, View } from "@/components/ui";
import { useLocale } from "@/hooks/shell/useLocale";
import { outlookOf } from "@/lib/ledger/balance";
import { AGES, type Age } from "@/lib/ledger/dues";
import type { Minor, PartyType } from "@/lib/ledger/types";

const FILLS: Record<Age, string> = { 0: "bg-gain", 31: "bg-brand", 61: "bg-warn", 91: "bg-loss" };

interface AgeBarProps {
  side: PartyType;
  totals: Record<Age, Minor>;
  age: Age | null;
  onChange(age: Age | null): void;
}

/** The dues by age. The bar's parts can be too thin for a finger, so each has a button under it. */
export function AgeBar({ side, totals, age: chosen, onChange }: AgeBarProps): ReactElement {
  const { t } = useLocale();
  const total = AGES.reduce<Minor>((sum, age) => sum + totals[age], 0);
  return (
    <Card className="gap-2 p-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2 px-2">
        <Text size="small" tone="muted">
          {t(side === "customer" ? "dashboard.willGet" : "reports.totalDue")}
        </Text>
        <Money
          amount={total}
          size="title"
          tone={OUTLOOK_LOOKS[outlookOf(side, total)].tone}
          testID="dues-total"
        />
      </View>
      <View className="mx-2 h-3 flex-row gap-0.5 overflow-hidden rounded-full bg-well" aria-hidden>
        {AGES.filter((age) => totals[age] > 0).map((age) => (
          <View
            key={age}
            className={`min-w-1 ${FILLS[age]}`}
            style={{ flexGrow: (100 * totals[age]) / total }}
          />
        ))}
      </View>
      <View role="group" aria-label={t("collect.byAge")} className="flex-row flex-wrap gap-1">
        {AGES.map((age) => (
          <Touchable
            key={age}
            role="radio"
            aria-checked={age === chosen}
            className={`min-w-[49%] max-w-full flex-row items-center gap-2 rounded-xl border px-2 ${age === chosen ? "border-brand bg-brand-tint" : "border-transparent"}`}
            onPress={() => onChange(age === chosen ? null : age)}
          >
            <View className={`size-2.5 rounded-full ${FILLS[age]}`} />
            <View className="shrink">
              <Text size="caption" tone="muted">
                {t(`collect.age.${age}`)}
              </Text>
              <Money amount={totals[age]} size="small" testID={`age-${age}`} />
            </View>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}
