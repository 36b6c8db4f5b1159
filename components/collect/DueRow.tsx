import type { ReactElement } from "react";
import {
  cardRow,
  Initials,
  Money,
  OUTLOOK_LOOKS,
  Text,
  Touchable,
  View,
  type RowEdges,
} from "@/components/ui";
import { prefetchLedger } from "@/hooks/parties/usePartyLedger";
import { useStack } from "@/hooks/shell/routes";
import { useDayLabel } from "@/hooks/shell/useDayLabel";
import { useLocale } from "@/hooks/shell/useLocale";
import type { DueLine } from "@/lib/db/parties";
import { outlookOf } from "@/lib/ledger/balance";
import { daysOld, type Age } from "@/lib/ledger/dues";
import type { PartyType } from "@/lib/ledger/types";
import { useCalendar } from "@/store/calendar";
import { PromiseLine } from "./PromiseLine";

interface DueRowProps extends RowEdges {
  due: DueLine;
  side: PartyType;
  /** The age that the list is kept to. */
  age: Age | null;
}

export function DueRow({ due, side, age, ...edges }: DueRowProps): ReactElement {
  const { t, money } = useLocale();
  const navigation = useStack();
  const dayLabel = useDayLabel();
  const { todaySpan } = useCalendar();
  const { id, name, balance, ages, dueSince, paid, promisedOn, remindedAt } = due;
  const details = [
    paid
      ? t("collect.paid", { amount: money(paid.amount), day: dayLabel(paid.at, "brief") })
      : t("collect.neverPaid"),
    remindedAt !== null && t("collect.reminded", { day: dayLabel(remindedAt, "brief") }),
    age !== null && ages[age] < balance && t("collect.ofAge", { amount: money(ages[age]) }),
  ];
  return (
    <Touchable
      className={`flex-wrap justify-end gap-x-3 px-3 py-1.5 ${cardRow(edges)}`}
      onAim={() => prefetchLedger(id)}
      onPress={() => navigation.navigate("PartyLedger", { partyId: id })}
      testID="due-row"
    >
      <Initials name={name} />
      <View className="min-w-[45%] flex-1">
        <Text weight="semibold">{name}</Text>
        {promisedOn !== null && <PromiseLine day={promisedOn} />}
        <Text size="caption" tone="muted">
          {details.filter(Boolean).join("\n")}
        </Text>
      </View>
      <View className="max-w-full items-end">
        <Money amount={balance} tone={OUTLOOK_LOOKS[outlookOf(side, balance)].tone} />
        <Text size="caption" tone="muted">
          {t("collect.days", { count: daysOld(dueSince, todaySpan.from) })}
        </Text>
      </View>
    </Touchable>
  );
}
