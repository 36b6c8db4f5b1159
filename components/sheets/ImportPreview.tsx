import { useState, type ReactElement } from "react";
import { Button, IconButton, Page, Progress, Scroller, Text } from "@/components/ui";
import { useImport } from "@/hooks/sheets/useImport";
import { useLocale } from "@/hooks/shell/useLocale";
import type { Plan } from "@/lib/sheets/plan/plan";
import { ChangeDialog } from "./ChangeDialog";
import type { Changeable } from "./import-words";
import { PlanGuesses } from "./PlanGuesses";
import { PlanRows } from "./PlanRows";
import { PlanSummary } from "./PlanSummary";
import { QuestionCard } from "./QuestionCard";

interface ImportPreviewProps {
  plan: Plan;
  onDone(): Promise<void>;
  onEdit?(): void;
}

export function ImportPreview({ plan, onDone, onEdit }: ImportPreviewProps): ReactElement {
  const { t } = useLocale();
  const { question, working, failure, choose, confirm } = useImport(plan, onDone);
  const [changing, setChanging] = useState<Changeable>();
  const { source, outcome } = plan;
  return (
    <Page
      kind="page"
      title={t("sheets.preview")}
      subtitle={source.kind === "file" ? source.name : t(`sheets.source.${source.kind}`)}
      actions={
        onEdit && (
          <IconButton icon="edit" label={t("sheets.paste.edit")} onPress={onEdit} testID="import-edit" />
        )
      }
      failure={failure}
      footer={
        question || outcome === "unreadable" ? (
          <Text size="small" tone="muted" className="flex-1 py-3 text-center">
            {t(question ? "sheets.answerFirst" : "sheets.nothingYet")}
          </Text>
        ) : (
          <Button
            className="flex-1"
            label={t(outcome === "adds" ? "sheets.confirm" : "common.close")}
            busy={working}
            onPress={confirm}
            testID="confirm"
          />
        )
      }
    >
      {/* A new question starts the page again from its top. */}
      <Scroller key={question?.key}>
        {question &&
          (working ? (
            <Progress label={t("sheets.reading")} />
          ) : (
            <QuestionCard guess={question} choose={choose} />
          ))}
        <PlanSummary plan={plan} />
        <PlanRows plan={plan} onChange={setChanging} />
        <PlanGuesses plan={plan} choose={choose} onChange={setChanging} />
      </Scroller>
      {changing && (
        <ChangeDialog changing={changing} choose={choose} onClose={() => setChanging(undefined)} />
      )}
    </Page>
  );
}
