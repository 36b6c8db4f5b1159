import { useState, type ReactElement } from "react";
import { Button, Text, View } from "@/components/ui";
import { CONSOLE_URL } from "@/constants/backup";
import { useLocale } from "@/hooks/shell/useLocale";
import { openWebPage } from "@/lib/device/web-page";
import { announceFailure } from "@/store/feedback";

const STEPS = ["console", "project", "database", "url", "secret", "pin"] as const;

/** One step at a time, above the fields that it fills. */
export function SetupSteps(): ReactElement {
  const { t } = useLocale();
  const [index, setIndex] = useState(-1);
  const step = STEPS[index];
  if (!step) {
    return (
      <Button
        small
        variant="tinted"
        icon="help-outline"
        label={t("backup.steps.title")}
        onPress={() => setIndex(0)}
        testID="setup-steps"
      />
    );
  }
  return (
    <View className="gap-1 rounded-xl bg-well px-3 pt-3">
      <View aria-live="polite" className="gap-1">
        <Text role="heading" size="small" weight="semibold">
          {t("backup.steps.number", { number: index + 1, total: STEPS.length })}
        </Text>
        <Text size="small" selectable testID="setup-step">
          {t(`backup.steps.${step}`)}
        </Text>
      </View>
      <View className="flex-row flex-wrap justify-end">
        <Button
          small
          variant="plain"
          icon="open-in-new"
          className="mr-auto max-w-full px-0"
          label={t("backup.steps.open")}
          onPress={() => void openWebPage(CONSOLE_URL).catch(announceFailure)}
          testID="open-console"
        />
        <Button
          small
          variant="plain"
          className="px-2"
          label={t("common.back")}
          onPress={() => setIndex(index - 1)}
          testID="step-back"
        />
        <Button
          small
          variant="plain"
          className="px-2"
          label={t(index + 1 < STEPS.length ? "backup.steps.next" : "common.close")}
          onPress={() => setIndex(index + 1)}
          testID="step-next"
        />
      </View>
    </View>
  );
}
