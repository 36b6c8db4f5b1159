import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui";
import { useImportWays } from "@/hooks/sheets/useImportWays";
import { useLocale } from "@/hooks/shell/useLocale";

/** On the empty Dashboard: the ways to bring in a book that is kept elsewhere. */
export function MoveIn(): ReactElement {
  const { t } = useLocale();
  const { file, paste, contacts } = useImportWays();
  return (
    <View className="items-center">
      <Button
        small
        variant="plain"
        icon="upload-file"
        label={t("sheets.file.title")}
        onPress={file}
        testID="move-in"
      />
      <View className="flex-row flex-wrap justify-center">
        <Button
          small
          variant="plain"
          icon="content-paste"
          label={t("sheets.paste.title")}
          onPress={paste}
          testID="move-in-paste"
        />
        {contacts && (
          <Button
            small
            variant="plain"
            icon="contacts"
            label={t("sheets.source.contacts")}
            onPress={contacts}
            testID="move-in-contacts"
          />
        )}
      </View>
    </View>
  );
}
