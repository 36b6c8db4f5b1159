import type { ReactElement } from "react";
import { Banner } from "@/components/ui";
import { usePreferences } from "@/hooks/settings/usePreferences";
import { useLocale } from "@/hooks/shell/useLocale";
import { DAY_MS } from "@/lib/db/figures";
import { useCalendar } from "@/store/calendar";

const STAYS_MS = 7 * DAY_MS;

/** For a week it shows even if it was dismissed, so putting the clock forward and back does not clear it. */
export function BypassNotice(): ReactElement | null {
  const { t, dayAndTime } = useLocale();
  const { bypass, change } = usePreferences();
  const { todaySpan } = useCalendar();
  if (!bypass) return null;
  const isOld = todaySpan.from >= bypass.at + STAYS_MS;
  if (isOld && bypass.dismissed) return null;
  const dismiss = (): void => change({ bypass: { ...bypass, dismissed: true } });
  return (
    <Banner
      title={t(`lock.bypass.${bypass.how}`, { when: dayAndTime(bypass.at) })}
      actions={[]}
      close={isOld ? { label: t("common.close"), onPress: dismiss, testID: "bypass-dismiss" } : undefined}
      testID="bypass-notice"
    />
  );
}
