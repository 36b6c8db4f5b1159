import type { ReactElement } from "react";
import { useLocale } from "@/hooks/shell/useLocale";
import {
  dayOf,
  NAMED_PERIODS,
  nameOfPeriod,
  stepPeriod,
  type Period,
  type PeriodName,
} from "@/lib/ledger/periods";
import { useCalendar } from "@/store/calendar";
import { Chip, ChipRow } from "./chip";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { MomentField } from "./moment-field";
import { View } from "./primitives";
import { Text } from "./text";

interface PeriodPickerProps {
  period: Period;
  onChange(period: Period): void;
}

const ARROWS = {
  earlier: { icon: "chevron-left", steps: -1 },
  later: { icon: "chevron-right", steps: 1 },
} as const;

export function PeriodPicker({ period, onChange }: PeriodPickerProps): ReactElement {
  const { t, span: spanInWords } = useLocale();
  const { today, starts, spanOf } = useCalendar();
  const chosen = nameOfPeriod(period, today, starts);
  const span = spanOf(period.unit === "all" ? NAMED_PERIODS.month : period);
  const first = dayOf(span.from);
  const last = dayOf(span.to - 1);
  const pickDates = (from: string, to: string): void => onChange({ unit: "dates", first: from, last: to });
  const arrow = (way: keyof typeof ARROWS): ReactElement | false =>
    period.unit !== "all" && (
      <IconButton
        bare
        repeats
        icon={ARROWS[way].icon}
        label={t(`time.${way}`)}
        onPress={() => onChange(stepPeriod(period, ARROWS[way].steps, today, starts))}
        testID={`period-${way}`}
      />
    );

  return (
    <View>
      <ChipRow label={t("time.dates")}>
        {(Object.keys(NAMED_PERIODS) as PeriodName[]).map((name) => (
          <Chip
            key={name}
            label={t(`time.period.${name}`)}
            selected={name === chosen}
            onPress={() => onChange(NAMED_PERIODS[name])}
            testID={`period-${name}`}
          />
        ))}
        <Chip
          icon="date-range"
          label={t("time.dates")}
          selected={period.unit === "dates"}
          onPress={() => pickDates(first, last)}
          testID="period-dates"
        />
      </ChipRow>
      <View className="min-h-12 flex-row items-center">
        {arrow("earlier")}
        <Text
          role="heading"
          aria-live="polite"
          size="small"
          weight="semibold"
          className="flex-1 text-center"
          testID="range-title"
        >
          {spanInWords(spanOf(period))}
        </Text>
        {arrow("later")}
      </View>
      {period.unit === "dates" && (
        // Moving one end past the other takes the other along.
        <View className="flex-row flex-wrap items-center gap-1 pb-2">
          <MomentField
            part="date"
            label={t("time.from")}
            value={span.from}
            onChange={(at) => pickDates(dayOf(at), at < span.to ? last : dayOf(at))}
            testID="period-from"
          />
          <Icon name="arrow-forward" size={16} />
          <MomentField
            part="date"
            label={t("time.to")}
            value={span.to - 1}
            onChange={(at) => pickDates(at >= span.from ? first : dayOf(at), dayOf(at))}
            testID="period-to"
          />
        </View>
      )}
    </View>
  );
}
