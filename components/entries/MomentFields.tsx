import type { ReactElement } from "react";
import { useController, type Control, type FieldPathByValue, type FieldValues } from "react-hook-form";
import { Chip, Labelled, MomentField, View } from "@/components/ui";
import { useLocale } from "@/hooks/shell/useLocale";
import { useMinute } from "@/hooks/shell/useMinute";
import type { ChosenTime } from "@/lib/db/entries";
import { dayOf, onDay, shiftDay } from "@/lib/ledger/periods";
import type { Instant } from "@/lib/ledger/types";
import { useCalendar } from "@/store/calendar";

interface MomentFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, ChosenTime>;
}

export function MomentFields<Values extends FieldValues, Output>(
  props: MomentFieldsProps<Values, Output>,
): ReactElement {
  const { t } = useLocale();
  const { today } = useCalendar();
  const now = useMinute();
  const { field, fieldState } = useController(props);
  const { at: picked, chosen }: ChosenTime = field.value;
  const value = { nothing: now, day: onDay(now, dayOf(picked)), time: picked }[chosen];
  const choose = (part: ChosenTime["chosen"], at: Instant): void =>
    field.onChange({ at, chosen: chosen === "time" ? chosen : part });
  const shortcuts = [
    { name: "today", day: today },
    { name: "yesterday", day: shiftDay(today, -1) },
  ] as const;

  return (
    <Labelled
      label={t("time.date")}
      error={fieldState.invalid ? t("rules.date") : undefined}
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
