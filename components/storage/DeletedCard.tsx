import type { ReactElement } from "react";
import { View } from "react-native";
import { Button, Card, DIRECTION_LOOKS, Disc, Money, Text } from "@/components/ui";
import { useLocale } from "@/hooks/shell/useLocale";
import type { DeletedEntry, DeletedParty, DeletedRecord } from "@/lib/db/changes";

function PartyFace({ party }: { party: DeletedParty }): ReactElement {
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

function EntryFace({ entry }: { entry: DeletedEntry }): ReactElement {
  const { t, day } = useLocale();
  const look = DIRECTION_LOOKS[entry.direction];
  const movement = t(`entries.${entry.name === null ? "cash" : "party"}.${entry.direction}`);
  return (
    <>
      <Disc {...look} />
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text weight="semibold" className="max-w-full">
            {entry.name ?? movement}
          </Text>
          <Money amount={entry.amount} tone={look.tone} className="grow text-right" />
        </View>
        <Text size="small" tone="muted" numberOfLines={2}>
          {[entry.name !== null && movement, day(entry.occurredAt), entry.note].filter(Boolean).join(" · ")}
        </Text>
      </View>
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
        {record.kind === "party" ? <PartyFace party={record} /> : <EntryFace entry={record} />}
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
