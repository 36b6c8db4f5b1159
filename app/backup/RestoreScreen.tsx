import type { ReactElement } from "react";
import { AccessFields } from "@/components/backup/AccessFields";
import { Button, Notice, Sheet } from "@/components/ui";
import { useRestore } from "@/hooks/backup/useRestore";
import type { ScreenProps } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";

export function RestoreScreen({ route }: ScreenProps<"Restore">): ReactElement {
  const { t } = useLocale();
  const { control, failure, fetch } = useRestore(route.params?.url ?? "");
  return (
    <Sheet
      title={t("backup.restore.title")}
      failure={failure}
      footer={
        <Button label={t("backup.restore.fetch")} className="flex-1" onPress={fetch} testID="restore-fetch" />
      }
    >
      <Notice message={t("backup.restore.intro")} />
      <AccessFields control={control} names={["url", "pin", "secret"]} />
    </Sheet>
  );
}
