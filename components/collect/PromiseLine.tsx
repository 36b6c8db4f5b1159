import type { ReactElement } from "react";
import { Text } from "@/components/ui";
import { useDayLabel } from "@/hooks/shell/useDayLabel";
import { useLocale } from "@/hooks/shell/useLocale";
import { promiseState } from "@/lib/ledger/dues";
import { unitSpan, type LocalDay } from "@/lib/ledger/periods";
import { useCalendar } from "@/store/calendar";

const TONES = { broken: "loss", due: "warn", coming: "brand" } as const;

export function PromiseLine({ day }: { day: LocalDay }): ReactElement {
  const { t } = useLocale();
  const dayLabel = useDayLabel();
  const state = promiseState(day, useCalendar().today);
  return (
    <Text size="caption" weight="semibold" tone={TONES[state]} testID="promise">
      {t(`collect.promise.${state}`, { day: dayLabel(unitSpan("day", day).from, "brief") })}
    </Text>
  );
}
