import type { ReactElement } from "react";
import { Button, Card, DIRECTION_LOOKS, Disc, Money, Text, View } from "@/components/ui";
import { useLocale } from "@/hooks/shell/useLocale";
import type { DeletedRecord } from "@/lib/db/changes";
import type { DrawerRecord } from "@/lib/db/counts";
import type { ListedEntry } from "@/lib/db/entries";
import type { Note } from "@/lib/db/notes";
import { movementInWords } from "@/lib/i18n/history-words";

function PartyFace({ party }: { party: Extract<DeletedRecord, { list: "parties" }> }): ReactElement {
  const { t } = useLocale();
  return (
    <>
      <Disc icon={party.type === "customer" ? "person" : "local-shipping"} tone="muted" />
      <View className="flex-1">
        <Text weight="semibold">{party.name}</Text>
        <Text size="small" tone="muted">
          {[t(`storage.deleted.${party.type}`), t("common.entryCount", { count: party.entryCount })].join(
            " · ",
          )}
        </Text>
      </View>
    </>
  );
}

function EntryFace({ entry }: { entry: ListedEntry }): ReactElement {
  const locale = useLocale();
  const look = DIRECTION_LOOKS[entry.direction];
  const movement = movementInWords(locale, entry);
  return (
    <>
      <Disc {...look} />
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text weight="semibold" className="max-w-full">
            {entry.partyName ?? movement}
          </Text>
          <Money amount={entry.amount} tone={look.tone} className="grow text-right" />
        </View>
        <Text size="small" tone="muted" numberOfLines={2}>
          {[entry.partyName !== null && movement, locale.day(entry.occurredAt), entry.note]
            .filter(Boolean)
            .join(" · ")}
        </Text>
      </View>
    </>
  );
}

function NoteFace({ note }: { note: Note }): ReactElement {
  const { t } = useLocale();
  return (
    <>
      <Disc icon="sticky-note-2" tone="muted" />
      <View className="flex-1">
        <Text weight="semibold">{note.title}</Text>
        <Text size="small" tone="muted" numberOfLines={2}>
          {[t("storage.deleted.note"), note.body].filter(Boolean).join(" · ")}
        </Text>
      </View>
    </>
  );
}

function DrawerFace({ record }: { record: DrawerRecord }): ReactElement {
  const { t, dayAndTime } = useLocale();
  return (
    <>
      <Disc icon="point-of-sale" tone="muted" />
      <View className="flex-1">
        <Text weight="semibold">{t(`drawer.kind.${record.kind}`)}</Text>
        <Text size="small" tone="muted">
          {dayAndTime(record.occurredAt)}
        </Text>
      </View>
      <Money amount={record.amount} />
    </>
  );
}

export function DeletedCard({
  record,
  onPutBack,
}: {
  record: DeletedRecord;
  onPutBack(): void;
}): ReactElement {
  const { t, day } = useLocale();
  return (
    <Card className="mb-3 p-0" testID="deleted-row">
      <View className="flex-row items-center gap-3 px-4 py-3">
        {record.list === "parties" && <PartyFace party={record} />}
        {record.list === "entries" && <EntryFace entry={record} />}
        {record.list === "notes" && <NoteFace note={record} />}
        {record.list === "drawer" && <DrawerFace record={record} />}
      </View>
      <View className="flex-row items-center border-t border-line pl-4">
        <Text size="caption" tone="muted" className="flex-1">
          {t("storage.deleted.on", { day: day(record.deletedAt) })}
        </Text>
        <Button
          small
          variant="plain"
          icon="undo"
          label={t("storage.deleted.putBack")}
          onPress={onPutBack}
          testID="put-back"
        />
      </View>
    </Card>
  );
}
