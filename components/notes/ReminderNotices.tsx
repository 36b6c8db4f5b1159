import type { ReactElement } from "react";
import { Button, Notice, View } from "@/components/ui";
import { useReminderPermissions } from "@/hooks/notes/useReminderPermissions";
import { useLocale } from "@/hooks/shell/useLocale";
import { deviceAlarms } from "@/lib/reminders/alarms";

/** Says what would keep a reminder from ringing. Permissions come one at a time, the gravest first. */
export function ReminderNotices(): ReactElement | null {
  const { t } = useLocale();
  const { missing, allow } = useReminderPermissions();
  const [permission] = missing;
  if (deviceAlarms.ringsWhenClosed && !permission) return null;
  return (
    <View className="pt-3">
      {permission ? (
        <Notice tone="warn" message={t(`notes.missing.${permission}`)} testID={`missing-${permission}`}>
          <Button
            small
            variant="plain"
            label={t("notes.allow")}
            className="self-end"
            onPress={() => allow(permission)}
            testID="allow-reminders"
          />
        </Notice>
      ) : (
        <Notice message={t("notes.onlyWhileOpen")} testID="only-while-open" />
      )}
    </View>
  );
}
