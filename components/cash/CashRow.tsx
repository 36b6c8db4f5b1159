import isEqual from "fast-deep-equal";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { EntryLine } from "@/components/entries/EntryLine";
import { DIRECTION_LOOKS, Disc, Icon, Text, Touchable } from "@/components/ui";
import { useStack } from "@/hooks/shell/routes";
import { useDayLabel } from "@/hooks/shell/useDayLabel";
import { useLocale } from "@/hooks/shell/useLocale";
import type { CashLine } from "@/lib/db/entries";
import type { DayGrouped } from "@/lib/ledger/day-groups";
import type { Direction } from "@/lib/ledger/types";
import { FlowLine } from "./FlowLine";

function DayHeader({ occurredAt, day }: CashLine): ReactElement {
  const dayLabel = useDayLabel();
  return (
    <View
      className="flex-row flex-wrap items-baseline justify-between gap-x-2 px-1 pb-1 pt-3"
      testID="day-header"
    >
      <Text role="heading" size="small" weight="semibold">
        {dayLabel(occurredAt)}
      </Text>
      {day && <FlowLine flow={day} withNet />}
    </View>
  );
}

function PartyLink({
  partyId,
  name,
  direction,
}: {
  partyId: string;
  name: string;
  direction: Direction;
}): ReactElement {
  const { t } = useLocale();
  const navigation = useStack();
  const { icon, tone } = DIRECTION_LOOKS[direction];
  return (
    <Touchable
      aria-label={t("cash.openParty", { name })}
      className="justify-center self-stretch px-3"
      onPress={() => navigation.navigate("PartyLedger", { partyId })}
      testID="entry-party"
    >
      <View>
        <Disc icon="person" />
        <View className="absolute -bottom-1 -right-1 rounded-full bg-card p-0.5">
          <Icon name={icon} tone={tone} size={14} />
        </View>
      </View>
    </Touchable>
  );
}

/** An entry, under its day's header if it is the day's newest. A party's entry starts with the way to that party. */
export const CashRow = memo(function CashRow({ row }: { row: DayGrouped<CashLine> }): ReactElement {
  const { t } = useLocale();
  const { partyId, partyName, direction } = row.entry;
  return (
    <>
      {row.opensDay && <DayHeader {...row.entry} />}
      <EntryLine
        {...row}
        title={partyName ?? t(`entries.cash.${direction}`)}
        caption={partyId === null ? "" : t(`entries.party.${direction}`)}
        leading={
          partyId !== null && <PartyLink partyId={partyId} name={partyName ?? ""} direction={direction} />
        }
      />
    </>
  );
}, isEqual);
