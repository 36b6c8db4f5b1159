import { useRef, useState } from "react";
import { useSaving, type Saving } from "@/hooks/forms/useSaving";
import { useLocale } from "@/hooks/shell/useLocale";
import { preparePdf, savePdf, sharePdf, type Delivery } from "@/lib/device/pdf";
import { Refusal } from "@/lib/ledger/refusal";
import type { Printable, ReportFile } from "@/lib/reports/build";
import type { ReportJob } from "@/lib/reports/job";
import { announce } from "@/store/feedback";
import { watchTask } from "@/store/task";
import { useReport, type LiveReport } from "./useReport";

export interface ReportPreview extends Omit<Saving, "run"> {
  report: LiveReport;
  /** Whether the report is on screen, and so can be shared. */
  shown: boolean;
  onShown(): void;
  onLost(): void;
  share(): void;
  save(): void;
}

type Send = (printable: Printable) => Promise<Delivery>;

/** A print dialog or a save can be over, as far as we can tell, before a double tap's second half lands. */
const SAME_TAP_MS = 1000;

/** How much of the bar the reading fills. The rest waits for the printer, which tells nothing. */
const READING_SHARE = 0.8;
const wholeFiles = new WeakMap<Printable, Printable>();

/** Resolves to undefined if the owner cancels. */
async function wholeFileOf(preview: ReportFile, { buildWhole }: LiveReport): Promise<Printable | undefined> {
  if (preview.unshown === 0) return preview;
  return (
    wholeFiles.get(preview) ??
    watchTask("reports.printing", async ({ signal, onProgress }) => {
      const whole = await buildWhole({ signal, onProgress: (share) => onProgress?.(share * READING_SHARE) });
      await new Promise((resolve, reject) => {
        signal?.addEventListener("abort", reject);
        if (signal?.aborted) reject();
        else preparePdf(whole).then(resolve, reject);
      });
      wholeFiles.set(preview, whole);
      return whole;
    })
  );
}

export function useReportPreview(job: ReportJob): ReportPreview {
  const { t } = useLocale();
  const report = useReport(job);
  const { run, ...saving } = useSaving();
  const [onScreen, setOnScreen] = useState<Printable>();
  const printable = report.data;
  const lastSent = useRef<{ send: Send; printable: Printable; at: number }>(undefined);

  function deliver(send: Send): void {
    if (!printable) return;
    run(async () => {
      const [last, at] = [lastSent.current, Date.now()];
      if (last?.send === send && last.printable === printable && Math.abs(at - last.at) < SAME_TAP_MS) return;
      const whole = await wholeFileOf(printable, report);
      if (!whole) return;
      const delivery = await send(whole);
      lastSent.current = { send, printable, at };
      if (delivery !== "asked") announce({ message: t(`reports.saved.${delivery}`) });
    });
  }

  return {
    ...saving,
    report,
    shown: printable !== undefined && printable === onScreen,
    onShown: () => setOnScreen(printable),
    onLost: () => report.fail(new Refusal("reports.previewLost")),
    share: () => deliver(sharePdf),
    save: () => deliver(savePdf),
  };
}
