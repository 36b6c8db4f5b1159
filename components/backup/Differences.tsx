import type { ReactElement } from "react";
import { Icon, Text, View } from "@/components/ui";
import { useLocale } from "@/hooks/shell/useLocale";
import { noveltiesInWords } from "@/lib/backup/novelty-words";
import type { Comparison } from "@/lib/db/changes";

const ICONS = { mine: "smartphone", theirs: "cloud-queue" } as const;

/** What only the phone has, and what only the backup has. */
export function Differences({ comparison }: { comparison: Comparison }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  return (
    <>
      {(["mine", "theirs"] as const).map((side) => {
        const lines = noveltiesInWords(locale, comparison[side]);
        return (
          <View key={side} className="gap-1 rounded-xl bg-well p-3" testID={`only-${side}`}>
            <View className="flex-row items-center gap-2">
              <Icon name={ICONS[side]} tone="brand" size={18} />
              <Text role="heading" size="small" weight="semibold" className="flex-1">
                {t(`backup.only.${side}`)}
              </Text>
            </View>
            {(lines.length > 0 ? lines : [t("backup.only.nothing")]).map((line, index) => (
              <Text key={index} size="small" className={index > 0 ? "border-t border-line pt-1" : ""}>
                {line}
              </Text>
            ))}
          </View>
        );
      })}
    </>
  );
}
