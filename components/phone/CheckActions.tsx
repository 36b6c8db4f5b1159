import type { ReactElement } from "react";
import { Button, Text } from "@/components/ui";
import type { CheckPhone } from "@/hooks/phone/useCheckPhone";
import { useLocale } from "@/hooks/shell/useLocale";
import { PLATFORM } from "@/lib/device/system-facts";
import type { TextKey } from "@/lib/i18n/resources";
import type { CheckName } from "@/lib/phone/outcome";

function Action({ words, ...button }: { words: TextKey; onPress(): void; testID: string }): ReactElement {
  const { t } = useLocale();
  return <Button small variant="tinted" className="mt-2 max-w-full" label={t(words)} {...button} />;
}

function AlarmActions({ alarm, startAlarm, answerAlarm }: CheckPhone): ReactElement {
  const { t } = useLocale();
  if (alarm?.secondsLeft !== undefined) {
    return (
      <>
        <Text
          size="title"
          weight="bold"
          tone="brand"
          className="w-full"
          role="timer"
          testID="alarm-countdown"
        >
          {t("phone.checks.alarm.seconds", { seconds: alarm.secondsLeft })}
        </Text>
        <Text size="small">{t(`phone.checks.alarm.meanwhile.${PLATFORM}`)}</Text>
      </>
    );
  }
  if (!alarm?.asks)
    return <Action words="phone.checks.alarm.start" onPress={startAlarm} testID="try-alarm" />;
  return (
    <>
      <Action words="phone.checks.alarm.yes" onPress={() => answerAlarm(true)} testID="alarm-rang" />
      <Action words="phone.checks.alarm.no" onPress={() => answerAlarm(false)} testID="alarm-silent" />
    </>
  );
}

/** What the owner can do about one check. */
export function CheckActions({ name, check }: { name: CheckName; check: CheckPhone }): ReactElement | null {
  const verdict = check.outcomes[name]?.verdict;
  if (!verdict) return null;
  if (name === "alarm") return <AlarmActions {...check} />;
  if (name === "pdf")
    return <Action words="phone.checks.pdf.show" onPress={check.showPdf} testID="show-pdf" />;
  if (verdict !== "failed") return null;
  if (name === "permissions")
    return <Action words="notes.allow" onPress={check.allowReminders} testID="allow-reminders" />;
  if (name === "battery")
    return <Action words="phone.openSettings" onPress={check.openSettings} testID="free-battery" />;
  return null;
}
