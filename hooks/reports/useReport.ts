import { useEffect, useEffectEvent, useState } from "react";
import { useReading, type Answer } from "@/hooks/query/useReading";
import { useLocale } from "@/hooks/shell/useLocale";
import { read, readRevision } from "@/lib/db/core";
import { localeFor } from "@/lib/i18n/locale";
import { Refusal } from "@/lib/ledger/refusal";
import { buildReport, ROWS_A_PART, type Part, type ReportFile } from "@/lib/reports/build";
import type { ReportJob } from "@/lib/reports/job";
import type { Watch } from "@/lib/snapshot/format";
import { useCalendar } from "@/store/calendar";

/** About three pages. */
const PREVIEW_ROWS = 100;

export interface LiveReport extends Answer<ReportFile> {
  part: Part;
  choosePart(index: number): void;
  /** The part with every row. */
  buildWhole(watch: Watch): Promise<ReportFile>;
  /** Takes the report away, when it turns out that it cannot be shown. */
  fail(failure: unknown): void;
}

type Outcome = Partial<Pick<LiveReport, "data" | "failure">>;

/** Builds a report's first pages, and again when the ledger changes. One that is out of date is never handed out. */
export function useReport(job: ReportJob): LiveReport {
  // The owner has asked for this page, so the privacy eye does not mask it.
  const locale = localeFor(useLocale());
  const span = useCalendar().spanOf(job.period);
  const revision = useReading({ key: ["revision"], tables: ["revision"], load: () => read(readRevision) });
  const [attempt, setAttempt] = useState(0);
  const [latest, setLatest] = useState<Outcome & { key?: string }>({});
  const [chosen, setChosen] = useState<Part & { job: ReportJob }>();
  const part = chosen?.job === job ? chosen : { index: 0, size: ROWS_A_PART };
  const ready = revision.data !== undefined;
  const key = JSON.stringify([
    job,
    span,
    part,
    locale.language,
    locale.currencySymbol,
    revision.data,
    attempt,
  ]);

  const build = useEffectEvent((signal: AbortSignal) => {
    function show(outcome: Outcome): void {
      if (!signal.aborted) setLatest({ key, ...outcome });
    }
    buildReport(job, { span, locale, signal, part, firstRows: PREVIEW_ROWS }).then(
      (data) => show({ data }),
      (failure: unknown) => show({ failure }),
    );
  });

  useEffect(() => {
    if (!ready) return;
    const building = new AbortController();
    build(building.signal);
    return () => {
      building.abort();
      setLatest({});
    };
  }, [key, ready]);

  const { data, failure }: Outcome = latest.key === key ? latest : {};

  function cutFiner(cause: unknown): never {
    if (data && cause instanceof Refusal && cause.key === "reports.tooMuchText") {
      setChosen({ job, index: 0, size: Math.ceil(data.rowCount / 2) });
    }
    throw cause;
  }

  return {
    data,
    failure: failure ?? revision.failure,
    part,
    choosePart: (index) => setChosen({ ...part, job, index }),
    buildWhole: (watch) => buildReport(job, { span, locale, part, ...watch }).catch(cutFiner),
    fail: (cause) => setLatest({ key, failure: cause }),
    retry: ready ? () => setAttempt(attempt + 1) : revision.retry,
  };
}
