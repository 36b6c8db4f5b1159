import type { ReactElement } from "react";
import { Chip, View } from "@/components/ui";
import { useImportWays } from "@/hooks/sheets/useImportWays";
import { useLocale } from "@/hooks/shell/useLocale";

/** On the empty Dashboard: the ways to bring in a book that is kept elsewhere. */
export function MoveIn(): ReactElement {
  const { t } = useLocale();
  const { file, paste, contacts } = useImportWays();
  return (
    <View className="-mx-6 flex-row flex-wrap justify-center gap-x-2 self-stretch">
      <Chip icon="upload-file" label={t("sheets.moveIn.file")} onPress={file} testID="move-in" />
      <Chip icon="content-paste" label={t("sheets.moveIn.paste")} onPress={paste} testID="move-in-paste" />
      {contacts && (
        <Chip
          icon="contacts"
          label={t("sheets.moveIn.contacts")}
          onPress={contacts}
          testID="move-in-contacts"
        />
      )}
    </View>
  );
}
