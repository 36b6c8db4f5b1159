import type { ReactElement } from "react";
import { Button, FailureNotice, Prompt, Text } from "@/components/ui";
import { useSaving } from "@/hooks/forms/useSaving";
import { useLocale } from "@/hooks/shell/useLocale";
import { countsInWords } from "@/lib/i18n/counts-words";
import type { SavedCopy } from "@/lib/snapshot/files";
import { dismissCopy, shareCopy, storeCopy } from "@/store/saved-copy";

export function SavedCopyDialog({ copy }: { copy: SavedCopy }): ReactElement {
  const { t } = useLocale();
  const { run, busy, failure } = useSaving();
  const { storeElsewhere } = copy.file;
  return (
    <Prompt
      title={t("storage.save.ready")}
      onDismiss={dismissCopy}
      buttons={<Button variant="plain" label={t("common.cancel")} onPress={dismissCopy} testID="cancel" />}
    >
      <Text tone="muted">{t("storage.save.where", { counts: countsInWords(t, copy.counts) })}</Text>
      {failure !== undefined && <FailureNotice failure={failure} />}
      <Button
        icon="share"
        label={t("storage.save.share")}
        disabled={busy}
        onPress={() => run(() => shareCopy(copy))}
        testID="share-copy"
      />
      <Button
        variant="tinted"
        icon={storeElsewhere ? "file-download" : "folder-open"}
        label={t(storeElsewhere ? "phone.saveToDownloads" : "storage.save.store")}
        disabled={busy}
        onPress={() => run(() => storeCopy(copy))}
        testID="store-copy"
      />
      {storeElsewhere && (
        <Button
          variant="tinted"
          icon="folder-open"
          label={t("phone.saveElsewhere")}
          disabled={busy}
          onPress={() => run(() => storeCopy(copy, storeElsewhere))}
          testID="store-copy-elsewhere"
        />
      )}
    </Prompt>
  );
}
