import type { ReactElement } from "react";
import { Button, Progress, Prompt } from "@/components/ui";
import { useLocale } from "@/hooks/shell/useLocale";
import type { Task } from "@/store/task";

export function TaskDialog({ title, done, cancel }: Task): ReactElement {
  const { t } = useLocale();
  return (
    <Prompt
      title={t(title)}
      buttons={
        cancel && <Button variant="plain" label={t("common.cancel")} onPress={cancel} testID="cancel-task" />
      }
    >
      <Progress
        done={done}
        label={
          done === undefined
            ? t("storage.wait")
            : t("storage.percentDone", { percent: Math.round(done * 100) })
        }
      />
    </Prompt>
  );
}
