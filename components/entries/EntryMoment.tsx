import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { Chip, Labelled, MomentField } from "@/components/ui";
import type { EntryControl } from "@/hooks/entries/useEntryForm";
import { useLocale } from "@/hooks/shell/useLocale";
import { dayOf, onDay, shiftDay } from "@/lib/ledger/periods";
import { useCalendar } from "@/store/calendar";

export function EntryMoment({ control }: { control: EntryControl }): ReactElement {
  const { t } = useLocale();
  const { today } = useCalendar();
  const {
    field: { value, onChange },
    fieldState: { invalid },
  } = useController({ control, name: "occurredAt" });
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
          onChange={onChange}
          testID="entry-date"
        />
        <MomentField
          part="time"
          label={t("time.time")}
          value={value}
          onChange={onChange}
          testID="entry-time"
        />
      </View>
      <View className="flex-row flex-wrap gap-x-2">
        {shortcuts.map(({ name, day }) => (
          <Chip
            key={name}
            label={t(`time.period.${name}`)}
            selected={dayOf(value) === day}
            onPress={() => onChange(onDay(value, day))}
            testID={`entry-${name}`}
          />
        ))}
      </View>
    </Labelled>
  );
}
