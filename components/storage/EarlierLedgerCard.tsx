import type { ReactElement } from "react";
import { Button, Card, Disc, IconButton, Text, View } from "@/components/ui";
import { useLocale } from "@/hooks/shell/useLocale";
import type { EarlierLedger } from "@/lib/db/files";
import { countsInWords, sizeInWords } from "@/lib/i18n/counts-words";

interface EarlierLedgerCardProps {
  ledger: EarlierLedger;
  onBringBack(): void;
  onDelete(): void;
}

export function EarlierLedgerCard({ ledger, onBringBack, onDelete }: EarlierLedgerCardProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { role, since, counts, bytes } = ledger;
  return (
    <Card className="p-0" testID="earlier-ledger">
      <View className="flex-row gap-3 px-4 py-3">
        <Disc icon="menu-book" tone={counts ? "brand" : "warn"} />
        <View className="flex-1">
          <Text weight="semibold">{locale.dayAndTime(since)}</Text>
          <Text size="small">{t(`storage.earlier.why.${role === "unseen" ? "found" : role}`)}</Text>
          <Text size="small" tone="muted">
            {`${counts ? countsInWords(t, counts) : t("storage.earlier.unreadable")} · ${sizeInWords(locale, bytes)}`}
          </Text>
        </View>
      </View>
      <View className="flex-row items-center justify-between border-t border-line pl-3">
        <IconButton
          bare
          icon="delete-outline"
          tone="loss"
          label={t("common.delete")}
          onPress={onDelete}
          testID="delete"
        />
        <Button
          small
          variant="plain"
          icon="history"
          className="shrink"
          label={t("storage.earlier.bringBack")}
          onPress={onBringBack}
          testID="bring-back"
        />
      </View>
    </Card>
  );
}
