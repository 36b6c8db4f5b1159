import type { ReactElement } from "react";
import { IconButton, Text, View } from "@/components/ui";
import type { LiveReport } from "@/hooks/reports/useReport";
import { useLocale } from "@/hooks/shell/useLocale";

/** For a report that is too long for one file. */
export function PartPicker({
  report: { data, part, choosePart },
}: {
  report: LiveReport;
}): ReactElement | null {
  const { t } = useLocale();
  const total = data?.partCount ?? part.index + 1;
  if (total === 1) return null;
  const step = (by: number): void => data && choosePart((part.index + by + total) % total);
  return (
    <View className="flex-row items-center border-b border-line bg-brand-tint px-4">
      <IconButton
        bare
        icon="chevron-left"
        label={t("reports.earlierPart")}
        onPress={() => step(-1)}
        testID="part-earlier"
      />
      <Text
        size="small"
        weight="semibold"
        tone="brand"
        aria-live="polite"
        className="flex-1 text-center"
        testID="report-part"
      >
        {data && t("reports.part", { place: part.index + 1, total })}
      </Text>
      <IconButton
        bare
        icon="chevron-right"
        label={t("reports.laterPart")}
        onPress={() => step(1)}
        testID="part-later"
      />
    </View>
  );
}
