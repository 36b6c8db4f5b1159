import isEqual from "fast-deep-equal";
import { memo, type ReactElement } from "react";
import { cardRow, DIRECTION_LOOKS, Text, Touchable, View, type RowEdges } from "@/components/ui";
import { useEntryMarks } from "@/hooks/entries/useEntryMarks";
import { useStack } from "@/hooks/shell/routes";
import { useDayLabel } from "@/hooks/shell/useDayLabel";
import { useLocale } from "@/hooks/shell/useLocale";
import type { LedgerLine } from "@/lib/db/entries";
import { movementInWords } from "@/lib/i18n/history-words";
import { standingOf } from "@/lib/ledger/balance";
import { isWaived } from "@/lib/ledger/modes";
import { LedgerCell, NARROWEST_COLUMN } from "./LedgerCell";

interface LedgerRowProps extends RowEdges {
  entry: LedgerLine;
  /** Of Balance. Got ends where that begins, and Gave a column before. */
  columnWidth: number;
}

/** An entry as in a paper book. A save reads every row afresh, and only those that differ are drawn again. */
export const LedgerRow = memo(function LedgerRow({
  entry,
  columnWidth,
  ...edges
}: LedgerRowProps): ReactElement {
  const locale = useLocale();
  const { t, money, time } = locale;
  const navigation = useStack();
  const dayLabel = useDayLabel();
  const { marks, future } = useEntryMarks(entry);
  const { direction, mode, note, balance, occurredAt } = entry;
  const { tone } = DIRECTION_LOOKS[direction];
  const modeName = t(`entries.mode.${mode}`);
  const moment = t("time.dayAndTime", { day: dayLabel(occurredAt, "brief"), time: time(occurredAt) });

  return (
    <Touchable
      className={`flex-wrap justify-end px-3 py-1.5 ${cardRow(edges)}`}
      onPress={() => navigation.navigate("EntryForm", { entryId: entry.id })}
      testID="entry-row"
    >
      <View className="min-w-[30%] flex-1">
        <Text size="small" weight={note ? "semibold" : "regular"} numberOfLines={2}>
          {note || modeName}
        </Text>
        <Text size="caption" tone={future ? "warn" : "muted"}>
          {[moment, ...(note && mode === "online" ? [modeName] : []), ...marks].join(" · ")}
        </Text>
      </View>
      <View className="max-w-full flex-row flex-wrap justify-end">
        <LedgerCell
          figure={money(entry.amount)}
          word={movementInWords(locale, entry)}
          tone={isWaived(mode) ? "warn" : tone}
          style={{ marginRight: direction === "out" ? NARROWEST_COLUMN : 0 }}
        />
        <LedgerCell
          figure={balance === 0 ? "" : money(Math.abs(balance))}
          word={t(`parties.balanceOf.${standingOf(balance)}`, { amount: "" }).trim()}
          style={{ minWidth: columnWidth }}
          testID="entry-caption"
        />
      </View>
    </Touchable>
  );
}, isEqual);
