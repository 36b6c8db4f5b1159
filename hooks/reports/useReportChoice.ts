import { useState } from "react";
import { useParty } from "@/hooks/parties/useParty";
import { useStack } from "@/hooks/shell/routes";
import type { Party } from "@/lib/db/parties";
import type { Period } from "@/lib/ledger/periods";
import { duesJob, kindsOf, type ReportJob, type ReportKind, type ReportScope } from "@/lib/reports/job";
import { useReportPeriod } from "@/store/report-period";

interface Choices {
  scope: ReportScope;
  kind: ReportKind;
  period: Period;
  party: Party | undefined;
}

export interface ReportChoice extends Choices {
  choose(changes: Partial<Choices>): void;
  /** It and `generate` are absent while a statement has no party. */
  job?: ReportJob;
  generate?(): void;
}

const AT_FIRST: Omit<Choices, "period"> = {
  scope: "customer",
  kind: "history",
  party: undefined,
};

/** The chosen party as it is now: it may have been renamed, or deleted, on another screen. */
function useCurrent(chosen: Party | undefined): Party | undefined {
  const current = useParty(chosen?.id ?? null);
  const party = current === undefined ? chosen : current;
  return party?.deletedAt === null ? party : undefined;
}

export function useReportChoice(): ReportChoice {
  const navigation = useStack();
  const [choices, setChoices] = useState(AT_FIRST);
  const { scope } = choices;
  const { period } = useReportPeriod();
  const current = useCurrent(choices.party);
  const party = current?.type === scope ? current : undefined;
  const kind = kindsOf(scope).includes(choices.kind) ? choices.kind : "history";
  const job: ReportJob | undefined =
    kind === "statement"
      ? party && { kind, partyId: party.id, period }
      : kind !== "dues"
        ? { kind, scope, period }
        : scope === "cash"
          ? undefined
          : duesJob(scope);

  return {
    scope,
    kind,
    period,
    party,
    job,
    choose({ period: chosen = period, ...changes }) {
      useReportPeriod.setState({ period: chosen });
      setChoices({ ...choices, ...changes });
    },
    generate: job && (() => navigation.navigate("ReportPreview", { job, fromTab: true })),
  };
}
