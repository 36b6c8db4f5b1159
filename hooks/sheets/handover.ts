import { create } from "zustand";
import type { SheetSource } from "@/lib/sheets/files/open";
import type { Choices } from "@/lib/sheets/guesses";
import { loadSheets } from "@/lib/sheets/load";
import type { Plan } from "@/lib/sheets/plan/plan";
import type { Watch } from "@/lib/snapshot/format";
import { useSettings } from "@/store/settings";
import { watchTask } from "@/store/task";

export type Sheets = Awaited<ReturnType<typeof loadSheets>>;

/** The import being previewed. It is far too large for a route's parameters. */
export const usePreviewed = create<{ plan: Plan | undefined; choices: Choices }>(() => ({
  plan: undefined,
  choices: {},
}));

export function forgetPreview(): void {
  usePreviewed.setState({ plan: undefined, choices: {} });
}

export async function preview(source: SheetSource, choices: Choices, watch: Watch = {}): Promise<void> {
  const { planImport, readBook } = await loadSheets();
  const plan = await planImport(
    source,
    choices,
    await readBook(useSettings.getState().currencySymbol),
    watch,
  );
  usePreviewed.setState({ plan, choices });
}

/** Reads what the owner brought, behind a dialog. Resolves to whether it was read to the end. */
export async function beginPreview(
  open: (sheets: Sheets, watch: Watch) => Promise<SheetSource> | SheetSource,
): Promise<boolean> {
  const finished = await watchTask("sheets.reading", async ({ signal, onProgress }) => {
    const half = (from: number): Watch => ({ signal, onProgress: (done) => onProgress?.(from + done / 2) });
    await preview(await open(await loadSheets(), half(0)), {}, half(0.5));
    return true;
  });
  return finished ?? false;
}
