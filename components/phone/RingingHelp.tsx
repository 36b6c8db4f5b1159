import type { ReactElement } from "react";
import { Button, Card, SectionTitle, Text, View } from "@/components/ui";
import { useLocale } from "@/hooks/shell/useLocale";
import { PLATFORM } from "@/lib/device/system-facts";

const TOPICS = {
  android: ["battery", "recents", "xiaomi", "samsung", "others"],
  ios: ["focus", "silent"],
  web: ["browser"],
} as const;

/** What stops reminders where no app can see it. */
export function RingingHelp({ onOpenSettings }: { onOpenSettings(): void }): ReactElement {
  const { t } = useLocale();
  return (
    <View className="gap-2" testID="ringing-help">
      <SectionTitle title={t("phone.help.title")} />
      <Card className="gap-3">
        {TOPICS[PLATFORM].map((topic) => (
          <View key={topic}>
            <Text size="small" weight="semibold">
              {t(`phone.help.${topic}.title`)}
            </Text>
            <Text size="small" tone="muted">
              {t(`phone.help.${topic}.text`)}
            </Text>
          </View>
        ))}
        {PLATFORM !== "web" && (
          <Button
            variant="tinted"
            label={t("phone.openSettings")}
            onPress={onOpenSettings}
            testID="app-settings"
          />
        )}
      </Card>
    </View>
  );
}
