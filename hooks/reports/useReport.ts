import { useEffect, useEffectEvent, useState } from "react";
import { useReading, type Answer } from "@/hooks/query/useReading";
import { useLocale } from "@/hooks/shell/useLocale";
import { read, readRevision } from "@/lib/db/core";
import { buildReport, type Printable } from "@/lib/reports/build";
import type { ReportJob } from "@/lib/reports/job";
import type { RowProgress } from "@/lib/reports/report";
import { useCalendar } from "@/store/calendar";

export interface LiveReport extends Answer<Printable> {
  progress: RowProgress | undefined;
  /** Takes the report away, when it turns out that it cannot be shown. */
  fail(failure: unknown): void;
}

type Outcome = Partial<Omit<LiveReport, "retry" | "fail">>;

/** Builds a report, and again when the ledger changes. One that is out of date is never handed out. */
export function useReport(job: ReportJob): LiveReport {
  const locale = useLocale();
  const span = useCalendar().spanOf(job.period);
  const revision = useReading({ key: ["revision"], tables: ["revision"], load: () => read(readRevision) });
  const [attempt, setAttempt] = useState(0);
  const [latest, setLatest] = useState<Outcome & { key?: string }>({});
  const ready = revision.data !== undefined;
  const key = JSON.stringify([job, span, locale.language, locale.currencySymbol, revision.data, attempt]);

  const build = useEffectEvent((signal: AbortSignal) => {
    function show(outcome: Outcome): void {
      if (!signal.aborted) setLatest({ key, ...outcome });
    }
    buildReport(job, { span, locale, signal, onProgress: (progress) => show({ progress }) }).then(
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

  const { data, failure, progress }: Outcome = latest.key === key ? latest : {};
  return {
    data,
    progress,
    failure: failure ?? revision.failure,
    fail: (cause) => setLatest({ key, failure: cause }),
    retry: ready ? () => setAttempt(attempt + 1) : revision.retry,
  };
}
