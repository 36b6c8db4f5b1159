import isEqual from "fast-deep-equal";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { EntryLine } from "@/components/entries/EntryLine";
import { SectionTitle } from "@/components/ui";
import { useDayLabel } from "@/hooks/shell/useDayLabel";
import { useLocale } from "@/hooks/shell/useLocale";
import type { LedgerLine } from "@/lib/db/entries";
import { balanceInWords } from "@/lib/i18n/balance-words";
import type { DayGrouped } from "@/lib/ledger/day-groups";
import type { Instant } from "@/lib/ledger/types";

function DayTitle({ at }: { at: Instant }): ReactElement {
  const dayLabel = useDayLabel();
  return (
    <View className="pb-1">
      <SectionTitle title={dayLabel(at)} />
    </View>
  );
}

/** An entry with its running balance. A save reads every row afresh, and only those that differ are drawn again. */
export const LedgerRow = memo(function LedgerRow(row: DayGrouped<LedgerLine>): ReactElement {
  const locale = useLocale();
  const { occurredAt, direction, balance } = row.entry;
  return (
    <>
      {row.opensDay && <DayTitle at={occurredAt} />}
      <EntryLine
        {...row}
        title={locale.t(`entries.party.${direction}`)}
        caption={balanceInWords(locale, balance)}
      />
    </>
  );
}, isEqual);
