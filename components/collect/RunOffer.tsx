import type { ReactElement } from "react";
import { Banner } from "@/components/ui";
import { runReading } from "@/hooks/collect/useMessages";
import { useReading } from "@/hooks/query/useReading";
import { useStack } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import { chasing } from "@/lib/db/settings";
import { useCalendar } from "@/store/calendar";
import { announceFailure } from "@/store/feedback";

/** A run that was cut short today, as when the phone closed the app behind WhatsApp. */
export function RunOffer(): ReactElement | null {
  const { t } = useLocale();
  const navigation = useStack();
  const { data } = useReading(runReading(useCalendar().today), { unhurried: true });
  if (!data?.run?.reminded || data.left === 0) return null;
  return (
    <Banner
      title={t("collect.run.left", { count: data.left })}
      actions={[
        {
          label: t("common.draft.resume"),
          onPress: () => navigation.navigate("Message", {}),
          testID: "remind-resume",
        },
      ]}
      close={{
        label: t("common.close"),
        onPress: () => void chasing.save({ reminderRun: null }).catch(announceFailure),
        testID: "remind-end",
      }}
      testID="remind-offer"
    />
  );
}
