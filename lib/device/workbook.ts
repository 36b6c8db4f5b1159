import { downloads } from "./downloads";
import type { FinishedFile, StoreOutcome } from "./file-types";

export const WORKBOOK_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

/** Opens the share sheet. Where there is none, or no app takes a workbook, it saves the file. */
export async function deliverWorkbook(file: FinishedFile): Promise<"shared" | StoreOutcome> {
  if (!file.share || (downloads && !(await downloads.hasShareTarget(WORKBOOK_TYPE)))) return file.store();
  await file.share();
  return "shared";
}
