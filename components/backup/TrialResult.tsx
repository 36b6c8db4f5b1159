import type { ReactElement } from "react";
import { Button, Notice, Prompt, Text, type Tone } from "@/components/ui";
import { useLocale } from "@/hooks/shell/useLocale";
import type { Trial } from "@/lib/backup/trial";
import { countsInWords } from "@/lib/i18n/counts-words";
import { describeFailure } from "@/lib/i18n/translator";
import { Differences } from "./Differences";

const TONES: Record<Trial["verdict"], Tone> = {
  same: "gain",
  behind: "warn",
  different: "warn",
  altered: "loss",
  damaged: "loss",
  missing: "loss",
};

export function TrialResult({ trial, onClose }: { trial: Trial; onClose(): void }): ReactElement {
  const { t, dayAndTime } = useLocale();
  return (
    <Prompt
      title={t("backup.trial.title")}
      onDismiss={onClose}
      buttons={<Button label={t("common.close")} onPress={onClose} testID="cancel" />}
    >
      <Notice tone={TONES[trial.verdict]} message={t(`backup.trial.${trial.verdict}`)} testID="verdict" />
      <Text size="small" tone="muted" testID="question">
        {trial.verdict === "missing" && t("backup.problem.notFound")}
        {trial.verdict === "damaged" && describeFailure(t, trial.cause)}
        {"counts" in trial &&
          t("backup.found.remote", {
            when: dayAndTime(trial.exportedAt),
            remote: countsInWords(t, trial.counts),
          })}
      </Text>
      {"comparison" in trial && trial.verdict !== "same" && <Differences comparison={trial.comparison} />}
    </Prompt>
  );
}
