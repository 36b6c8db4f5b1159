import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { DIRECTION_LOOKS, Disc, Money, Text, Touchable } from "@/components/ui";
import { useStack } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import type { Entry } from "@/lib/db/entries";
import type { DayGrouped } from "@/lib/ledger/day-groups";
import { useCalendar } from "@/store/calendar";

interface EntryLineProps extends DayGrouped<Entry> {
  title: string;
  /** Under the amount. */
  caption: string;
  /** A control of its own at the start of the row, in place of the arrow. */
  leading?: ReactNode;
}

/** One entry in a day's card. It opens the entry. */
export function EntryLine({
  entry,
  opensDay,
  closesDay,
  title,
  caption,
  leading,
}: EntryLineProps): ReactElement {
  const { t, time } = useLocale();
  const navigation = useStack();
  const future = useCalendar(({ todaySpan }) => entry.occurredAt >= todaySpan.to);
  const look = DIRECTION_LOOKS[entry.direction];
  const marks = [
    time(entry.occurredAt),
    entry.updatedAt > entry.createdAt && t("entries.edited"),
    future && t("entries.future"),
  ];
  return (
    <View
      className={`flex-row items-center border-x border-t border-line bg-card ${opensDay ? "rounded-t-2xl" : ""} ${
        closesDay ? "rounded-b-2xl border-b" : ""
      }`}
    >
      {leading}
      <Touchable
        className={`flex-1 flex-row items-center gap-3 py-2 pr-3 ${leading ? "" : "pl-3"}`}
        onPress={() => navigation.navigate("EntryForm", { entryId: entry.id })}
        testID="entry-row"
      >
        {!leading && <Disc {...look} />}
        <View className="flex-1">
          <View className="flex-row flex-wrap justify-between gap-x-2">
            <Text weight="semibold" numberOfLines={2} className="max-w-full">
              {title}
            </Text>
            <Money amount={entry.amount} tone={look.tone} className="grow text-right" />
          </View>
          {entry.note !== "" && (
            <Text size="small" numberOfLines={2}>
              {entry.note}
            </Text>
          )}
          <View className="flex-row flex-wrap justify-between gap-x-2">
            <Text size="caption" tone={future ? "warn" : "muted"} className="max-w-full">
              {marks.filter(Boolean).join(" · ")}
            </Text>
            <Text size="caption" tone="muted" className="max-w-full grow text-right" testID="entry-caption">
              {caption}
            </Text>
          </View>
        </View>
      </Touchable>
    </View>
  );
}
