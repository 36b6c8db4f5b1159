import { useIsFocused } from "@react-navigation/native";
import { useReading, type Answer } from "@/hooks/query/useReading";
import { read } from "@/lib/db/core";
import type { ReportJob } from "@/lib/reports/job";
import { jobTotals, type JobTotals } from "@/lib/reports/totals";
import { useCalendar } from "@/store/calendar";

/** Out of view it reads nothing, so that adding up every party never holds up a save. */
export function useReportTotals(job: ReportJob): Answer<JobTotals | null> {
  const wanted = useIsFocused() ? job : undefined;
  const span = useCalendar().spanOf(job.period);
  return useReading({
    key: ["report totals", wanted, span],
    tables: ["parties", "entries"],
    load: async () => (wanted ? read((sql) => jobTotals(sql, wanted, span)) : null),
  });
}
