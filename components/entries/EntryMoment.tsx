import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { Chip, Labelled, MomentField } from "@/components/ui";
import type { EntryControl, EntryInput } from "@/hooks/entries/entry-input";
import { useLocale } from "@/hooks/shell/useLocale";
import { useMinute } from "@/hooks/shell/useMinute";
import { dayOf, onDay, shiftDay } from "@/lib/ledger/periods";
import type { Instant } from "@/lib/ledger/types";
import { useCalendar } from "@/store/calendar";

export function EntryMoment({ control }: { control: EntryControl }): ReactElement {
  const { t } = useLocale();
  const { today } = useCalendar();
  const now = useMinute();
  const moment = useController({ control, name: "occurredAt" });
  const chosen = useController({ control, name: "chosen" }).field;
  const { invalid } = moment.fieldState;
  const picked = moment.field.value;
  const value = { nothing: now, day: onDay(now, dayOf(picked)), time: picked }[chosen.value];

  function choose(part: EntryInput["chosen"], at: Instant): void {
    moment.field.onChange(at);
    if (chosen.value !== "time") chosen.onChange(part);
  }

  const shortcuts = [
    { name: "today", day: today },
    { name: "yesterday", day: shiftDay(today, -1) },
  ] as const;
  return (
    <Labelled
      label={t("time.date")}
      error={invalid ? t("rules.date") : undefined}
      hint={dayOf(value) > today ? t("entries.futureHint") : undefined}
    >
      <View className="flex-row flex-wrap gap-2">
        <MomentField
          part="date"
          label={t("time.date")}
          value={value}
          onChange={(at) => choose("day", at)}
          testID="entry-date"
        />
        <MomentField
          part="time"
          label={t("time.time")}
          value={value}
          onChange={(at) => choose("time", at)}
          testID="entry-time"
        />
      </View>
      <View className="flex-row flex-wrap gap-x-2">
        {shortcuts.map(({ name, day }) => (
          <Chip
            key={name}
            label={t(`time.period.${name}`)}
            selected={dayOf(value) === day}
            onPress={() => choose(day === today ? "nothing" : "day", onDay(value, day))}
            testID={`entry-${name}`}
          />
        ))}
      </View>
    </Labelled>
  );
}
