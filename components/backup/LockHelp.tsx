import type { ReactElement } from "react";
import { Button, Prompt, Text } from "@/components/ui";
import { KEY_ONLY_RULES, LOCKED_RULES } from "@/constants/backup";
import { useLocale } from "@/hooks/shell/useLocale";

function Rules({ text }: { text: string }): ReactElement {
  return (
    <Text size="caption" className="rounded-xl bg-well p-3" selectable testID="rules">
      {text}
    </Text>
  );
}

export function LockHelp({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useLocale();
  return (
    <Prompt
      title={t("backup.lock.title")}
      onDismiss={onClose}
      buttons={<Button label={t("common.close")} onPress={onClose} testID="cancel" />}
    >
      <Text size="small">{t("backup.lock.withSecret")}</Text>
      <Rules text={LOCKED_RULES} />
      <Text size="small">{t("backup.lock.withoutSecret")}</Text>
      <Rules text={KEY_ONLY_RULES} />
    </Prompt>
  );
}
