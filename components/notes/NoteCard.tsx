import type { ReactElement } from "react";
import { Card, Disc, Pill, Text, Touchable, View } from "@/components/ui";
import { useDayLabel } from "@/hooks/shell/useDayLabel";
import { useLocale } from "@/hooks/shell/useLocale";
import type { ListedNote } from "@/lib/db/notes";
import type { Instant } from "@/lib/ledger/types";
import { urgencyOf } from "@/lib/reminders/urgency";

const LOOKS = {
  overdue: { tone: "loss", icon: "notification-important" },
  open: { tone: "brand", icon: "notes" },
  done: { tone: "gain", icon: "check" },
} as const;

interface NoteCardProps {
  note: ListedNote;
  now: Instant;
  onOpen(noteId: string): void;
}

export function NoteCard({ note, now, onOpen }: NoteCardProps): ReactElement {
  const { t, time } = useLocale();
  const dayLabel = useDayLabel();
  const { state, at } = urgencyOf(note, now);
  const { tone, icon } = LOOKS[state];
  const ticked = note.items.filter(({ done }) => done).length;
  const details = [
    at !== undefined && t("time.dayAndTime", { day: dayLabel(at), time: time(at) }),
    at !== undefined && note.repeat !== "none" && t(`notes.repeat.${note.repeat}`),
    note.items.length > 0 && t("notes.checklist.progress", { ticked, total: note.items.length }),
  ].filter(Boolean);
  return (
    <Touchable className="mt-3" onPress={() => onOpen(note.id)} testID="note-row">
      <Card className="flex-row gap-3">
        <Disc tone={tone} icon={state === "open" && at !== undefined ? "alarm" : icon} />
        <View className="flex-1 gap-1">
          <Text weight="semibold" tone={state === "done" ? "muted" : "ink"} numberOfLines={2}>
            {note.title}
          </Text>
          {note.body !== "" && (
            <Text size="small" tone="muted" numberOfLines={2}>
              {note.body}
            </Text>
          )}
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Pill tone={tone} label={t(`notes.status.${state}`)} />
            <Text size="caption" tone="muted" className="shrink">
              {details.join(" · ")}
            </Text>
          </View>
        </View>
      </Card>
    </Touchable>
  );
}
