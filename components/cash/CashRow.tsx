import isEqual from "fast-deep-equal";
import { memo, type ReactElement } from "react";
import { DrawerRow } from "@/components/counts/DrawerRow";
import {
  cardRow,
  DIRECTION_LOOKS,
  Disc,
  Initials,
  Money,
  Text,
  Touchable,
  View,
  type RowEdges,
} from "@/components/ui";
import { useEntryMarks } from "@/hooks/entries/useEntryMarks";
import { useStack } from "@/hooks/shell/routes";
import { useDayLabel } from "@/hooks/shell/useDayLabel";
import { useLocale } from "@/hooks/shell/useLocale";
import type { CashLine, ListedEntry } from "@/lib/db/entries";
import { movementInWords } from "@/lib/i18n/history-words";
import type { DayGrouped } from "@/lib/ledger/day-groups";
import { initialsOf } from "@/lib/ledger/initials";
import { isWaived } from "@/lib/ledger/modes";
import { FlowLine } from "./FlowLine";

function DayHeader({ occurredAt, day }: CashLine): ReactElement {
  const dayLabel = useDayLabel();
  return (
    <View
      className="flex-row flex-wrap items-baseline justify-between gap-x-2 px-1 pb-1 pt-2"
      testID="day-header"
    >
      <Text role="heading" size="small" weight="semibold">
        {dayLabel(occurredAt)}
      </Text>
      {day && <FlowLine flow={day} withNet />}
    </View>
  );
}

/** A party's entry starts with the way to that party. */
export function EntryRow({ entry, ...edges }: RowEdges & { entry: ListedEntry }): ReactElement {
  const locale = useLocale();
  const { t, time } = locale;
  const navigation = useStack();
  const { marks, future } = useEntryMarks(entry);
  const { partyId, partyName, direction, mode, note } = entry;
  const look = DIRECTION_LOOKS[direction];
  const movement = movementInWords(locale, entry);
  return (
    <View className={cardRow(edges)}>
      {partyId !== null && (
        <Touchable
          aria-label={`${t("cash.openParty", { name: partyName ?? "" })} (${initialsOf(partyName ?? "")})`}
          className="justify-center self-stretch px-3"
          onPress={() => navigation.navigate("PartyLedger", { partyId })}
          testID="entry-party"
        >
          <Initials name={partyName ?? ""} />
        </Touchable>
      )}
      <Touchable
        className={`flex-1 flex-row flex-wrap items-center justify-end gap-x-3 py-1.5 pr-3 ${partyId === null ? "pl-3" : ""}`}
        onPress={() => navigation.navigate("EntryForm", { entryId: entry.id })}
        testID="entry-row"
      >
        {partyId === null && <Disc small {...look} />}
        <View className="min-w-[45%] flex-1">
          <Text weight="semibold" numberOfLines={2}>
            {partyName ?? (note || movement)}
          </Text>
          <Text size="caption" tone={future ? "warn" : "muted"} numberOfLines={3}>
            {[time(entry.occurredAt), ...marks].join(" · ")}
            {partyId !== null && note !== "" && <Text size="caption">{` · ${note}`}</Text>}
          </Text>
        </View>
        <View className="max-w-full items-end">
          <Money amount={entry.amount} tone={isWaived(mode) ? "warn" : look.tone} />
          <Text size="caption" tone="muted" testID="entry-caption">
            {partyId === null || isWaived(mode) ? movement : `${movement} · ${t(`entries.mode.${mode}`)}`}
          </Text>
        </View>
      </Touchable>
    </View>
  );
}

/** A line of the book. In a range of several days, a day's newest stands under that day's header. */
export const CashRow = memo(function CashRow({
  entry: line,
  opensDay,
  closesDay,
  dated,
}: DayGrouped<CashLine> & { dated: boolean }): ReactElement {
  const edges = { first: opensDay, last: closesDay };
  return (
    <>
      {opensDay && dated && <DayHeader {...line} />}
      {"kind" in line ? <DrawerRow line={line} {...edges} /> : <EntryRow entry={line} {...edges} />}
    </>
  );
}, isEqual);
