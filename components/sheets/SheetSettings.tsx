import type { ReactElement } from "react";
import { MenuGroup, MenuItem } from "@/components/ui";
import { useImportWays } from "@/hooks/sheets/useImportWays";
import { importInWords, usePastImports } from "@/hooks/sheets/usePastImports";
import { useWorkbooks } from "@/hooks/sheets/useWorkbooks";
import { useLocale } from "@/hooks/shell/useLocale";

export function SheetSettings(): ReactElement {
  const { t, dayAndTime } = useLocale();
  const { file, paste, contacts } = useImportWays();
  const { shareBook } = useWorkbooks();
  const { imports, undo } = usePastImports();
  return (
    <MenuGroup title={t("sheets.title")}>
      <MenuItem
        icon="upload-file"
        label={t("sheets.file.title")}
        hint={t("sheets.file.hint")}
        onPress={file}
        testID="import-sheet"
      />
      <MenuItem
        icon="content-paste"
        label={t("sheets.paste.title")}
        hint={t("sheets.paste.hint")}
        onPress={paste}
        testID="import-paste"
      />
      {contacts && (
        <MenuItem
          icon="contacts"
          label={t("sheets.contacts.title")}
          hint={t("sheets.contacts.hint")}
          onPress={contacts}
          testID="import-contacts"
        />
      )}
      <MenuItem
        icon="grid-on"
        label={t("sheets.export.title")}
        hint={t("sheets.export.hint")}
        onPress={shareBook}
        testID="export-sheet"
      />
      {imports.map((past) => (
        <MenuItem
          key={past.batchId}
          icon="undo"
          label={t("sheets.undo.title", { when: dayAndTime(past.madeAt) })}
          hint={[past.name, importInWords(t, past)].filter(Boolean).join(" · ")}
          onPress={() => undo(past)}
          testID="undo-import"
        />
      ))}
    </MenuGroup>
  );
}
