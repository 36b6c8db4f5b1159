import type { ReactElement } from "react";
import { Pressable } from "react-native";
import { Text, View } from "@/components/ui";
import { useLocale } from "@/hooks/shell/useLocale";
import type { ChartBars } from "@/lib/db/entries";
import type { Locale } from "@/lib/i18n/locale";
import { holds, type CalendarUnit, type Span } from "@/lib/ledger/periods";
import type { Minor } from "@/lib/ledger/types";
import { useCalendar } from "@/store/calendar";

const TALLEST = 40;
/** So that a small amount beside a large one does not look like nothing. */
const SHORTEST = 2;
/** With more bars than this, a label takes the width of two. */
const MOST_LABELS = 7;

function barLabel(locale: Locale, unit: CalendarUnit, { from, to }: Span, count: number): string {
  const date = (at: number): string => locale.digits(String(new Date(at).getDate()));
  if (unit === "year") return locale.year(from);
  if (unit === "month") return locale.shortMonth(from);
  if (unit === "day") return count === 7 ? locale.weekday(from) : date(from);
  if (count > 6 || date(from) === date(to - 1)) return locale.dayInYear(from);
  return `${date(from)}–${date(to - 1)}`;
}

/** In and out side by side for each part of the range. Each pair is a button that reads out its figures. */
export function CashChart({ unit, bars, onPick }: ChartBars & { onPick(span: Span): void }): ReactElement {
  const locale = useLocale();
  const { t, money } = locale;
  const { todaySpan } = useCalendar();
  const largest = Math.max(...bars.flatMap(({ totalIn, totalOut }) => [totalIn, totalOut]));
  const sized = (amount: Minor): { height: number } => ({
    height: amount === 0 ? 0 : Math.max(SHORTEST, (amount / largest) * TALLEST),
  });
  const labelEvery = Math.ceil(bars.length / MOST_LABELS);
  return (
    <View role="group" aria-label={t(`cash.chart.${unit}`)} className="flex-row px-1" testID="chart">
      {bars.map((bar, index) => {
        const now = holds(bar, todaySpan.from);
        const label = index % labelEvery === 0 && barLabel(locale, unit, bar, bars.length);
        return (
          <View key={index} className="flex-1 items-center">
            <Pressable
              role="button"
              aria-label={t("cash.chart.bar", {
                span: locale.span(bar),
                in: money(bar.totalIn),
                out: money(bar.totalOut),
              })}
              className="h-12 flex-row items-end justify-center gap-0.5 self-stretch border-b border-line active:opacity-60"
              onPress={() => onPick(bar)}
              testID="chart-bar"
            >
              <View className="w-1/3 max-w-4 rounded-t-sm bg-gain" style={sized(bar.totalIn)} />
              <View className="w-1/3 max-w-4 rounded-t-sm bg-loss" style={sized(bar.totalOut)} />
            </Pressable>
            {label && (
              <View className="w-14" aria-hidden>
                <Text
                  size="caption"
                  tone={now ? "brand" : "muted"}
                  weight={now ? "semibold" : "regular"}
                  className="text-center"
                  maxFontSizeMultiplier={1.2}
                >
                  {label}
                </Text>
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}
