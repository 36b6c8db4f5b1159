import { useLocale } from "@/hooks/shell/useLocale";
import { deliverWorkbook } from "@/lib/device/workbook";
import type { FinishedFile } from "@/lib/device/file-types";
import type { ReportJob } from "@/lib/reports/job";
import { loadSheets } from "@/lib/sheets/load";
import type { Watch } from "@/lib/snapshot/format";
import { useCalendar } from "@/store/calendar";
import { announce, announceFailure } from "@/store/feedback";
import { watchTask } from "@/store/task";
import type { Sheets } from "./handover";

/** Writes a workbook behind a dialog, and hands it to the share sheet or the browser. */
export function useWorkbooks(): { shareBook(): void; shareReport(job: ReportJob): void } {
  const locale = useLocale();
  const { spanOf } = useCalendar();

  async function share(write: (sheets: Sheets, watch: Watch) => Promise<FinishedFile>): Promise<void> {
    const file = await watchTask("sheets.export.writing", async (watch) => write(await loadSheets(), watch));
    const outcome = file && (await deliverWorkbook(file));
    if (file && (outcome === "stored" || outcome === "handedOver"))
      announce({ message: locale.t(`sheets.export.${outcome}`, { name: file.name }) });
  }

  return {
    shareBook: () => void share(({ writeBook }, watch) => writeBook(locale.t, watch)).catch(announceFailure),
    shareReport: (job) =>
      void share(({ writeReport }, watch) => writeReport(job, spanOf(job.period), locale, watch)).catch(
        announceFailure,
      ),
  };
}
