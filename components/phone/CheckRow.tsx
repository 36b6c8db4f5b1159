import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { DetailButton, Disc, Text, View } from "@/components/ui";
import { useLocale } from "@/hooks/shell/useLocale";
import { usePalette } from "@/hooks/shell/usePalette";
import type { CheckName, CheckOutcome } from "@/lib/phone/outcome";

const LOOKS = {
  passed: { icon: "check", tone: "gain" },
  failed: { icon: "priority-high", tone: "loss" },
  limited: { icon: "info-outline", tone: "muted" },
  open: { icon: "alarm", tone: "brand" },
} as const;

interface CheckRowProps {
  name: CheckName;
  /** Absent while the check runs. */
  outcome: CheckOutcome | undefined;
  /** What the owner can do about it. */
  children?: ReactNode;
}

export function CheckRow({ name, outcome, children }: CheckRowProps): ReactElement {
  const { t } = useLocale();
  const palette = usePalette();
  return (
    <View className="flex-row gap-3 p-3" testID={`check-${name}-${outcome?.verdict ?? "running"}`}>
      {outcome ? (
        <Disc {...LOOKS[outcome.verdict]} />
      ) : (
        <View className="size-10 justify-center">
          <ActivityIndicator color={palette.muted} aria-hidden />
        </View>
      )}
      <View className="flex-1">
        <Text>{t(`phone.checks.${name}.name`)}</Text>
        <Text size="small" tone={outcome?.verdict === "failed" ? "loss" : "muted"}>
          {t(outcome?.words ?? "phone.checking")}
        </Text>
        <View className="flex-row flex-wrap items-end gap-x-2">
          {children}
          {outcome?.cause !== undefined && <DetailButton failure={outcome.cause} />}
        </View>
      </View>
    </View>
  );
}
