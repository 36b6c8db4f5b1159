import type { ReactElement } from "react";
import { Card, Disc, Text, View } from "@/components/ui";
import type { CheckPhone } from "@/hooks/phone/useCheckPhone";
import { useLocale } from "@/hooks/shell/useLocale";

const LOOKS = {
  running: { icon: "hourglass-empty", tone: "muted" },
  failed: { icon: "error-outline", tone: "loss" },
  alarmLeft: { icon: "check", tone: "brand" },
  passed: { icon: "verified", tone: "gain" },
} as const;

export function CheckTally({ outcomes, running }: Pick<CheckPhone, "outcomes" | "running">): ReactElement {
  const { t } = useLocale();
  const count = Object.values(outcomes).filter((outcome) => outcome?.verdict === "failed").length;
  const unfailing = outcomes.alarm?.verdict === "open" ? "alarmLeft" : "passed";
  const standing = running ? "running" : count > 0 ? "failed" : unfailing;
  return (
    <Card className="flex-row items-center gap-3 p-3">
      <Disc {...LOOKS[standing]} />
      <View className="flex-1">
        <Text role="heading" size="large" weight="semibold" aria-live="polite" testID={`phone-${standing}`}>
          {t(`phone.tally.${standing}`, { count })}
        </Text>
        <Text size="small" tone="muted">
          {t("phone.tally.scratch")}
        </Text>
      </View>
    </Card>
  );
}
