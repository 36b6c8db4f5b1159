import type { ReactElement } from "react";
import { MenuGroup, MenuItem } from "@/components/ui";
import { useStack } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import { useLastCopy } from "@/hooks/storage/useLastCopy";
import { useOpenCopy } from "@/hooks/storage/useOpenCopy";
import { saveCopy } from "@/store/saved-copy";

export function StorageSettings(): ReactElement {
  const { t, dayAndTime } = useLocale();
  const navigation = useStack();
  const openCopy = useOpenCopy();
  const lastCopyAt = useLastCopy();
  return (
    <MenuGroup title={t("storage.title")}>
      <MenuItem
        icon="save-alt"
        label={t("storage.save.title")}
        hint={
          lastCopyAt === null
            ? t("storage.save.hint")
            : t("storage.save.last", { when: dayAndTime(lastCopyAt) })
        }
        onPress={saveCopy}
        testID="save-copy"
      />
      <MenuItem
        icon="folder-open"
        label={t("settings.firstRun.openCopy")}
        hint={t("storage.open.hint")}
        onPress={openCopy}
        testID="open-copy"
      />
      <MenuItem
        icon="restore-from-trash"
        label={t("storage.deleted.title")}
        hint={t("storage.deleted.hint")}
        onPress={() => navigation.navigate("RecentlyDeleted")}
        testID="recently-deleted"
      />
      <MenuItem
        icon="history"
        label={t("storage.earlier.title")}
        hint={t("storage.earlier.hint")}
        onPress={() => navigation.navigate("EarlierLedgers")}
        testID="earlier-ledgers"
      />
      <MenuItem
        icon="fact-check"
        label={t("storage.check.title")}
        hint={t("storage.check.hint")}
        onPress={() => navigation.navigate("CheckLedger")}
        testID="check-ledger"
      />
    </MenuGroup>
  );
}
