import { useLocale } from "@/hooks/shell/useLocale";
import { wasEdited, type Entry } from "@/lib/db/entries";
import { useCalendar } from "@/store/calendar";

/** What is said of an entry beside its time. */
export function useEntryMarks(entry: Entry): { marks: string[]; future: boolean } {
  const { t } = useLocale();
  const future = useCalendar(({ todaySpan }) => entry.occurredAt >= todaySpan.to);
  return {
    future,
    marks: [wasEdited(entry) ? t("entries.edited") : [], future ? t("entries.future") : []].flat(),
  };
}
