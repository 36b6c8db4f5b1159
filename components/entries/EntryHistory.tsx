import type { ReactElement } from "react";
import { Button, Icon, Text, View } from "@/components/ui";
import { useLocale } from "@/hooks/shell/useLocale";
import { wasEdited, type Entry, type ListedEntry, type WithEdits } from "@/lib/db/entries";
import { editInWords } from "@/lib/i18n/history-words";

interface EntryHistoryProps {
  entry: WithEdits<Entry>;
  onGoBack(version: ListedEntry): void;
}

/** What an edited entry was before each change, latest first. */
export function EntryHistory({ entry, onGoBack }: EntryHistoryProps): ReactElement | null {
  const locale = useLocale();
  const { t } = locale;
  if (!wasEdited(entry)) return null;
  return (
    <View role="group" aria-label={t("history.title")} className="rounded-xl bg-well" testID="entry-history">
      {entry.edits.length === 0 && (
        <Text size="small" tone="muted" className="p-3">
          {t("history.notKept", { when: locale.dayAndTime(entry.updatedAt) })}
        </Text>
      )}
      {entry.edits.map((edit, place) => (
        <View
          key={edit.id}
          className={`flex-row items-center gap-2 border-line pl-3 ${place > 0 ? "border-t" : ""}`}
        >
          <Icon name="history" size={18} />
          <Text size="small" className="flex-1 py-1">
            {editInWords(locale, edit)}
          </Text>
          <Button
            small
            variant="plain"
            className="max-w-[40%] px-3"
            label={t("history.goBack.confirm")}
            onPress={() => onGoBack(edit.was)}
            testID="go-back-to"
          />
        </View>
      ))}
    </View>
  );
}
